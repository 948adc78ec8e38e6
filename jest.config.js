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
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')] };
