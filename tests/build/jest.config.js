module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/build'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testTimeout: 600_000,
};
