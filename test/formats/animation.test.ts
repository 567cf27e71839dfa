import { encodeFakeMedia } from "@/dev/fakes/fake-media-codec";
import { evaluateDrawing } from "@/engine/animation/evaluate-drawing";
import { createAnimationSource } from "@/engine/animation/frame-source";
import { createKeyframes } from "@/engine/animation/keyframes";
import { loadTimelapse } from "@/engine/animation/timelapse";
import { convertIndexToTimeMs } from "@/engine/animation/timeline";
import { hashToFraction } from "@/engine/brush/random";
import { BLACK } from "@/engine/color/color";
import { createContentBlob } from "@/engine/content-blob";
import type { Drawing } from "@/engine/drawing/drawing";
import { createSizeBounds } from "@/engine/geometry/bounds";
import { runJobSync } from "@/engine/jobs/job";
import { encodePng, type PixelImage } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { createAnimationPlan } from "@/features/export/services/animation-plan";
import {
  APNG_ENCODER,
  type ClipEncoder,
  createProresEncoder,
  GIF_ENCODER,
  HEVC_ENCODER,
  IMAGE_SEQUENCE_ENCODER,
} from "@/features/export/services/clip-encoders";
import { createTimelapsePlan } from "@/features/export/services/timelapse-format";
import type { ExportSettings } from "@/features/export/store/export-settings-store";
import {
  createSquareFrame,
  createTestAnimation,
  createTestClip,
  createTestSource,
  createTestTrack,
  UNUSED_DECODER,
} from "@/test/support/animation";
import {
  createRectangleFill,
  createTestDrawing,
  createTestLayer,
} from "@/test/support/drawing-builders";
import { computeMaxDifference, getPixel, renderDrawing } from "@/test/support/drawing-pixels";
import { createTestFile, openTestSession } from "@/test/support/drawing-session";
import { createPathStroke } from "@/test/support/editing";
import { createTestRenderContext } from "@/test/support/render-context";
import { createSimulatedScreen, readPicturePixels } from "@/test/support/simulated-playback";

import { decodeFrames, exportClip, findClickTimeMs, probeVideo } from "./clip-files";
import { computePsnrDb, decodeWithImageMagick, expectEqualImages } from "./external-tools";

/** gifenc tells colors apart by their upper five bits. */
const GIF_COLOR_STEP = 8;
const PRORES_422 = createProresEncoder("422");
const PRORES_4444 = createProresEncoder("4444");
const STROKE_LAYER = createTestLayer(30, [
  createPathStroke(
    30,
    [
      [10, 60],
      [80, 30],
      [160, 64],
    ],
    { color: BLACK },
  ),
]);

/** One second at 12 fps: a track of three repeating frames, and a black square that fades with ease-out. */
const TWO_TRACKS = createTestDrawing({
  width: 170,
  height: 70,
  layers: [
    ...createTestAnimation({ repeats: true }).layers,
    createTestTrack(20, [createSquareFrame(21, 100, BLACK)], {
      keyframes: [
        ...createKeyframes(0, { opacity: 1 }, "out"),
        ...createKeyframes(917, { opacity: 0 }, "linear"),
      ],
    }),
  ],
});
const ANIMATION = { ...TWO_TRACKS, layers: [STROKE_LAYER, ...TWO_TRACKS.layers] };

let context: RenderContext;
beforeAll(async () => {
  context = await createTestRenderContext();
});

function exportFiles(encoder: ClipEncoder, drawing: Drawing, settings?: Partial<ExportSettings>) {
  return exportClip(context, (request) => createAnimationPlan(encoder, request), drawing, settings);
}

function renderFrame(drawing: Drawing, frameIndex: number) {
  return renderDrawing(context, evaluateDrawing(drawing, convertIndexToTimeMs(frameIndex, 12)));
}

function selectRange(frameCount: number, firstNumber: number, lastNumber: number) {
  return { frameRange: { drawingName: "Clip", frameCount, firstNumber, lastNumber } };
}

function getAlphaValues({ pixels }: PixelImage) {
  return pixels.filter((_, index) => index % 4 === 3);
}

async function capturePlayback(drawing: Drawing) {
  const screen = createSimulatedScreen(context);
  const frames: PixelImage[] = [];
  const presentPicture = (picture) => frames.push(readPicturePixels(context, picture, drawing));
  const source = createAnimationSource(drawing, UNUSED_DECODER);
  screen
    .createPlayer(screen.createCache(source, { frameSize: drawing }), { presentPicture })
    .play();
  await screen.advanceTime(1000);
  return frames;
}

function createNoiseDrawing(width: number, height: number) {
  const pixels = Uint8Array.from(
    { length: width * height * 4 },
    (_, index) => 256 * hashToFraction(index, 0),
  );
  const image = createContentBlob(encodePng(context.skia, { width, height, pixels }));
  const fill = createRectangleFill(1, createSizeBounds({ width, height }));
  const layers = [createTestLayer(1, [{ ...fill, kind: "image", image, opacity: 1 }])];
  return createTestDrawing({ width, height, backgroundVisible: false, layers });
}

/** Sixty seconds at 24 fps. The frame at 59.5 s is black, and a trimmed, offset clip clicks there. */
function createFlashDrawing() {
  const chunks = [
    createContentBlob(encodeFakeMedia({ durationMs: 60_000, clickTimesMs: [59_000] })),
  ];
  const clip = createTestClip({
    source: createTestSource({ chunks }),
    offsetMs: 1230,
    trimStartMs: 730,
    trimEndMs: 59_500,
  });
  const frames = [
    createTestLayer(1, [], { holdCount: 1428 }),
    createSquareFrame(2, 0, BLACK),
    createTestLayer(3, [], { holdCount: 11 }),
  ];
  return createTestDrawing({
    width: 32,
    height: 32,
    layers: [createTestTrack(10, frames, { fps: 24 }), createTestTrack(11, [], { clip })],
  });
}

describe("check 8: an ease-out opacity keyframe on one of two tracks", () => {
  test("fades in playback", async () => {
    const playedFrames = await capturePlayback(TWO_TRACKS);

    const levels = playedFrames.map((frame) => getPixel(frame, 110, 10)[0]);
    const expectedLevels = playedFrames.map((_, index) => 255 * (1 - (1 - index / 11) ** 2));
    expect(computeMaxDifference(levels, expectedLevels)).toBeLessThan(1.5);
  });

  test("plays the same in a GIF", async () => {
    const playedFrames = await capturePlayback(TWO_TRACKS);

    const [{ filePath }] = await exportFiles(GIF_ENCODER, TWO_TRACKS);

    expect(probeVideo(filePath)).toMatchObject({ frameCount: 12, durationMs: 1000 });
    const errors = decodeFrames(filePath).map(({ pixels }, index) =>
      computeMaxDifference(pixels, playedFrames[index].pixels),
    );
    expect(Math.max(...errors)).toBeLessThan(GIF_COLOR_STEP);
  });
});

describe.each([
  { codec: "gif", encoder: GIF_ENCODER, minPsnrDb: 45 },
  { codec: "apng", encoder: APNG_ENCODER, minPsnrDb: 60 },
  { codec: "hevc Main", encoder: HEVC_ENCODER, minPsnrDb: 45 },
  { codec: "prores Standard", encoder: PRORES_422, minPsnrDb: 45 },
  { codec: "prores 4444", encoder: PRORES_4444, minPsnrDb: 45 },
])("$codec", ({ codec, encoder, minPsnrDb }) => {
  test("has the size, frame count and duration of the animation", async () => {
    const [{ filePath }] = await exportFiles(encoder, ANIMATION);

    expect(probeVideo(filePath)).toEqual({
      codec,
      width: 170,
      height: 70,
      frameCount: 12,
      durationMs: 1000,
    });
  });

  test("each frame matches the canvas", async () => {
    const [{ filePath }] = await exportFiles(encoder, ANIMATION);

    const ratiosDb = decodeFrames(filePath).map((frame, index) =>
      computePsnrDb(frame, renderFrame(ANIMATION, index)),
    );
    expect(ratiosDb).toHaveLength(12);
    expect(Math.min(...ratiosDb)).toBeGreaterThan(minPsnrDb);
  });
});

test.each([
  { name: "GIF", encoder: GIF_ENCODER, maxError: 127 },
  { name: "APNG", encoder: APNG_ENCODER, maxError: 0 },
  { name: "ProRes 4444", encoder: PRORES_4444, maxError: 1 },
])("$name keeps alpha within $maxError", async ({ encoder, maxError }) => {
  const [{ filePath }] = await exportFiles(encoder, ANIMATION, { isTransparent: true });

  const expectedFrame = renderFrame({ ...ANIMATION, backgroundVisible: false }, 4);
  expect(
    computeMaxDifference(getAlphaValues(decodeFrames(filePath)[4]), getAlphaValues(expectedFrame)),
  ).toBeLessThanOrEqual(maxError);
});

describe.each([
  [1, 1],
  [37, 21],
  [301, 45],
])("translucent noise of %d × %d", (width, height) => {
  test.each([
    { name: "APNG", encoder: APNG_ENCODER },
    { name: "ProRes 4444", encoder: PRORES_4444 },
  ])("survives $name", async ({ encoder }) => {
    const drawing = createNoiseDrawing(
      width + Number(encoder.isVideo),
      height + Number(encoder.isVideo),
    );

    const [{ filePath }] = await exportFiles(encoder, drawing);

    const [frame] = decodeFrames(filePath);
    expect(computePsnrDb(frame, renderFrame(drawing, 0))).toBeGreaterThan(45);
    expect(
      computeMaxDifference(getAlphaValues(frame), getAlphaValues(renderFrame(drawing, 0))),
    ).toBeLessThanOrEqual(1);
  });
});

test("an image sequence has one numbered PNG for each frame of the range", async () => {
  const files = await exportFiles(IMAGE_SEQUENCE_ENCODER, TWO_TRACKS, selectRange(12, 9, 10));

  expect(files.map(({ name }) => name)).toEqual(["Clip 00009.png", "Clip 00010.png"]);
  expectEqualImages(decodeWithImageMagick(files[1].filePath), renderFrame(TWO_TRACKS, 9));
});

describe.each([
  { name: "HEVC", encoder: HEVC_ENCODER },
  { name: "ProRes", encoder: PRORES_422 },
])("$name sound", ({ encoder }) => {
  test.each([
    { range: "at the end of 60 seconds", firstNumber: 1, expectedIndex: 1428 },
    { range: "in a partial range", firstNumber: 1400, expectedIndex: 29 },
  ])("clicks with its flash $range", async ({ firstNumber, expectedIndex }) => {
    const [{ filePath }] = await exportFiles(
      encoder,
      createFlashDrawing(),
      selectRange(1440, firstNumber, 1440),
    );

    expect(decodeFrames(filePath).findIndex((frame) => getPixel(frame, 5, 5)[0] < 128)).toBe(
      expectedIndex,
    );
    expect(findClickTimeMs(filePath)).toBeCloseTo(convertIndexToTimeMs(expectedIndex, 24), 0);
  });
});

test("a video track exports the frame at each time of its trimmed clip", async () => {
  const video = { width: 1, height: 1, poster: createContentBlob(new Uint8Array()) };
  const chunks = [createContentBlob(encodeFakeMedia({ videoSize: video }))];
  const clip = createTestClip({ source: createTestSource({ chunks, video }), trimStartMs: 400 });
  const drawing = createTestDrawing({ layers: [createTestTrack(1, [], { fps: 5, clip })] });

  const [{ filePath }] = await exportFiles(APNG_ENCODER, drawing);

  expect(decodeFrames(filePath).map((frame) => getPixel(frame, 100, 100)[0])).toEqual([4, 6, 8]);
});

test("a 30-second timelapse goes from blank paper to the finished drawing", async () => {
  const drawing = createTestDrawing({
    width: 32,
    height: 32,
    layers: [createSquareFrame(1, 0, BLACK)],
  });
  const timelapse = runJobSync(loadTimelapse(await openTestSession(createTestFile(drawing))));

  const [{ filePath }] = await exportClip(
    context,
    (request) => createTimelapsePlan(timelapse, request),
    drawing,
    { timelapseLength: "short" },
  );

  const levels = decodeFrames(filePath).map((frame) => getPixel(frame, 5, 5)[0]);
  expect(probeVideo(filePath).durationMs).toBe(30_000);
  expect([levels[0], levels.at(-1)]).toEqual([255, 0]);
});
