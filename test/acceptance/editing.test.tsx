import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getElementBounds } from "@/engine/drawing/element-bounds";
import { SHAPE_HOLD_DURATION_MS } from "@/engine/tools/shape-tool";
import { drawWithFinger, sendPenSample } from "@/test/support/canvas-input";
import { BLUE, RED } from "@/test/support/drawing-builders";
import { createPathStroke } from "@/test/support/editing";
import { launchEditor, readSavedElements } from "@/test/support/editor-screen";
import { advanceTime, pressControl } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

const RED_STROKE = createPathStroke(
  1,
  [
    [200, 400],
    [500, 400],
  ],
  { color: RED },
);

async function launchWithSelectedStroke() {
  const services = await launchEditor([RED_STROKE]);
  await pressControl("Select");
  await drawWithFinger([[300, 400]]);
  return services;
}

async function previewBlue() {
  await pressControl("Change Color");
  fireEvent.changeText(screen.getByLabelText("Hex"), "#0000FF");
  await advanceTime(0);
}

test("check 2: a selected red stroke turns blue, and undo restores red", async () => {
  const services = await launchWithSelectedStroke();

  await previewBlue();
  await pressControl("Done");
  expect(await readSavedElements(services)).toMatchObject([{ color: BLUE }]);

  await pressControl("Undo");
  expect(await readSavedElements(services)).toMatchObject([{ color: RED }]);
});

test("closing the color sheet discards the new color", async () => {
  const services = await launchWithSelectedStroke();
  await previewBlue();

  await pressControl("Close");

  expect(await readSavedElements(services)).toMatchObject([{ color: RED }]);
});

test.each([
  ["Done", 300],
  ["Cancel", 0],
])("%s after a transform drag moves the stroke by %i", async (buttonName, expectedOffset) => {
  const services = await launchWithSelectedStroke();
  await pressControl("Transform");
  await drawWithFinger(createLinePositions([350, 400], [350, 700]));

  await pressControl(buttonName);

  const [stroke] = await readSavedElements(services);
  expect(getElementBounds(stroke).minY - RED_STROKE.localBounds.minY).toBeCloseTo(expectedOffset);
});

test("a cut stroke can be pasted", async () => {
  const services = await launchWithSelectedStroke();
  await pressControl("More");
  await pressControl("Cut");
  expect(await readSavedElements(services)).toEqual([]);

  await pressControl("Paste");

  expect(await readSavedElements(services)).toMatchObject([{ color: RED }]);
});

test("leaving the Select tool clears the selection", async () => {
  await launchWithSelectedStroke();
  expect(screen.getByText("1 stroke")).toBeOnTheScreen();

  await pressControl("Stop Selecting");
  await pressControl("Select");

  expect(screen.queryByText("1 stroke")).toBeNull();
});

test("a tap with the Fill tool adds a fill under the lines", async () => {
  const services = await launchEditor([
    createPathStroke(1, [
      [300, 400],
      [400, 400],
      [350, 500],
      [300, 400],
    ]),
  ]);
  await pressControl("Fill");

  await drawWithFinger([[350, 430]]);
  await waitFor(() => expect(screen.queryByText("Filling…")).toBeNull());

  expect(await readSavedElements(services)).toMatchObject([{ kind: "fill" }, { kind: "stroke" }]);
});

test("holding the pen at the end of a stroke names the snapped shape", async () => {
  await launchEditor();
  sendPenSample("down", [200, 400]);
  sendPenSample("move", [500, 420]);

  await advanceTime(SHAPE_HOLD_DURATION_MS);

  expect(screen.getByText("Line · Drag to adjust")).toBeOnTheScreen();
});

test("a transform plays haptic feedback when its rotation reaches a snap angle", async () => {
  const services = await launchWithSelectedStroke();
  await pressControl("Transform");
  const playFeedback = jest.spyOn(services.haptics, "playFeedback");

  await pressControl("Rotate 90°");

  expect(playFeedback).toHaveBeenCalledTimes(1);
});
