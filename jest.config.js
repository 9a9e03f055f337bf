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
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

/** Tests that need React Native. Each runs as Android and as iOS, unless named `*.<platform>.test.*`. */
const createPlatformProject = (platform, otherPlatform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/src/platform/native/**/*.test.ts', '**/*.test.tsx'],
  testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/native/setup.ts'],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/native/', '<rootDir>/test/native/'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('android', 'ios'),
    createPlatformProject('ios', 'android'),
    // Tests of what the Expo CLI generates.
    { displayName: 'build', testMatch: ['<rootDir>/test/native/*.test.ts'] },
  ],
};
