import { getElementIds } from "@/engine/drawing/element-list";
import { runJobSync } from "@/engine/jobs/job";
import { createDrawingWithElements, getLayerElements } from "@/test/support/drawing-builders";
import {
  commitFills,
  createSavedSession,
  createTestFile,
  openTestSession,
  TEST_FILE_OPTIONS,
} from "@/test/support/drawing-session";
import { createPathStroke } from "@/test/support/editing";

import { decodeDrawingFile } from "./decode-file";
import { HEADER_BYTE_COUNT } from "./file-header";
import { createMemoryDrawingFile } from "./memory-drawing-file";
import { recoverDrawingFile } from "./recover-file";

function recoverFile(bytes: Uint8Array): Uint8Array {
  return runJobSync(recoverDrawingFile(bytes, { ...TEST_FILE_OPTIONS, id: "recovered" }));
}

function recoverElementIds(bytes: Uint8Array): number[] {
  const { drawing } = decodeDrawingFile(recoverFile(bytes));
  return getElementIds(getLayerElements(drawing));
}

function corruptStep(bytes: Uint8Array, stepIndex: number): Uint8Array {
  const offset = decodeDrawingFile(bytes).log.stepOffsets[stepIndex];
  return bytes.slice().fill(0, offset, offset + 5);
}

test("the steps before and after a corrupt one are recovered", async () => {
  const { file } = await createSavedSession(5);

  expect(recoverElementIds(corruptStep(file.getBytes(), 2))).toEqual([1, 2, 4, 5]);
});

test("the steps before a corrupt one can still be undone", async () => {
  const { file } = await createSavedSession(5);
  const bytes = recoverFile(corruptStep(file.getBytes(), 3));
  const session = await openTestSession(createMemoryDrawingFile(bytes));

  session.undo();
  session.undo();

  expect(getElementIds(getLayerElements(session.getState().drawing))).toEqual([1, 2]);
});

test("undone and replaced steps stay out of the recovered drawing", async () => {
  const { file, session } = await createSavedSession(6);
  session.jumpToStep(3);
  commitFills(session, 2);
  session.undo();
  await session.flush();

  expect(recoverElementIds(corruptStep(file.getBytes(), 1))).toEqual([1, 3, 4]);
});

test("a stroke with corrupt points is left out of a file without history", () => {
  const strokes = [1, 2, 3].map((id) =>
    createPathStroke(id, [
      [0, 0],
      [50 * id, 50],
    ]),
  );
  const bytes = createTestFile(createDrawingWithElements(strokes)).getBytes();
  const pointsOffset = Buffer.from(bytes).indexOf(strokes[1].points);

  bytes.fill(0xff, pointsOffset, pointsOffset + strokes[1].points.length);

  expect(recoverElementIds(bytes)).toEqual([1, 3]);
});

test("a file whose header is lost is recovered whole", async () => {
  const { file } = await createSavedSession(2);

  expect(recoverElementIds(file.getBytes().slice().fill(0, 0, 40))).toEqual([1, 2]);
});

test("a file with no intact record is refused", async () => {
  const { file } = await createSavedSession(2);

  expect(() => recoverElementIds(file.getBytes().slice(0, HEADER_BYTE_COUNT + 20))).toThrow(
    expect.objectContaining({ reason: "damaged" }),
  );
});
