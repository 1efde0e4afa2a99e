const support = '<rootDir>/js/__test__/support';
const shippedAsModules =
  '(jest-)?react-native.*|@react-native.*|@react-navigation|standard-navigation|@noble|d3-.*|@op-engineering|@kingstinct|@dariyd';

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: `${support}/environment.js`,
  setupFilesAfterEnv: [`${support}/setup.js`],
  testMatch: ['**/*.test.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsModules})/)`],
  moduleNameMapper: {
    '\\.ttf$': `${support}/fontFile.js`,
    'src/components/CalendarInput$': '<rootDir>/src/components/CalendarInput/standIn.js',
  },
  // The first run compiles React Native.
  testTimeout: 120000,
};
