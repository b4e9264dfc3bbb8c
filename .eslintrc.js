const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
];

const devImports = {
  group: ['dev'],
  message: 'Only dev/, e2e/ and tests may import from dev/.',
};
const deviceLibraryImports = {
  group: DEVICE_LIBRARIES,
  message:
    'Only src/services/native may import a device library. Call useServices().',
};
const nativeServiceImports = {
  group: ['**/services/native', './native'],
  message: 'Only index.js may import src/services/native. Call useServices().',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/build', '/ios', '/server', '*.generated.ts'],
  rules: {
    ...restrictImports(devImports, deviceLibraryImports, nativeServiceImports),
    // Navigator options take components as props.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['document', 'localStorage', 'navigator', 'window'].map(name => ({
            name,
            message: 'The app runs on Hermes, which has no DOM.',
          })),
        ],
      },
    },
    {
      files: ['index.js'],
      rules: restrictImports(devImports, deviceLibraryImports),
    },
    {
      files: ['src/services/native/**'],
      rules: restrictImports(devImports),
    },
    {
      files: ['dev/**', 'e2e/**', '*.test.ts', '*.test.tsx'],
      rules: restrictImports(deviceLibraryImports, nativeServiceImports),
    },
    {
      files: ['src/services/native/**/*.test.{ts,tsx}'],
      rules: {'no-restricted-imports': 'off'},
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
