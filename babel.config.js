module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // FormatJS ships static class blocks, which the preset leaves alone.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
  // Jest cannot run `import()`, which Metro and Vite handle themselves.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
