import { computeWindowFrame, MIN_WINDOW_SIZE, moveWindow, resizeWindow } from "./window-frame";

const PORTRAIT_AREA = { minX: 0, minY: 0, maxX: 360, maxY: 700 };
const LANDSCAPE_AREA = { minX: 0, minY: 0, maxX: 700, maxY: 260 };
const LAYOUT = { position: { x: 1, y: 1 }, size: { width: 300, height: 400 } };

test("a window stays on screen when the device rotates", () => {
  expect(computeWindowFrame(LAYOUT, LANDSCAPE_AREA)).toEqual({
    left: 400,
    top: 0,
    width: 300,
    height: 260,
  });
});

test("a window cannot be dragged off screen", () => {
  const layout = moveWindow(LAYOUT, PORTRAIT_AREA, -900, -100);

  expect(computeWindowFrame(layout, PORTRAIT_AREA)).toMatchObject({ left: 0, top: 200 });
});

test("a window cannot shrink below its minimum size", () => {
  expect(resizeWindow(LAYOUT, PORTRAIT_AREA, -900, -900).size).toEqual(MIN_WINDOW_SIZE);
});
