const { projects, testTimeout } = require("../../jest.config");

module.exports = {
  ...projects.find(({ displayName }) => displayName === "engine"),
  displayName: "formats",
  rootDir: "../..",
  testMatch: ["<rootDir>/test/formats/*.test.ts"],
  testPathIgnorePatterns: [],
  // Looking up a global in the sandbox is slow, and the encoders call `Math` for every sample.
  sandboxInjectedGlobals: ["Math"],
  testTimeout,
};
