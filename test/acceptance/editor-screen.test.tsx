import { act, screen } from "@testing-library/react-native";

import { CanvasHint } from "@/components/canvas-hint";
import * as snapshotStripModule from "@/features/history/components/snapshot-strip";
import { getNoticeStore } from "@/store/notice-store";
import { drawWithFinger, pinchCanvas } from "@/test/support/canvas-input";
import { forceQuitAndReopen, launchEditor, readSavedElements } from "@/test/support/editor-screen";
import { changeLifecycle } from "@/test/support/gallery";
import { advanceTime, pressControl, pressControls } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

const LINE = createLinePositions([200, 600], [500, 640]);

describe("the gesture hint", () => {
  const HINT_TEXT = "Two-finger tap";

  test("leaves at the first stroke", async () => {
    await launchEditor();
    await screen.findByText(HINT_TEXT);

    await drawWithFinger(LINE);

    expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
  });

  test("stays dismissed after a relaunch", async () => {
    const services = await launchEditor();
    await pressControl("Dismiss gesture tips");

    await forceQuitAndReopen(services);

    expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
  });
});

describe("the zoom indicator", () => {
  const queryIndicator = () => screen.UNSAFE_queryByType(CanvasHint);

  beforeEach(async () => {
    await launchEditor();
    await pressControls("Actions", "Timeline");
    await advanceTime(500);
  });

  test("stays hidden when a sheet fits the view", () => {
    expect(queryIndicator()?.props.text).toBeUndefined();
  });

  test("shows when the user then zooms", async () => {
    await pinchCanvas([350, 300], 2);

    expect(queryIndicator()?.props.text).toMatch(/%$/);
  });
});

test.each(["Timeline", "Timelapse", "Export", "Perspective"])(
  "Android's Back closes %s and stays in the editor",
  async (name) => {
    const services = await launchEditor();
    await pressControl("Actions");
    await pressControl(name);

    act(() => services.backButton.simulatePress());
    await advanceTime(500);

    expect(screen.queryByText(name)).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Canvas")).toBeOnTheScreen();
  },
);

test("entering the background retries a failed save at once", async () => {
  const services = await launchEditor();
  services.fileSystem.condition = "full";
  await drawWithFinger(LINE);
  await advanceTime(4000);
  services.fileSystem.condition = "available";

  await changeLifecycle(services, "background");

  expect(await readSavedElements(services)).toHaveLength(1);
});

test("a notice moves to the top while a sheet is open", async () => {
  const services = await launchEditor();
  await pressControl("Layers");

  act(() => getNoticeStore(services).getState().showNotice({ title: "Saved" }));

  expect(screen.getByTestId("snackbar-host")).toHaveStyle({ top: expect.any(Number) });
});

test("a notice shows inside a sheet that leaves no room for it", async () => {
  const services = await launchEditor();
  await pressControl("Brush");
  await advanceTime(1000);

  act(() => getNoticeStore(services).getState().showNotice({ title: "Saved" }));

  expect(screen.getByTestId("inline-snackbar-host")).toHaveTextContent("Saved");
});

test("an editor that throws reopens with its strokes", async () => {
  const services = await launchEditor();
  await drawWithFinger(LINE);
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const renderStrip = jest.spyOn(snapshotStripModule, "SnapshotStrip").mockImplementation(() => {
    throw new Error("SnapshotStrip failed to render");
  });
  await pressControls("Actions", "History");
  renderStrip.mockRestore();
  consoleError.mockRestore();

  await pressControl("Try Again");

  expect(await screen.findByLabelText("Canvas")).toBeOnTheScreen();
  expect(await readSavedElements(services)).toHaveLength(1);
});
