const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@rnw-community',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'sonner-native',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: '100%',
};
