/** Name prefixes of the packages that Babel must transform, because Node cannot load them as is. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@shopify",
  "culori",
  "expo",
  "potpack",
  "react-native",
  "standard-navigation",
  "three",
];

const sharedConfig = {
  setupFiles: ["<rootDir>/test/support/seed-random.ts"],
  // Looking up a global in the sandbox is slow, and numeric code calls `Math` for every sample.
  sandboxInjectedGlobals: ["Math"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Metro also loads the source. In the CommonJS build, worklets capture all of react-native.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    // The CommonJS entry is deprecated, and Metro does not load it.
    "^three$": "<rootDir>/node_modules/three/build/three.module.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createScreenProject(platform, testPattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${testPattern}`],
    testEnvironment: "<rootDir>/test/support/screen-environment.js",
    transform: { "\\.filbert$": "<rootDir>/test/support/asset-path-transformer.js" },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      ...sharedConfig.setupFiles,
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/screen-setup.ts"],
  };
}

module.exports = {
  // The first screen test of a run transforms React Native and every route.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "engine",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      // These need system packages. `npm run test:formats` runs them.
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/formats/"],
    },
    createScreenProject("ios", "**/*.test.tsx"),
    // Screens share their code, so Android repeats only the tests of input and system behavior.
    createScreenProject(
      "android",
      "test/acceptance/{controls,drawing,editor-screen,locked-stacks}.test.tsx",
    ),
  ],
};
