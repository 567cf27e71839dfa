import { setImmediate as flushPromises } from "node:timers/promises";

import { Platform } from "react-native";

import { NativeMediaCodec } from "@/modules/media-codec";

import { openDeviceVideoWriter } from "./device-video-writer";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("@/modules/media-codec", () => ({
  NativeMediaCodec: {
    openVideoWriter: jest.fn(),
    appendVideoFrame: jest.fn(),
    closeVideoWriter: jest.fn(),
  },
}));

const FORMAT = { width: 2, height: 2, fps: 12, frameCount: 1, hasAlpha: false, hasSound: false };
const IMAGE = { width: 2, height: 2, pixels: new Uint8Array(16) };

test("dispose closes the native writer only after a pending frame is appended", async () => {
  const completedCalls: string[] = [];
  jest.mocked(NativeMediaCodec.appendVideoFrame).mockImplementation(async () => {
    await flushPromises();
    completedCalls.push("appendVideoFrame");
  });
  jest.mocked(NativeMediaCodec.closeVideoWriter).mockImplementation(async () => {
    completedCalls.push("closeVideoWriter");
  });
  const writer = await openDeviceVideoWriter("file:///clip.mp4", FORMAT);
  const pendingAppend = writer.writeFrame(IMAGE, 0, new Int16Array()).next().value;

  writer.dispose();
  await pendingAppend;
  await flushPromises();

  expect(completedCalls).toEqual(["appendVideoFrame", "closeVideoWriter"]);
});

test.each([
  { platform: { OS: "android", Version: 29 }, frameCount: 1, expectedAppendCount: 2 },
  { platform: { OS: "android", Version: 29 }, frameCount: 2, expectedAppendCount: 1 },
  { platform: { OS: "android", Version: 30 }, frameCount: 1, expectedAppendCount: 1 },
  { platform: { OS: "ios", Version: "18.0" }, frameCount: 1, expectedAppendCount: 1 },
])(
  "only a single frame before Android 11 is repeated: %j",
  async ({ platform, frameCount, expectedAppendCount }) => {
    Object.assign(Platform, platform);
    jest.mocked(NativeMediaCodec.appendVideoFrame).mockReset();
    const writer = await openDeviceVideoWriter("file:///clip.mp4", { ...FORMAT, frameCount });

    await writer.writeFrame(IMAGE, 0, new Int16Array()).next().value;

    expect(NativeMediaCodec.appendVideoFrame).toHaveBeenCalledTimes(expectedAppendCount);
  },
);
