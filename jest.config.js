const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/frontend', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/frontend/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core unused, which halves the speed on two cores.
  maxWorkers: '100%',
  // With an empty cache, a file's first render transforms most of React Native.
  testTimeout: 180_000,
};
