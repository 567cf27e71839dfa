import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}, and CHROMIUM_PATH is unset`);
  }
  return executablePath;
}
