/** Fails if a production bundle that `npm run export:native` wrote contains development code. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\//;

for (const platform of ["ios", "android"]) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
  if (!sources.includes("/index.ts")) {
    throw new Error(`the source map in directory "${directory}" does not list /index.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
