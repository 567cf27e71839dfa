import { act, screen } from "@testing-library/react-native";

import * as timelapseModule from "@/engine/animation/timelapse";
import * as snapshotStripModule from "@/features/history/components/snapshot-strip";
import { SYSTEM_DIALOG_TIMEOUT_MS } from "@/services/library/start-library";
import { getNoticeStore } from "@/store/notice-store";
import { drawWithFinger } from "@/test/support/canvas-input";
import { forceQuitAndReopen, launchEditor, readSavedElements } from "@/test/support/editor-screen";
import { changeLifecycle, prepareServices } from "@/test/support/gallery";
import { advanceTime, launchApp, pressControl } from "@/test/support/launch-app";
import { addLockedStack } from "@/test/support/library";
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

describe("a locked drawing behind a system picker", () => {
  async function openPicker() {
    const services = await prepareServices(addLockedStack);
    jest.spyOn(services.imagePicker, "pickImage").mockReturnValue(new Promise(() => undefined));
    await launchApp(services, "/drawing?location=device&path=.locked/Journal/Secret.filbert");
    for (const name of ["Actions", "Reference", "Image"]) await pressControl(name);
    await changeLifecycle(services, "background");
    return services;
  }

  test("stays open", async () => {
    const services = await openPicker();

    await changeLifecycle(services, "active");

    expect(screen.getByLabelText("Canvas")).toBeOnTheScreen();
  });

  test("relocks after the timeout", async () => {
    const services = await openPicker();
    jest.setSystemTime(Date.now() + SYSTEM_DIALOG_TIMEOUT_MS);

    await changeLifecycle(services, "active");

    expect(screen.getByText("This stack is locked")).toBeOnTheScreen();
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

test("the timelapse reports a history step that cannot be decoded", async () => {
  await launchEditor();
  jest.spyOn(timelapseModule, "loadTimelapse").mockImplementationOnce(() => {
    throw new Error("history step 0 is damaged");
  });

  await pressControl("Actions");
  await pressControl("Timelapse");

  expect(await screen.findByText("This timelapse couldn’t be played")).toBeOnTheScreen();
});

test("a transform plays haptic feedback when its rotation reaches a snap angle", async () => {
  const services = await launchEditor();
  await drawWithFinger(LINE);
  for (const name of ["Select", "Select All", "Transform"]) await pressControl(name);
  const playFeedback = jest.spyOn(services.haptics, "playFeedback");

  await pressControl("Rotate 90°");

  expect(playFeedback).toHaveBeenCalledTimes(1);
});

test("an editor that throws reopens with its strokes", async () => {
  const services = await launchEditor();
  await drawWithFinger(LINE);
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const renderStrip = jest.spyOn(snapshotStripModule, "SnapshotStrip").mockImplementation(() => {
    throw new Error("SnapshotStrip failed to render");
  });
  for (const name of ["Actions", "History"]) await pressControl(name);
  renderStrip.mockRestore();
  consoleError.mockRestore();

  await pressControl("Try Again");

  expect(await screen.findByLabelText("Canvas")).toBeOnTheScreen();
  expect(await readSavedElements(services)).toHaveLength(1);
});
