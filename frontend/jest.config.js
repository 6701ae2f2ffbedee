const SCRIPTS = '\\.[jt]sx?$';
const [, expoBabel] = require('jest-expo/jest-preset').transform[SCRIPTS];

module.exports = {
  preset: 'jest-expo',
  // Jest cannot run `import()`, which Metro would have turned into a `require`.
  transform: {
    [SCRIPTS]: ['babel-jest', { ...expoBabel, plugins: ['@babel/transform-dynamic-import'] }],
  },
  testMatch: ['**/*.test.tsx'],
  // The first test of a run also waits while React Native is compiled.
  testTimeout: 120_000,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};
