/** Writes assets/licenses.json from the installed production dependencies. Runs after each install. */
const { existsSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
/** Dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime)/,
  /^@expo\/(?!vector-icons|metro-runtime|ui$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^@(types|testing-library)\//,
  /^(babel-|metro-|hermes-compiler|expo-(build-|dev-|modules-autolinking)|react-devtools|yargs)/,
];

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8"));
}

function readLicenseText(directory) {
  const fileNames = readdirSync(directory).filter((name) =>
    /^(licen[cs]e(?!s)|notice)/i.test(name),
  );
  const texts = fileNames.map((name) => readFileSync(path.join(directory, name), "utf8").trim());
  // Joins hard-wrapped lines, so that each paragraph wraps to the width of the screen.
  return texts.join("\n\n").replace(/(?<=\S)[ \t\r]*\n[ \t]*(?=\S)/g, " ");
}

function collectLicenses(parentDirectory, licensesByName) {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
    if (licensesByName.has(name) || BUILD_TOOLS.some((pattern) => pattern.test(name))) continue;
    const directory = [parentDirectory, path.join(parentDirectory, "../.."), ROOT_DIRECTORY]
      .map((baseDirectory) => path.join(baseDirectory, "node_modules", name))
      .find(existsSync);
    if (!directory) continue;
    const license = String(readManifest(directory).license ?? "Other");
    const text =
      readLicenseText(directory) || `${name} is distributed under the ${license} license.`;
    licensesByName.set(name, { name, license, text });
    collectLicenses(directory, licensesByName);
  }
  return licensesByName;
}

const licenses = [...collectLicenses(ROOT_DIRECTORY, new Map()).values()];
licenses.sort((first, second) => first.name.localeCompare(second.name));
writeFileSync(path.join(ROOT_DIRECTORY, "assets/licenses.json"), JSON.stringify(licenses));
