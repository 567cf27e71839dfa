/** Checks what can be checked without compiling the Swift and Kotlin sources. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

const PLATFORMS = [
  { platform: "apple", language: "swift", extension: ".swift" },
  { platform: "android", language: "kotlin", extension: ".kt" },
];

const moduleNames = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

registerDynamicLanguage({ swift, kotlin });

function readText(...segments: string[]) {
  return readFileSync(path.join(__dirname, ...segments), "utf8");
}

function findNames(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

function resolveAutolinking(platform: string) {
  const cliPath = require.resolve("expo-modules-autolinking/bin/expo-modules-autolinking.js");
  return execFileSync(process.execPath, [cliPath, "resolve", "--platform", platform, "--json"], {
    encoding: "utf8",
  });
}

describe.each(PLATFORMS)("$platform", ({ platform, language, extension }) => {
  const autolinkingJson = resolveAutolinking(platform);

  describe.each(moduleNames)("%s", (moduleName) => {
    const sourcePaths = readdirSync(path.join(__dirname, moduleName), {
      recursive: true,
      encoding: "utf8",
    }).filter((filePath) => filePath.endsWith(extension));
    const nativeSource = sourcePaths.map((filePath) => readText(moduleName, filePath)).join("\n");
    const declarations = readText(moduleName, "index.ts");

    test.each(sourcePaths)("%s parses", (filePath) => {
      const tree = parse(language, readText(moduleName, filePath));

      const errors = tree.root().findAll({ rule: { kind: "ERROR" } });

      expect(errors.map((node) => `line ${node.range().start.line + 1}: ${node.text()}`)).toEqual(
        [],
      );
    });

    test("autolinking registers each module class", () => {
      const classNames = findNames(nativeSource, /class (\w+)\s*: Module\b/g);

      expect(classNames).not.toEqual([]);
      for (const className of classNames) expect(autolinkingJson).toContain(`${className}"`);
    });

    test("TypeScript requires the module by its native name", () => {
      expect(findNames(declarations, /requireNative\w+(?:<.*>)?\(\s*"(\w+)"/g)).toEqual(
        findNames(nativeSource, /\bName\("(\w+)"\)/g),
      );
    });

    test("the native functions are those that TypeScript declares", () => {
      expect(findNames(nativeSource, /Function\("(\w+)"/g)).toEqual(
        findNames(declarations, /^ {2}(?!addListener|on[A-Z])(\w+)\(/gm),
      );
    });

    test("the native events are those that TypeScript declares", () => {
      const eventLists = findNames(nativeSource, /\bEvents\(([^)]*)\)/g).join();

      expect(findNames(eventLists, /"(\w+)"/g)).toEqual(
        findNames(declarations, /\b(on[A-Z]\w+)[?":(]/g),
      );
    });
  });
});
