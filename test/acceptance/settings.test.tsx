import { screen } from "@testing-library/react-native";

import { DARK_THEME } from "@/constants/theme";
import { SAMPLE_TOOL_UPDATE } from "@/dev/fakes/sample-tool-update";
import { decodeDrawingFile } from "@/engine/file/decode-file";
import { createDeviceDiagnostics } from "@/services/device/device-diagnostics";
import { drawWithPen } from "@/test/support/canvas-input";
import { getLayerElements } from "@/test/support/drawing-builders";
import {
  createTestServices,
  launchApp,
  pressControl,
  relaunchApp,
} from "@/test/support/launch-app";
import { createLinePositions } from "@/test/support/line-positions";

function launchWithToolUpdate() {
  return launchApp({ ...createTestServices(), toolBehaviorUpdates: [SAMPLE_TOOL_UPDATE] });
}

async function drawInNewDrawing() {
  await pressControl("New");
  await pressControl("Create Drawing");
  await screen.findByRole("button", { name: "Undo" });
  await drawWithPen(createLinePositions([100, 600], [300, 700]));
}

test("the appearance survives a relaunch", async () => {
  const services = await launchApp(undefined, "/settings");
  await pressControl(/Appearance/);
  await pressControl("Dark", "radio");

  await relaunchApp(services);

  expect(screen.getByText("Filbert")).toHaveStyle({ color: DARK_THEME.labelStrong });
});

test.each([
  ["Keep Current Tools", 1],
  ["Use Updated Tools", 2],
])("after %s, new strokes have tool behavior version %d", async (label, toolBehaviorVersion) => {
  const { fileSystem } = await launchWithToolUpdate();

  await pressControl(label);
  await drawInNewDrawing();

  const { drawing } = decodeDrawingFile(await fileSystem.readFile("documents/Untitled.filbert"));
  expect(getLayerElements(drawing)).toMatchObject([{ toolBehaviorVersion }]);
});

test("a declined tool update is not offered again", async () => {
  const services = await launchWithToolUpdate();
  await pressControl("Keep Current Tools");

  await relaunchApp(services);

  expect(screen.queryByText(SAMPLE_TOOL_UPDATE.title)).toBeNull();
});

describe("with the device's diagnostics and an address", () => {
  const fetchMock = jest.fn();

  beforeEach(async () => {
    globalThis.fetch = fetchMock.mockReset().mockRejectedValue(new Error("offline"));
    const diagnostics = { ...createDeviceDiagnostics("https://diagnostics.invalid"), events: [] };
    await launchApp({ ...createTestServices(), diagnostics }, "/settings");
  });

  test("no request is made while diagnostics are off", async () => {
    await drawInNewDrawing();

    expect(fetchMock).not.toHaveBeenCalled();
  });

  test("events are posted once the user turns diagnostics on", async () => {
    await pressControl("Anonymous Diagnostics", "switch");

    await drawInNewDrawing();

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });
});
