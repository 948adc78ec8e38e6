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

// The first render in a file loads the whole app, which takes longer than the default 5 s.
module.exports = {
  testTimeout: 60_000,
  projects: [createProject('ios'), createProject('android')],
};
