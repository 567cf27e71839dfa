import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import { openTestSession } from "@/test/support/drawing-session";
import { addTestDrawing, appendElement } from "@/test/support/library";
import { createSimulatedDevice } from "@/test/support/simulated-device";

import { shareDrawings } from "./share-drawings";

test.each([
  { includesHistory: false, expectedStepCount: 0 },
  { includesHistory: true, expectedStepCount: 1 },
])(
  "a file shared with includesHistory $includesHistory has $expectedStepCount steps",
  async ({ includesHistory, expectedStepCount }) => {
    const device = await createSimulatedDevice();
    const entry = await addTestDrawing(device, "Sketch");
    await appendElement(device, entry, 2);
    const shareFiles = jest.spyOn(device.services.fileExchange, "shareFiles");

    await shareDrawings(device, [entry], { includesHistory });

    const [[sharedPath]] = shareFiles.mock.calls[0];
    const sharedFile = createMemoryDrawingFile(
      await device.services.fileSystem.readFile(sharedPath),
    );
    expect((await openTestSession(sharedFile)).getState().stepCount).toBe(expectedStepCount);
  },
);
