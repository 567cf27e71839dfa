import { fireEvent, screen } from "@testing-library/react-native";

import { decodeSamples } from "@/engine/brush/point-codec";
import { getTexture } from "@/engine/brush/presets/textures";
import type { Stroke } from "@/engine/drawing/element";
import { computePointBounds, getBoundsSize } from "@/engine/geometry/bounds";
import type { Services } from "@/services/services";
import { drawWithFinger, drawWithPen } from "@/test/support/canvas-input";
import { forceQuitAndReopen, launchEditor, readSavedElements } from "@/test/support/editor-screen";
import { advanceTime, pressControl } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

const LINE = createLinePositions([100, 300], [300, 300]);
const WOBBLY_LINE = Array.from({ length: 60 }, (_, index) => [
  60 + 4 * index,
  400 + 6 * Math.sin(index),
]);

async function openBrushEditor(brushName: string) {
  await pressControl("Brush");
  await pressControl(`Edit ${brushName}`);
}

async function saveBrushAndClose() {
  await pressControl("Save Brush");
  await pressControl("Done");
}

async function saveAsNewBrush(name: string) {
  await pressControl("Save as New Brush");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressControl("Save");
}

function getSlider(name: string) {
  return screen.getByRole("adjustable", { name });
}

/** Each step is 5% of the track. */
function increaseSlider(name: string, stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(getSlider(name), "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  }
}

async function readSavedStrokes(services: Services): Promise<Stroke[]> {
  return (await readSavedElements(services)).filter((element) => element.kind === "stroke");
}

function measureWobblePx(stroke: Stroke): number {
  return getBoundsSize(computePointBounds(decodeSamples(stroke))).height;
}

test("check 5: editing a brush changes new strokes and leaves old ones unchanged", async () => {
  const services = await launchEditor();
  await drawWithFinger(LINE);
  const [originalStroke] = await readSavedStrokes(services);

  await openBrushEditor("Studio Ink");
  await pressControl("Grain", "radio");
  await pressControl("Rough", "radio");
  await saveBrushAndClose();
  await drawWithFinger(LINE);

  const [oldStroke, newStroke] = await readSavedStrokes(services);
  expect(oldStroke).toEqual(originalStroke);
  expect(newStroke.brushSnapshot.grainImage?.hash).toBe(getTexture("roughPaper").hash);
});

describe("check 6: a wobbly line drawn with a 30 px lazy string", () => {
  async function drawWithLazyString() {
    await openBrushEditor("Studio Ink");
    increaseSlider("Lazy string", 6);
    await saveBrushAndClose();
    await drawWithFinger(WOBBLY_LINE);
  }

  test("is smoothed", async () => {
    const services = await launchEditor();
    await drawWithFinger(WOBBLY_LINE);

    await drawWithLazyString();

    const [wobblyStroke, smoothStroke] = await readSavedStrokes(services);
    expect(smoothStroke.brushSnapshot.stabilization.lazyRadiusPx).toBe(30);
    expect(measureWobblePx(smoothStroke)).toBeLessThan(measureWobblePx(wobblyStroke) / 2);
  });

  test("has the same points after a relaunch", async () => {
    const services = await launchEditor();
    await drawWithLazyString();
    const [stroke] = await readSavedStrokes(services);

    const relaunchedServices = await forceQuitAndReopen(services);

    expect(await readSavedStrokes(relaunchedServices)).toEqual([stroke]);
  });
});

test("each tool keeps its own brush and size across launches", async () => {
  const services = await launchEditor();
  await pressControl("Brush");
  await pressControl("Soft Pencil", "radio");
  await pressControl("Done");
  increaseSlider("Size", 20);

  await forceQuitAndReopen(services);

  expect(await screen.findByRole("adjustable", { name: "Size" })).toHaveAccessibilityValue({
    text: "60 px",
  });
  await pressControl("Eraser");
  expect(getSlider("Size")).toHaveAccessibilityValue({ text: "48 px" });
});

test("a new brush with a tip from a photo survives a relaunch", async () => {
  const services = await launchEditor();
  services.imagePicker.setPickedImage({ name: "leaf.png", bytes: getTexture("leaf").bytes });
  await openBrushEditor("Filbert Bristle");
  await pressControl("Tip", "radio");
  await pressControl("Photo");
  await screen.findByRole("radio", { name: "Custom" });
  await saveAsNewBrush("Fern");

  await forceQuitAndReopen(services);
  await openBrushEditor("Fern");
  await pressControl("Tip", "radio");

  expect(screen.getByRole("radio", { name: "Custom" })).toBeChecked();
});

test("an unreadable photo shows a message", async () => {
  const services = await launchEditor();
  services.imagePicker.setPickedImage({ name: "notes.png", bytes: Uint8Array.of(1, 2, 3) });
  await openBrushEditor("Studio Ink");
  await pressControl("Grain", "radio");

  await pressControl("Photo");

  expect(await screen.findByText("This picture couldn’t be read")).toBeOnTheScreen();
});

test("deleting the current brush returns the tool to Studio Ink", async () => {
  await launchEditor();
  await openBrushEditor("Soft Pencil");
  await saveAsNewBrush("Stub");
  await pressControl("Edit Stub");

  await pressControl("More brush actions");
  await pressControl(/Delete/);
  await pressControl("Delete Brush");

  expect(await screen.findByRole("radio", { name: "Studio Ink" })).toBeChecked();
  expect(screen.queryByRole("radio", { name: "Stub" })).toBeNull();
});

test("resetting a built-in brush removes its saved edits", async () => {
  await launchEditor();
  await openBrushEditor("Studio Ink");
  increaseSlider("Lazy string", 1);
  await pressControl("Save Brush");
  await pressControl("Edit Studio Ink");

  await pressControl("More brush actions");
  await pressControl(/Reset to Default/);
  await pressControl("Save Brush");

  await pressControl("Edit Studio Ink");
  expect(getSlider("Lazy string")).toHaveAccessibilityValue({ text: "0 px" });
});

test("closing the editor with unsaved changes asks first", async () => {
  await launchEditor();
  await openBrushEditor("Studio Ink");
  increaseSlider("Lazy string", 1);

  await pressControl("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a failed save shows a message and keeps the edits", async () => {
  const services = await launchEditor();
  await openBrushEditor("Studio Ink");
  increaseSlider("Lazy string", 1);
  services.fileSystem.condition = "full";

  await pressControl("Save Brush");
  await advanceTime(0);

  expect(screen.getByText("The brush couldn’t be saved")).toBeOnTheScreen();
  expect(getSlider("Lazy string")).toHaveAccessibilityValue({ text: "5 px" });
});

test("a stroke on the test pad stays out of the drawing", async () => {
  const services = await launchEditor();
  await openBrushEditor("Wet Wash");
  fireEvent(screen.getByTestId("test-pad"), "layout", { nativeEvent: { layout: { width: 358 } } });
  await screen.findByText("Draw here to try it");

  await drawWithPen(createLinePositions([40, 60], [300, 60]));

  expect(screen.queryByText("Draw here to try it")).toBeNull();
  expect(await readSavedElements(services)).toEqual([]);
});
