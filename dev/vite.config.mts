import {defineConfig} from 'vite';

// For the libraries' own web files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({mode}) => ({
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  oxc: {jsx: {runtime: 'automatic'}},
  build: {outDir: '../build/preview', emptyOutDir: true},
}));
