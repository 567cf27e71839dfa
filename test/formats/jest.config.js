const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "engine"),
  displayName: "formats",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/formats/*.test.ts"],
  testPathIgnorePatterns: [],
  testTimeout,
};
