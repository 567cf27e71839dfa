const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const { readdirSync } = require("node:fs");

/** A directory may import from its own row and from earlier rows only. */
const DEPENDENCY_ORDER = [
  ["engine/jobs", "engine/geometry", "engine/color"],
  ["engine/brush"],
  ["engine/drawing"],
  ["engine/file", "engine/animation"],
  ["engine/render"],
  ["engine/tools", "engine/formats"],
  ["modules"],
  ["services", "constants"],
  ["context"],
  ["store"],
  ["components"],
  ["features"],
  ["app"],
  ["dev", "test", "bench"],
];
const APP_FILES = [
  "{app,components,constants,context,engine,features,modules,services,store}/**/*.{ts,tsx}",
  "index.ts",
  "register-app.tsx",
];
const TEST_FILES = ["**/*.test.{ts,tsx}"];

const PARENT_IMPORTS = { regex: "^\\.\\./", message: "Import across directories with @/." };
const DEVELOPMENT_IMPORTS = {
  regex: "^(@/(dev|test|bench)/|node:)",
  message: "The production bundle cannot contain development or Node code.",
};
const DEVICE_IMPORTS = {
  regex: "^@/(modules|services/device)/",
  message: "Reach the device through the Services object.",
};
const UI_IMPORTS = {
  regex: "^(react|expo|@expo/|zustand$|@shopify/react-native-skia$)",
  allowTypeImports: true,
  message: "The engine must load without React Native.",
};

function restrictImports(files, patterns) {
  const options = { patterns: [PARENT_IMPORTS, DEVELOPMENT_IMPORTS, ...patterns] };
  return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", options] } };
}

function getRestrictedPatterns(directory) {
  const rowIndex = DEPENDENCY_ORDER.findIndex((row) => row.includes(directory));
  const laterDirectories = DEPENDENCY_ORDER.slice(rowIndex + 1).flat();
  const upwardImports = {
    regex: `^@/(${laterDirectories.join("|")})(/|$)`,
    message: `${directory} may import only what precedes it in DEPENDENCY_ORDER.`,
  };
  if (directory.startsWith("engine/")) return [upwardImports, UI_IMPORTS];
  return directory === "services" ? [upwardImports] : [upwardImports, DEVICE_IMPORTS];
}

function restrictFeatureImports(featureName) {
  const featureInternals = {
    regex: `^@/features/(?!${featureName}/)[^/]+/`,
    message: "Import another feature through its index.ts.",
  };
  const patterns = [...getRestrictedPatterns("features"), featureInternals];
  return restrictImports([`features/${featureName}/**`], patterns);
}

const HERMES_MESSAGE = "Hermes does not provide it.";
const MISSING_GLOBALS = [
  "Buffer",
  "DOMParser",
  "FinalizationRegistry",
  "OffscreenCanvas",
  "WebAssembly",
  "crypto",
  "document",
  "localStorage",
  "window",
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "scratch", "test-results"]),
  expoConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // TypeScript reports the same errors without parsing every imported module again.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Supply browser behavior through a stand-in in dev/browser.",
        },
      ],
    },
  },
  restrictImports(APP_FILES, []),
  restrictImports(["engine/**"], getRestrictedPatterns("engine/tools")),
  restrictImports(["engine/*.ts"], getRestrictedPatterns("engine/geometry")),
  ...DEPENDENCY_ORDER.slice(0, -1)
    .flat()
    .map((directory) => restrictImports([`${directory}/**`], getRestrictedPatterns(directory))),
  ...readdirSync(`${__dirname}/features`).map(restrictFeatureImports),
  {
    // Features import each other only through index.ts, so every cycle between two includes one.
    files: ["features/*/index.ts"],
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
  {
    // The preview evaluates app code only after CanvasKit has loaded.
    files: ["dev/browser/index.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
