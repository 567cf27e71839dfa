import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createFakeSoundPlayer } from "@/dev/fakes/fake-media";
import { encodeFakeMedia } from "@/dev/fakes/fake-media-codec";
import type { FakeServices } from "@/dev/fakes/fake-services";
import * as timelapseModule from "@/engine/animation/timelapse";
import { listTracks } from "@/engine/animation/timeline";
import { MAX_MEDIA_BYTE_COUNT } from "@/engine/limits";
import { MEDIA_CACHE_DIRECTORY } from "@/services/media-cache";
import { drawWithFinger } from "@/test/support/canvas-input";
import { createRectangleFill } from "@/test/support/drawing-builders";
import { launchEditor, readSavedDrawing } from "@/test/support/editor-screen";
import { advanceTime, pressControl, pressControls } from "@/test/support/launch-app";

async function launchTimeline() {
  const services = await launchEditor([createRectangleFill(1)]);
  await pressControl("Actions");
  await pressControl("Timeline");
  await pressControl("Animate “Layer 1”");
  await advanceTime(1000);
  return services;
}

async function readSavedTracks(services: FakeServices) {
  await advanceTime(300);
  return listTracks(await readSavedDrawing(services));
}

function sendLiveRecordEvent(eventName: string, fields: object) {
  const { handlerTag } = getByGestureTestId("live-record-pan");
  act(() => void DeviceEventEmitter.emit(eventName, { handlerTag, ...fields }));
}

test("the frame counter stands for the closed timeline", async () => {
  await launchTimeline();

  await pressControls("Add Frame", "Close");

  expect(screen.getByText("2 / 2")).toBeOnTheScreen();
});

test("a stroke goes to the frame that was just added", async () => {
  const services = await launchTimeline();

  await pressControl("Add Frame");
  await pressControl("Close");
  await drawWithFinger([
    [300, 200],
    [350, 250],
  ]);

  expect(await readSavedTracks(services)).toMatchObject([
    { children: [{ elements: [[{ kind: "fill" }]] }, { elements: [[{ kind: "stroke" }]] }] },
  ]);
});

test("a pinch zooms the timeline out", async () => {
  await launchTimeline();

  act(() =>
    fireGestureHandler(getByGestureTestId("timeline-pinch"), [{ scale: 1 }, { scale: 0.5 }]),
  );

  expect(screen.getByRole("button", { name: "Zoom in to frames" })).toBeOnTheScreen();
});

test("changing a value and the easing keys a fade", async () => {
  const services = await launchTimeline();
  await pressControl("Next frame");
  await pressControl("Keyframe");
  await pressControl("Fade", "radio");

  fireEvent(screen.getAllByLabelText("Opacity").at(-1), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
  await pressControl("Ease out", "radio");

  const [{ track }] = await readSavedTracks(services);
  expect(track.keyframes).toMatchObject([
    { timeMs: 0, property: "opacity", value: 1, easing: "out" },
    { timeMs: 83, property: "opacity", value: 0.95 },
  ]);
});

test("one undo removes a Live Record take", async () => {
  const services = await launchTimeline();
  await pressControl("Live Record");
  sendLiveRecordEvent("onGestureHandlerStateChange", {
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  for (const translationX of [40, 80]) {
    sendLiveRecordEvent("onGestureHandlerEvent", {
      state: State.ACTIVE,
      translationX,
      translationY: 0,
    });
    await advanceTime(100);
  }
  await pressControl("Pause");
  expect(screen.getByRole("button", { name: "Track 1 keyframes" })).toBeOnTheScreen();

  await pressControl("Undo");

  expect(await readSavedTracks(services)).toMatchObject([{ track: { keyframes: [] } }]);
});

test("a recorded voice becomes a track in the drawing file", async () => {
  const services = await launchTimeline();
  await pressControl("Voice");

  await pressControl("Record");
  await advanceTime(2000);
  await pressControl("Stop");

  const [voiceTrack] = await readSavedTracks(services);
  expect(voiceTrack).toMatchObject({
    name: "Voice",
    track: { clip: { offsetMs: 0, trimEndMs: 2000 } },
  });
});

test("a denied microphone leads to the system settings", async () => {
  const services = await launchTimeline();
  services.audio.isMicrophoneAllowed = false;
  const openAppSettings = jest.spyOn(services.systemUi, "openAppSettings");
  await pressControl("Voice");

  await pressControl("Record");
  await pressControl("Open Settings");

  expect(openAppSettings).toHaveBeenCalled();
});

test("a damaged video is refused by name", async () => {
  const services = await launchTimeline();
  services.filePicker.setPickedFiles([{ name: "Dance.mp4", bytes: Uint8Array.of(1, 2, 3) }]);

  await pressControl("Video");

  expect(await screen.findByText("“Dance.mp4” couldn’t be added")).toBeOnTheScreen();
  expect(await readSavedTracks(services)).toHaveLength(1);
});

test("a video over the size limit is refused without being read", async () => {
  const services = await launchTimeline();
  const file = {
    name: "Film.mov",
    uri: "",
    byteCount: MAX_MEDIA_BYTE_COUNT + 1,
    readBytes: jest.fn(),
    release: jest.fn(),
  };
  jest.spyOn(services.video, "pickVideo").mockResolvedValue(file);

  await pressControl("Video");

  expect(await screen.findByText("“Film.mov” is too large")).toBeOnTheScreen();
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("closing the drawing deletes its cached media", async () => {
  const { filePicker, fileSystem } = await launchTimeline();
  filePicker.setPickedFiles([
    { name: "Dance.mp4", bytes: encodeFakeMedia({ videoSize: { width: 16, height: 9 } }) },
  ]);
  await pressControl("Video");
  await screen.findByRole("button", { name: "Dance options" });
  expect(await fileSystem.listFiles(MEDIA_CACHE_DIRECTORY)).toHaveLength(1);

  await pressControl("Back");
  await advanceTime(500);

  expect(await fileSystem.listFiles(MEDIA_CACHE_DIRECTORY)).toEqual([]);
});

test("playback uses the frames that were prepared while the timeline was idle", async () => {
  const { filePicker, mediaCodec } = await launchTimeline();
  const bytes = encodeFakeMedia({ durationMs: 250, videoSize: { width: 16, height: 9 } });
  filePicker.setPickedFiles([{ name: "Dance.mp4", bytes }]);
  await pressControl("Video");
  await screen.findByRole("button", { name: "Dance options" });
  await advanceTime(1000);
  const decodeVideoFrame = jest.spyOn(mediaCodec, "decodeVideoFrame");

  await pressControl("Play");
  await advanceTime(500);

  expect(screen.getByText("Playing")).toBeOnTheScreen();
  expect(decodeVideoFrame).not.toHaveBeenCalled();
});

test("a sound that fails to load disposes of the other players", async () => {
  const { audio, filePicker } = await launchTimeline();
  for (const name of ["Wind", "Rain"]) {
    filePicker.setPickedFiles([{ name: `${name}.m4a`, bytes: encodeFakeMedia({}) }]);
    await pressControls("Add track", "Sound");
    await screen.findByRole("button", { name: `${name} options` });
  }
  const player = { ...createFakeSoundPlayer(Date.now), dispose: jest.fn() };
  jest
    .spyOn(audio, "createPlayer")
    .mockResolvedValueOnce(player)
    .mockRejectedValueOnce(new Error("no decoder is available"));

  await pressControl("Play");

  expect(player.dispose).toHaveBeenCalledTimes(1);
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
