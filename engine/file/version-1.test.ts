import { readFileSync } from "node:fs";
import path from "node:path";

import { PNG } from "pngjs";

import { getLayerElements } from "@/test/support/drawing-builders";
import { renderDrawing } from "@/test/support/drawing-pixels";
import { openTestSession } from "@/test/support/drawing-session";
import { createTestRenderContext } from "@/test/support/render-context";

import { createMemoryDrawingFile } from "./memory-drawing-file";

// The fixtures stand for files that users have saved. They are never regenerated.
function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, "../../test/fixtures", fileName));
}

function openFixture() {
  return openTestSession(createMemoryDrawingFile(new Uint8Array(readFixture("version-1.filbert"))));
}

test("a version 1 file renders as it did when it was saved", async () => {
  const { drawing } = (await openFixture()).getState();
  const expectedPixels = PNG.sync.read(readFixture("version-1.png")).data;

  const { pixels } = renderDrawing(await createTestRenderContext(), drawing);

  const totalDifference = pixels.reduce(
    (total, value, index) => total + Math.abs(value - expectedPixels[index]),
    0,
  );
  expect(totalDifference / pixels.length).toBeLessThan(0.1);
});

test("a version 1 file keeps its history and snapshots", async () => {
  const session = await openFixture();

  expect(session.getState()).toMatchObject({
    stepCount: 10,
    historyCursor: 9,
    snapshots: [{ name: "Inked", historyCursor: 2 }],
  });
  expect(getLayerElements(session.getDrawingAtStep(2))).toMatchObject([
    { kind: "fill" },
    { kind: "stroke" },
  ]);
});
