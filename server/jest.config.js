module.exports = {
  preset: 'ts-jest',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testRegex: '\\.(e2e-)?spec\\.ts$',
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  // Each worker holds connection pools, and PostgreSQL accepts 100 connections by default.
  maxWorkers: 2,
  testTimeout: 120_000,
};
