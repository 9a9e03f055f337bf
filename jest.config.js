const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  'd3-random',
];

const NATIVE_TEST_PATTERNS = ['/src/platform/native/.*\\.test\\.ts$', '\\.test\\.tsx$'];

const sharedConfig = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TEST_PATTERNS],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      testRegex: NATIVE_TEST_PATTERNS,
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
