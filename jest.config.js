const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@bittingz',
  'standard-navigation',
  'color',
];
const DEVICE_TESTS = 'lib/services/device/';

const baseProject = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(build|server|ios|android)/(?!openapi)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-node.ts'],
};

function createPlatformProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {},
    testMatch: ['**/*.test.tsx', `**/${DEVICE_TESTS}**/*.test.ts`],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...baseProject.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: [
      ...baseProject.setupFilesAfterEnv,
      '<rootDir>/dev/testing/setup-native.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...baseProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.integration.test.ts', `!**/${DEVICE_TESTS}**`],
    },
    {
      ...baseProject,
      displayName: 'integration',
      testMatch: ['**/*.integration.test.ts'],
      globalSetup: '<rootDir>/dev/testing/flask-server-setup.ts',
      globalTeardown: '<rootDir>/dev/testing/flask-server-teardown.ts',
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
