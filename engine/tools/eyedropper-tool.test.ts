import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import { dragPen, openHeadlessEditor } from "@/test/support/editing";

import { createEyedropperTool } from "./eyedropper-tool";

async function pickColors(...path) {
  const editor = await openHeadlessEditor(
    createTestDrawing({ layers: [createTestLayer(1, [createRectangleFill(1)], { opacity: 0.4 })] }),
  );
  const onPick = jest.fn();
  await new Promise<void>((resolve) => {
    dragPen(
      createEyedropperTool(editor, { onPick, onSample: (sample) => sample ?? resolve() }),
      ...path,
    );
  });
  return onPick.mock.calls.flat();
}

test("picks the composited color where the pointer lifts", async () => {
  expect(await pickColors([100, 100], [5, 5])).toEqual([[1, 0.6, 0.6, 1]]);
});

test("picks nothing outside the canvas", async () => {
  expect(await pickColors([-20, 5])).toEqual([]);
});
