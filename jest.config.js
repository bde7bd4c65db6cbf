const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
];

function createProject(platform, options) {
  return {
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${esmPackages.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // jest-expo's mock of the native module returns undefined from every function.
      '^expo-crypto$': '<rootDir>/tests/support/expo-crypto.ts',
      // The React Native build of axios resolves without data under Jest.
      '^axios$': require.resolve('axios'),
    },
    ...options,
  };
}

function createPhoneProject(platform) {
  return createProject(platform, {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/tests/**/*.test.tsx', '<rootDir>/tests/device/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-phone.ts'],
  });
}

module.exports = {
  // With a cold cache, the first screen test waits for Babel to compile most of React Native.
  testTimeout: 240_000,
  // Each test file loads React Native again, and V8 collects the old copies late. A worker that has
  // grown to gigabytes needs longer to exit than Jest allows, which Jest reports as a leak.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createProject('ios', {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/device/'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
