const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@maplibre',
  '@versatiles',
  '@formatjs',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
        // Jest cannot run import() as it is.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  testTimeout: 60_000,
};
