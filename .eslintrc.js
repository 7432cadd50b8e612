// A folder imports only from those after it.
const layers = [
  'test',
  'bench',
  'scripts',
  'dev',
  'app',
  'views',
  'components',
  'helpers',
  'store',
  'report',
  'i18n',
  'theme',
  'device',
  'services',
  'logbook',
];
const phoneLayers = layers.slice(layers.indexOf('app'));

const importsAllowedIn = (layer, depth) => {
  const toRoot = '../'.repeat(depth);
  const above = layers.slice(0, layers.indexOf(layer));
  const patterns = [
    {
      group: above.map(folder => `${toRoot}${folder}/*`),
      message: `${layer}/ imports only from the folders below it.`,
    },
    {
      group: [`${toRoot}device/*`],
      message: 'Only index.js imports device/. Use the service handed in.',
    },
  ];
  if (layer === 'logbook') {
    patterns.push({
      group: ['react', 'react-*', '@react-*', '@reduxjs/*', 'redux*'],
      message: 'logbook/ holds plain functions: no React, Redux or I/O.',
    });
  }
  return {
    files: [`${layer}/${'*/'.repeat(depth - 1)}*.{ts,tsx}`],
    excludedFiles: ['*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
};

const message = 'Node and browsers have this, but Hermes does not.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'Buffer', 'crypto', 'structuredClone'].map(name => ({
      name,
      message,
    })),
    {name: '__DEV__', message: 'Hand a stand-in in from dev/ instead.'},
  ],
  'no-restricted-properties': [
    'error',
    {object: 'Object', property: 'groupBy', message},
    {object: 'Map', property: 'groupBy', message},
    ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
      property => ({object: 'Intl', property, message}),
    ),
    ...[
      'toSorted',
      'formatToParts',
      'formatNumberToParts',
      'formatList',
      'formatDisplayName',
      'formatRelativeTime',
    ].map(property => ({property, message})),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'],
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.{ts,tsx}'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.{ts,tsx}'],
      excludedFiles: ['**/*.test.*', 'test/**'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {files: ['test/**'], env: {jest: true}},
    {
      files: phoneLayers.map(layer => `${layer}/**`),
      excludedFiles: ['*.test.*'],
      rules: hermesRules,
    },
    ...phoneLayers.flatMap(layer =>
      [1, 2, 3].map(depth => importsAllowedIn(layer, depth)),
    ),
  ],
};
