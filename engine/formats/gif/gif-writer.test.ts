import { computeFrameDelayCs } from "./gif-writer";

function listDelaysCs(frameCount: number, fps: number) {
  return Array.from({ length: frameCount }, (_, frameIndex) =>
    computeFrameDelayCs(frameIndex, fps),
  );
}

test.each([1, 12, 24, 30, 60])("ten seconds at %d fps last exactly ten seconds", (fps) => {
  expect(listDelaysCs(10 * fps, fps).reduce((sum, delayCs) => sum + delayCs)).toBe(1000);
});

test("no frame at 60 fps has a delay that players would lengthen", () => {
  expect(listDelaysCs(60, 60)).not.toContain(1);
});
