// Writes assets/press-profiles. It needs the Debian packages argyll, icc-profiles-free and liblcms2-utils.
import { execFileSync } from "node:child_process";
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const DATA_DIRECTORY = "/usr/share/color/icc";
const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/press-profiles");
const GRID_POINT_COUNT = 33;
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

const PRESSES = [
  {
    id: "fogra39",
    dataName: "FOGRA39L",
    conditionId: "FOGRA39",
    description: "Filbert Coated FOGRA39",
    dataSource: "Fogra FOGRA39L",
  },
  {
    id: "swop",
    dataName: "TR003",
    conditionId: "CGATS TR 003",
    description: "Filbert Coated SWOP (TR 003)",
    dataSource: "ANSI/CGATS/SWOP TR 003-2007",
  },
];

function buildProfile(
  { dataName, description, dataSource }: (typeof PRESSES)[number],
  directory: string,
): string {
  const basePath = path.join(directory, dataName);
  const profilePath = `${basePath}.icc`;
  const credit = `Built with ArgyllCMS from ${dataSource} characterization data`;
  copyFileSync(path.join(DATA_DIRECTORY, `${dataName}.ti3`), `${basePath}.ti3`);
  // Medium quality, a linear black ramp and at most 300% ink.
  execFileSync("colprof", [
    "-qm",
    "-kr",
    "-l300",
    "-D",
    description,
    "-C",
    credit,
    "-O",
    profilePath,
    "-nc",
    basePath,
  ]);
  return profilePath;
}

/** Converts an sRGB grid, in which red varies fastest, then blue, then green. */
function buildLookupTable(profilePath: string): Buffer {
  const levels = Array.from(
    { length: GRID_POINT_COUNT },
    (_, index) => (255 * index) / (GRID_POINT_COUNT - 1),
  );
  const input = levels
    .flatMap((green) => levels.flatMap((blue) => levels.map((red) => `${red} ${green} ${blue}\n`)))
    .join("");
  // Relative colorimetric intent with black point compensation, as in Photoshop's defaults.
  const output = execFileSync("transicc", ["-n", "-t1", "-b", "-i*sRGB", `-o${profilePath}`], {
    input,
    stdio: "pipe",
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  const percentages = output.toString().trim().split(/\s+/).map(Number);
  return Buffer.from(percentages.map((percentage) => Math.round((percentage * 255) / 100)));
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "press-profiles-"));
for (const press of PRESSES) {
  const profilePath = buildProfile(press, temporaryDirectory);
  const content = {
    conditionId: press.conditionId,
    gridPointCount: GRID_POINT_COUNT,
    iccProfileBase64: readFileSync(profilePath).toString("base64"),
    lookupTableBase64: buildLookupTable(profilePath).toString("base64"),
  };
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${press.id}.json`),
    `${JSON.stringify(content, null, 2)}\n`,
  );
}
rmSync(temporaryDirectory, { recursive: true });
