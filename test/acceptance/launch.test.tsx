import { launchIntoNewDrawing } from "@/test/support/editor-screen";
import { advanceTime } from "@/test/support/launch-app";

const mockRecordEvaluation = jest.fn(() => ({}));
jest.mock("three", () => mockRecordEvaluation("three"));
jest.mock("ag-psd", () => mockRecordEvaluation("ag-psd"));
jest.mock("jszip", () => mockRecordEvaluation("jszip"));
jest.mock("gifenc", () => mockRecordEvaluation("gifenc"));
jest.mock("upng-js", () => mockRecordEvaluation("upng-js"));

test("launching and opening a drawing evaluates no 3D, import or export library", async () => {
  await launchIntoNewDrawing();
  await advanceTime(2000);

  expect(mockRecordEvaluation.mock.calls).toEqual([]);
});
