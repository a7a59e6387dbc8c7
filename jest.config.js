export default {
  projects: ['<rootDir>/test/*/jest.config.js'],
  testTimeout: 60000
}
