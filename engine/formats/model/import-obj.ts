import { Box3, Mesh, type Object3D } from "three";
import { OBJLoader } from "three/examples/jsm/loaders/OBJLoader.js";

import type {
  ImportContext,
  ImportedDrawing,
  ImportSource,
} from "@/engine/formats/import/importer";
import { checkLimit } from "@/engine/formats/import/import-error";
import type { Job } from "@/engine/jobs/job";

import { findFile, importModel, readAllEntries } from "./import-model";
import { isMtlName, isObjName } from "./model-files";

/** `OBJLoader` would turn a whole object into lines for one `l` statement, and logs unknown ones. */
const SUPPORTED_STATEMENT = /^(?:v[tn]?|f|usemtl) .*/gm;
/** Options such as `-s 1 1 1` may precede the file name, which may contain spaces. */
const DIFFUSE_MAP_STATEMENT = /^map_Kd (?:-\w+ (?:(?:[-\d.]+|on|off) )+)*(.+)/im;

/** As a fraction of the height of the model. */
const GROUND_TOLERANCE = 0.05;

/** Returns the text with one space between fields, no comments and no continued lines. */
function readStatements(bytes: Uint8Array): string {
  return new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, "\n")
    .replace(/\\\n/g, " ")
    .replace(/[ \t]+/g, " ")
    .replace(/(^| )#.*|^ | $/gm, "");
}

/** OBJ files name no up axis, so it is taken from the plane on which the model stands. */
function isZUp(root: Object3D): boolean {
  const { min, max } = new Box3().setFromObject(root, true);
  const standsAtZero = (axis: "y" | "z"): boolean =>
    Math.abs(min[axis]) < GROUND_TOLERANCE * max[axis];
  return standsAtZero("z") && !standsAtZero("y");
}

function parseObj(text: string): Object3D {
  checkLimit("triangleCount", text.match(/^f /gm)?.length ?? 0);
  const root = new OBJLoader().parse(text.match(SUPPORTED_STATEMENT)?.join("\n") ?? "");
  // Without `vn` statements the loader makes flat normals, which would show every facet.
  if (!/^vn /m.test(text))
    root.traverse((object) => object instanceof Mesh && object.geometry.deleteAttribute("normal"));
  return isZUp(root) ? root.rotateX(-Math.PI / 2) : root;
}

/** A map that precedes every `newmtl` statement has the material name "". */
function parseTexturePaths(mtlText: string): Map<string, string | undefined> {
  const sections = `\n${mtlText}`.split(/^newmtl /m);
  return new Map(
    sections.map((section) => [section.split("\n")[0], DIFFUSE_MAP_STATEMENT.exec(section)?.[1]]),
  );
}

/** Reads an OBJ file with its companions, or the first OBJ file of a ZIP file. */
export function* importObj(
  source: ImportSource,
  { renderContext }: ImportContext,
): Job<ImportedDrawing> {
  const entries = yield* readAllEntries(source.archive);
  const files = [...entries, ...(source.companions ?? [])];
  const text = readStatements((entries.find(({ name }) => isObjName(name)) ?? source).bytes);
  const mtlFile =
    findFile(files, /^mtllib (.+)/m.exec(text)?.[1] ?? "") ??
    files.find(({ name }) => isMtlName(name));
  const texturePaths = parseTexturePaths(mtlFile ? readStatements(mtlFile.bytes) : "");
  yield;
  return yield* importModel(renderContext.skia, {
    name: source.baseName,
    root: parseObj(text),
    files,
    getTexturePath: ({ name }) => texturePaths.get(texturePaths.has(name) ? name : ""),
  });
}
