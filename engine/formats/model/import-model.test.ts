import JSZip from "jszip";
import { Triangle, Vector3 } from "three";

import { createBuiltInModelDrawing } from "@/engine/drawing/model/built-in-models";
import { decodeMesh } from "@/engine/drawing/model/mesh";
import { importFile } from "@/engine/formats/import/import-file";
import { runJobSync } from "@/engine/jobs/job";
import { createScheduler } from "@/engine/jobs/scheduler";
import { encodePng } from "@/engine/render/pixel-image";
import { renderPixel } from "@/test/support/drawing-pixels";
import { createTestRenderContext } from "@/test/support/render-context";

import { encodeModelArchive } from "./export-obj";

const QUAD_OBJ =
  "mtllib quad.mtl\nv 0 0 0\nv 1 0 0\nv 1 1 0\nv 0 1 0\nvt 0 0\nvt 1 0\nvt 1 1\nvt 0 1\nusemtl paint\nf 1/1 2/2 3/3 4/4\n";
const QUAD_MTL = "newmtl paint\nmap_Kd -s 1 1 1 C:\\maps\\Red Paint.PNG\n";
const QUAD_USDA = `#usda 1.0
(
    upAxis = "Z"
)
def Mesh "quad"
{
    int[] faceVertexCounts = [4]
    int[] faceVertexIndices = [0, 1, 2, 3]
    point3f[] points = [(0, 0, 0), (1, 0, 0), (1, 0, 4), (0, 0, 4)]
}
`;

let renderContext;
beforeAll(async () => {
  renderContext = await createTestRenderContext();
});

const runJob = (job) => createScheduler(setImmediate).runJob(job);
const createTextFile = (name, text) => ({ name, bytes: new TextEncoder().encode(text) });
const createUsdzFile = async (text) => ({
  name: "quad.usdz",
  bytes: await new JSZip().file("quad.usda", text).generateAsync({ type: "uint8array" }),
});
const importContent = (file) =>
  runJob(importFile(file, { renderContext, convertHeicToPng: jest.fn() }));
const importMesh = async (file) => decodeMesh((await importContent(file)).drawing.model.mesh);

test.each([
  ["CRLF line endings", QUAD_OBJ.replaceAll("\n", "\r\n")],
  ["tabs", QUAD_OBJ.replaceAll(" ", "\t")],
  ["a byte order mark", `\uFEFF${QUAD_OBJ}`],
  ["a continued line", QUAD_OBJ.replace("2/2 ", "2/2 \\\n")],
  ["trailing comments and a line element", `${QUAD_OBJ.replaceAll("\n", " # note\n")}l 1 2\n`],
])("an OBJ file with %s reads the same as a clean one", async (_description, text) => {
  expect(await importMesh(createTextFile("quad.obj", text))).toEqual(
    await importMesh(createTextFile("quad.obj", QUAD_OBJ)),
  );
});

test("a texture that is picked with the OBJ file becomes the bottom layer", async () => {
  const image = {
    name: "red paint.png",
    bytes: encodePng(renderContext.skia, {
      width: 1,
      height: 1,
      pixels: Uint8Array.of(255, 0, 0, 255),
    }),
  };

  const { drawing } = await importContent({
    ...createTextFile("quad.obj", QUAD_OBJ),
    companions: [createTextFile("quad.mtl", QUAD_MTL), image],
  });

  expect(renderPixel(renderContext, { ...drawing, layers: drawing.layers.slice(0, 1) })).toEqual([
    255, 0, 0, 255,
  ]);
});

test("a missing texture is reported by name", async () => {
  const { changes } = await importContent({
    ...createTextFile("quad.obj", QUAD_OBJ),
    companions: [createTextFile("quad.mtl", QUAD_MTL)],
  });

  expect(changes).toMatchObject([{ subject: "Red Paint.PNG" }]);
});

test("a model without UVs gets distinct ones inside the texture", async () => {
  const { uvs } = await importMesh(createTextFile("quad.obj", QUAD_OBJ.replace(/\/\d/g, "")));

  expect([...uvs].map(Math.round)).toEqual([0, 1, 1, 1, 1, 0, 0, 0]);
});

test.each([
  ["no faces", "v 0 0 0\n"],
  ["an index out of range", "v 0 0 0\nf 1 2 3\n"],
  ["no extent", "v 0 0 0\nf 1 1 1\n"],
])("an OBJ file with %s is refused as damaged", async (_description, text) => {
  await expect(importContent(createTextFile("bad.obj", text))).rejects.toMatchObject({
    reason: "damaged",
  });
});

test("a Z-up USDZ file opens upright", async () => {
  const { positions } = await importMesh(await createUsdzFile(QUAD_USDA));

  expect(Math.max(...positions.filter((_, index) => index % 3 === 1))).toBeGreaterThan(0.9);
});

test("the triangles of a mirrored mesh face the same way as its normals", async () => {
  const mirroredUsda = QUAD_USDA.replace(
    "int[] faceVertexCounts",
    'float3 xformOp:scale = (-1, 1, 1)\nuniform token[] xformOpOrder = ["xformOp:scale"]\n$&',
  );

  const { positions, indexes, normals } = await importMesh(await createUsdzFile(mirroredUsda));

  const corners = [0, 1, 2].map((corner) =>
    new Vector3().fromArray(positions, indexes[corner] * 3),
  );
  const windingNormal = new Triangle(...corners).getNormal(new Vector3());
  expect(windingNormal.dot(new Vector3().fromArray(normals))).toBeGreaterThan(0);
});

test("an exported model imports with its triangles and texture", async () => {
  const source = {
    ...runJobSync(createBuiltInModelDrawing("Sphere")),
    width: 8,
    height: 8,
    backgroundColor: [0, 0, 1, 1],
  };

  const { drawing } = await importContent({
    name: "sphere.zip",
    bytes: await runJob(encodeModelArchive(renderContext, source, source.model)),
  });

  expect(decodeMesh(drawing.model.mesh).indexes).toHaveLength(
    decodeMesh(source.model.mesh).indexes.length,
  );
  expect(renderPixel(renderContext, drawing)).toEqual([0, 0, 255, 255]);
});

test("an OBJ model that stands on the plane z = 0 is turned upright", async () => {
  const { positions } = await importMesh(
    createTextFile("spike.obj", "v -1 -1 0\nv 1 1 0\nv 0 0 9\nf 1 2 3\n"),
  );

  const [, tipY] = positions.subarray(6);
  expect(tipY).toBeGreaterThan(0.9);
});

test("UVs that give a face no area are replaced", async () => {
  const { uvs } = await importMesh(createTextFile("quad.obj", QUAD_OBJ.replace("4/4", "4/3")));

  const uvKeys = [0, 2, 4, 6].map((offset) => uvs.subarray(offset, offset + 2).join());
  expect(new Set(uvKeys).size).toBe(4);
});
