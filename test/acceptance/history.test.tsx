import { fireEvent, screen } from "@testing-library/react-native";

import { drawWithFinger } from "@/test/support/canvas-input";
import { forceQuitAndReopen, launchEditor, readSavedElements } from "@/test/support/editor-screen";
import { pressControl } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

function drawLine(y: number) {
  return drawWithFinger(createLinePositions([200, y], [500, y]));
}

async function openHistory() {
  await pressControl("Actions");
  await pressControl("History");
}

/** Draws two strokes, saves the snapshot "Inked" and leaves the History panel open. */
async function launchWithSnapshot() {
  const services = await launchEditor();
  await drawLine(300);
  await drawLine(400);
  await openHistory();
  await pressControl("New Snapshot");
  fireEvent.changeText(screen.getByLabelText("Name"), "Inked");
  await pressControl("Save");
  return services;
}

test("tapping a step jumps to it", async () => {
  const services = await launchWithSnapshot();

  fireEvent.press(screen.getByText("Studio Ink stroke"));

  expect(await readSavedElements(services)).toHaveLength(1);
  expect(screen.getByText("Step 1 of 2")).toBeOnTheScreen();
});

test("a snapshot restores its step after a relaunch", async () => {
  const services = await launchWithSnapshot();
  await pressControl(/Start/);
  await forceQuitAndReopen(services);
  await openHistory();

  await pressControl("Inked snapshot");

  expect(await readSavedElements(services)).toHaveLength(2);
});

test.each([
  ["Keep Snapshot", "Step 0 of 2"],
  ["Continue From Here", "Step 1 of 1"],
])(
  "answering %s to a stroke that would drop a snapshot leaves %s",
  async (answer, expectedText) => {
    await launchWithSnapshot();
    await pressControl(/Start/);
    await drawLine(200);

    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
