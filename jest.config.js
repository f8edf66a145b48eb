// The quota tests require a time zone that has daylight-saving changes.
process.env.TZ = 'America/New_York';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(mobile|dev)/dist'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation|uuid))',
  ],
};

/** A `.test.tsx` file renders components, and runs once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.ts'],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro also loads this package's source. In its CommonJS build, Babel does not detect the gesture worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
    },
  };
}

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/redis/'],
};

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
