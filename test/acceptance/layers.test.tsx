import { fireEvent, screen } from "@testing-library/react-native";

import { drawWithFinger } from "@/test/support/canvas-input";
import { launchIntoNewDrawing, readSavedDrawing } from "@/test/support/editor-screen";
import { advanceTime, pressControl } from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

const LINE = createLinePositions([200, 500], [500, 540]);

let services;
beforeEach(async () => {
  services = await launchIntoNewDrawing();
  await pressControl("Layers");
});

const readLayers = async () => (await readSavedDrawing(services)).layers;

async function pressControls(...names) {
  for (const name of names) await pressControl(name, name === "Multiply" ? "radio" : "button");
}

test.each([
  [["Hide Layer 1"], "“Layer 1” is hidden"],
  [["Layer options", "Lock"], "“Layer 1” is locked"],
  [["Add", "Noise"], "“Noise” can’t hold paint"],
])("after %j, drawing says why nothing happens", async (controlNames, expectedText) => {
  await pressControls(...controlNames);

  await drawWithFinger(LINE);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a stroke goes onto a new mask", async () => {
  await pressControl("Mask");

  await drawWithFinger(LINE);

  expect(await readLayers()).toMatchObject([
    { elements: [], mask: { elements: [[{ kind: "stroke" }]] } },
  ]);
});

test.each([
  ["Done", "multiply"],
  ["Close", "normal"],
])("after previewing a blend mode, %s leaves the mode %s", async (buttonName, blendMode) => {
  await pressControls("Blend mode: Normal", "Multiply", buttonName);

  expect(await readLayers()).toMatchObject([{ blendMode }]);
});

test("a merge that would change the picture offers a group instead", async () => {
  await pressControls("Add", "New Layer", "Blend mode: Normal", "Multiply", "Done");

  await pressControls("Layer options", "Merge Down", "Group Instead");

  expect(await readLayers()).toMatchObject([
    { children: [{ name: "Layer 1" }, { name: "Layer 2" }] },
  ]);
});

test("an adjustment stays editable", async () => {
  await pressControls("Add", "Hue and Saturation", "Done", "Hue and Saturation");

  fireEvent(screen.getByLabelText("Hue"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await advanceTime(0);

  expect(await readLayers()).not.toMatchObject([{}, { params: { hueDeg: 0 } }]);
});
