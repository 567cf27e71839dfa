import { act, fireEvent, screen } from "@testing-library/react-native";

import { expandBounds, getBoundsCenter } from "@/engine/geometry/bounds";
import { getColorStore } from "@/store/color-store";
import { drawWithFinger, drawWithPen, pinchCanvas } from "@/test/support/canvas-input";
import { BLUE, getLayerElements } from "@/test/support/drawing-builders";
import { measureColumn, renderDrawing } from "@/test/support/drawing-pixels";
import {
  forceQuitAndReopen,
  launchIntoNewDrawing,
  readSavedDrawing,
} from "@/test/support/editor-screen";
import { advanceTime, pressControl } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

const createLine = (y = 600) => createLinePositions([200, y], [500, y + 40]);
const countSavedStrokes = async (services) =>
  getLayerElements(await readSavedDrawing(services)).length;

test("check 1: a line stays crisp at 800%", async () => {
  const services = await launchIntoNewDrawing();
  await drawWithFinger(createLine());

  await pressControl("Actions");
  await pressControl("Actual Size");
  await advanceTime(500);
  await pinchCanvas([350, 620], 8);

  expect(screen.getByText("800%")).toBeOnTheScreen();
  const drawing = await readSavedDrawing(services);
  const { x, y } = getBoundsCenter(getLayerElements(drawing)[0].localBounds);
  const bounds = expandBounds({ minX: x, minY: y, maxX: x, maxY: y }, 20);
  const column = measureColumn(
    renderDrawing(services.renderContext, drawing, { bounds, scale: 8 }),
    160,
  );
  expect(column.inkPixelCount).toBeGreaterThan(40);
  expect(column.edgePixelCount).toBeLessThanOrEqual(4);
});

test("check 3: after a force-quit, undo removes all three strokes", async () => {
  const firstServices = await launchIntoNewDrawing();
  for (const y of [500, 600, 700]) await drawWithPen(createLine(y));
  const services = await forceQuitAndReopen(firstServices);
  const strokeCounts = [await countSavedStrokes(services)];

  for (let undoCount = 0; undoCount < 3; undoCount++) {
    await pressControl("Undo");
    strokeCounts.push(await countSavedStrokes(services));
  }

  expect(strokeCounts).toEqual([3, 2, 1, 0]);
});

test("redo survives a force-quit", async () => {
  const firstServices = await launchIntoNewDrawing();
  await drawWithFinger(createLine());
  await pressControl("Undo");
  const services = await forceQuitAndReopen(firstServices);

  await pressControl("Redo");

  expect(await countSavedStrokes(services)).toBe(1);
});

test("a finger no longer draws once a pen has been used", async () => {
  const services = await launchIntoNewDrawing();
  await drawWithPen(createLine());

  await drawWithFinger(createLine(700));

  expect(await countSavedStrokes(services)).toBe(1);
});

test("the user can let a finger draw again", async () => {
  const services = await launchIntoNewDrawing();
  await drawWithPen(createLine());

  await pressControl("Actions");
  await pressControl("Draw with a finger", "switch");
  await drawWithFinger(createLine(700));

  expect(await countSavedStrokes(services)).toBe(2);
});

test("a stroke takes the color typed into the hex field", async () => {
  const services = await launchIntoNewDrawing();
  await pressControl("Color");

  fireEvent.changeText(screen.getByLabelText("Hex"), " ff0000");
  await pressControl("Done");
  await drawWithFinger(createLine());

  expect(getLayerElements(await readSavedDrawing(services))).toMatchObject([
    { color: [1, 0, 0, 1] },
  ]);
});

test("the open Color panel shows a color that is picked outside it", async () => {
  const colorStore = getColorStore(await launchIntoNewDrawing());
  await pressControl("Color");

  act(() => void colorStore.setState({ currentColor: { color: BLUE, colorProfile: "srgb" } }));

  expect(screen.getByLabelText("Hex")).toHaveDisplayValue("#0000FF");
});

describe("when a write fails", () => {
  let services;
  beforeEach(async () => {
    services = await launchIntoNewDrawing();
    services.fileSystem.condition = "full";
    await drawWithFinger(createLine());
  });

  test("a lasting notice says that the drawing is not saved", async () => {
    await advanceTime(10_000);

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
  });

  test("the stroke is saved by a retry once storage is available", async () => {
    services.fileSystem.condition = "available";

    await advanceTime(10_000);

    expect(await countSavedStrokes(services)).toBe(1);
  });

  test("the notice leaves once storage is available", async () => {
    services.fileSystem.condition = "available";

    await advanceTime(10_000);

    expect(screen.queryByText("Not saved")).toBeNull();
  });

  test("leaving asks first", async () => {
    await pressControl("Back");

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });
});
