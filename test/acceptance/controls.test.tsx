import { act, screen } from "@testing-library/react-native";

import { drawWithFinger, sendTouches } from "@/test/support/canvas-input";
import { getLayerElements } from "@/test/support/drawing-builders";
import { launchIntoNewDrawing, readSavedDrawing } from "@/test/support/editor-screen";
import { advanceTime, pressControl, relaunchApp } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

const EDITOR_URL = "/drawing?location=device&path=Untitled.filbert";

let services;
beforeEach(async () => {
  services = await launchIntoNewDrawing();
});

const pressKey = (code, modifiers = {}) =>
  act(async () => services.hardwareInput.simulateKey(code, modifiers));
const pressButton = (button) => act(async () => services.hardwareInput.simulateButton(button));

async function holdCanvas() {
  sendTouches("down", [[375, 600]]);
  await advanceTime(1000);
}

test("sliding from a long press to a slot runs its action and leaves no dot", async () => {
  await holdCanvas();

  sendTouches("up", [[465, 650]]);
  await advanceTime(0);

  expect((await readSavedDrawing(services)).layers).toMatchObject([
    { elements: [] },
    { elements: [] },
  ]);
});

test("the Quick Menu keeps six slots when one is emptied", async () => {
  await relaunchApp(services, "/settings/controls");
  await pressControl("Undo", "menuitem");
  await pressControl("Empty", "radio");
  await relaunchApp(services, EDITOR_URL);
  await screen.findByLabelText("Canvas");

  await holdCanvas();

  const labels = screen.getAllByRole("menuitem").map((slot) => slot.props.accessibilityLabel);
  expect(labels).toEqual([
    "Empty slot",
    "Pick Color",
    "New Layer",
    "Flip View",
    "Fit Screen",
    "Eraser",
  ]);
});

test.each([
  ["Command+Z", () => pressKey("KeyZ", { hasCommand: true })],
  ["the controller's L1 button", () => pressButton("L1")],
])("%s undoes by default", async (_name, sendTrigger) => {
  await drawWithFinger(createLinePositions([200, 500], [500, 540]));

  await sendTrigger();
  await advanceTime(0);

  expect(getLayerElements(await readSavedDrawing(services))).toEqual([]);
});

test.each([
  ["shortcuts", () => pressKey("KeyB")],
  ["controllerMap", () => pressButton("A")],
])(
  "in %s, a trigger that is in use moves to the new action after a confirmation",
  async (tab, sendTrigger) => {
    await relaunchApp(services, `/settings/controls?tab=${tab}`);
    await pressControl(/Eraser/);
    await sendTrigger();
    await pressControl("Reassign");
    await relaunchApp(services, EDITOR_URL);
    await screen.findByLabelText("Canvas");

    await sendTrigger();

    expect(screen.getByRole("button", { name: "Eraser" })).toBeSelected();
  },
);
