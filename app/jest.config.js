const NEEDS_COMPILING = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@d11',
  'lucide-react-native',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  globalSetup: '<rootDir>/testing/globalSetup.js',
  globalTeardown: '<rootDir>/testing/globalTeardown.js',
  setupFiles: [
    // `closeApp` looks at the screen first, and then cleans up.
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/testing/mockNativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/eachTest.js'],
  // The rules lie outside this folder, where Babel would not find its settings.
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {configFile: require.resolve('./babel.config.js')},
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${NEEDS_COMPILING.join('|')})/)`],
  // With a cold cache, the first render pays for compiling React Native.
  testTimeout: 120000,
};
