const ES_MODULE_PACKAGES = ["culori", "quickselect", "rbush"];

module.exports = {
  projects: [
    {
      displayName: "engine",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
    },
  ],
};
