import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { getAnimationDurationMs, listTracks } from "@/engine/animation/timeline";
import { flattenLayers } from "@/engine/drawing/layer-tree";
import { getPageFrames } from "@/engine/drawing/pages";
import { readDrawingMetadata } from "@/engine/file/drawing-metadata";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { openTestSession } from "@/test/support/drawing-session";

const SAMPLE_DIRECTORY = path.join(__dirname, "../../assets/samples");
const FILE_NAMES = readdirSync(SAMPLE_DIRECTORY).filter((name) => name.endsWith(".filbert"));

function readSampleFile(fileName: string) {
  const bytes = readFileSync(path.join(SAMPLE_DIRECTORY, fileName));
  return createMemoryDrawingFile(new Uint8Array(bytes));
}

async function readSampleDrawing(fileName: string) {
  return (await openTestSession(readSampleFile(fileName))).getState().drawing;
}

test("the samples total less than 5 MB", () => {
  const byteCounts = FILE_NAMES.map((fileName) => readSampleFile(fileName).getBytes().length);

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(5_000_000);
});

test.each(FILE_NAMES)("the history of %s starts from an empty layer", async (fileName) => {
  const session = await openTestSession(readSampleFile(fileName));

  expect(session.getDrawingAtStep(0).layers).toMatchObject([{ kind: "paint", elements: [] }]);
});

test.each(FILE_NAMES)("%s has a current thumbnail", async (fileName) => {
  const metadata = await readDrawingMetadata(readSampleFile(fileName));

  expect(metadata.isThumbnailStale).toBe(false);
});

test.each([
  ["a group", { kind: "group" }],
  ["a clipped layer", { clipped: true }],
  ["a mask", { mask: expect.objectContaining({ enabled: true }) }],
  ["a blend mode", { blendMode: "screen" }],
  ["an adjustment layer", { kind: "adjustment" }],
])("the landscape has %s", async (_, expectedFields) => {
  const drawing = await readSampleDrawing("still-water.filbert");

  expect(flattenLayers(drawing.layers)).toContainEqual(expect.objectContaining(expectedFields));
});

test("most of the still life is wet paint", async () => {
  const drawing = await readSampleDrawing("sunflowers.filbert");

  const elements = flattenLayers(drawing.layers).flatMap((layer) =>
    layer.kind === "paint" ? layer.elements.flat() : [],
  );
  const wetStrokes = elements.filter(
    (element) => element.kind === "stroke" && element.sampledColors,
  );

  expect(wetStrokes.length).toBeGreaterThan(elements.length / 2);
});

test("the animation lasts 3 seconds", async () => {
  const drawing = await readSampleDrawing("koi-pond.filbert");

  expect(getAnimationDurationMs(drawing)).toBe(3000);
});

test("the animation has several keyframed tracks", async () => {
  const drawing = await readSampleDrawing("koi-pond.filbert");

  const keyframedTracks = listTracks(drawing).filter(({ track }) => track.keyframes.length > 0);

  expect(keyframedTracks.length).toBeGreaterThan(1);
});

test("the comic has three pages", async () => {
  const drawing = await readSampleDrawing("fallen-star.filbert");

  expect(getPageFrames(drawing)).toHaveLength(3);
});

test("the vase has a model", async () => {
  const drawing = await readSampleDrawing("amalfi-vase.filbert");

  expect(drawing.model).not.toBeNull();
});
