import type { SkPicture } from "@shopify/react-native-skia";

import { waitForInteractiveJobs } from "@/engine/jobs/wait-for-jobs";
import { SVG_PATH_UNIT_PX } from "@/engine/brush/path-writer";
import { getStrokeSvgPath } from "@/engine/brush/stroke-outline";
import type { Color } from "@/engine/color/color";
import { getCanvasToScreenMatrix } from "@/engine/geometry/viewport";
import { type PixelImage, readImagePixels } from "@/engine/render/pixel-image";
import type { LivePath, VectorFrame } from "@/engine/render/screen/vector-pass";
import { attachRenderer } from "@/engine/tools/attach-renderer";
import type { Editor } from "@/engine/tools/editor";

export interface ScreenState {
  picture: SkPicture | null;
  vectorFrame: VectorFrame | null;
  livePath: LivePath | null;
  isVectorVisible: boolean;
}

/** Stands in for the Skia view and the SVG roots, for tests and benchmarks in Node. */
export interface HeadlessScreen {
  readonly state: Readonly<ScreenState>;
  /** Resolves when no frame is pending and no visible tile is rendering. */
  waitUntilIdle(): Promise<void>;
  /** Returns both passes as they are on screen now. */
  capturePixels(): PixelImage;
  dispose(): void;
}

function listVectorPaths({ vectorFrame, livePath }: ScreenState): [string, Color][] {
  const paths = (vectorFrame?.strokes ?? []).map((stroke): [string, Color] => [
    getStrokeSvgPath(stroke),
    stroke.color,
  ]);
  return livePath ? [...paths, [livePath.finishedPath + livePath.tailPath, livePath.color]] : paths;
}

function captureScreen(editor: Editor, state: ScreenState): PixelImage {
  const { skia } = editor.renderContext;
  const { screenSize, pixelRatio } = editor.getViewport();
  const surface = skia.Surface.Make(screenSize.width * pixelRatio, screenSize.height * pixelRatio);
  if (!surface)
    throw new Error(`Surface.Make returned null for screenSize ${JSON.stringify(screenSize)}`);
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  canvas.clear(new Float32Array(4));
  canvas.scale(pixelRatio, pixelRatio);
  if (state.picture) canvas.drawPicture(state.picture);
  if (state.vectorFrame && state.isVectorVisible) {
    canvas.concat([...getCanvasToScreenMatrix(state.vectorFrame.viewport)]);
    canvas.scale(SVG_PATH_UNIT_PX, SVG_PATH_UNIT_PX);
    for (const [svgPath, color] of listVectorPaths(state)) {
      const path = skia.Path.MakeFromSVGString(svgPath);
      paint.setColor(Float32Array.from(color));
      if (path) canvas.drawPath(path, paint);
      path?.dispose();
    }
  }
  const image = surface.makeImageSnapshot();
  const pixels = readImagePixels(image);
  for (const resource of [image, paint, surface]) resource.dispose();
  return pixels;
}

/** `onFrame` is called after each frame of the renderer. */
export function createHeadlessScreen(editor: Editor, onFrame?: () => void): HeadlessScreen {
  const state: ScreenState = {
    picture: null,
    vectorFrame: null,
    livePath: null,
    isVectorVisible: false,
  };
  let pendingTaskCount = 0;

  function requestTask(runTask: () => void): void {
    pendingTaskCount++;
    setImmediate(() => {
      pendingTaskCount--;
      runTask();
      onFrame?.();
    });
  }

  const renderer = attachRenderer(editor, {
    screenProfile: "srgb",
    requestFrame: requestTask,
    output: {
      presentPicture(picture) {
        state.picture?.dispose();
        state.picture = picture;
      },
      presentVectorFrame: (frame) =>
        new Promise((resolve) =>
          requestTask(() => {
            state.vectorFrame = frame;
            resolve();
          }),
        ),
      presentLivePath: (livePath) => (state.livePath = livePath),
      setVectorVisible: (isVisible) => (state.isVectorVisible = isVisible),
      setSettled: () => undefined,
    },
  });

  return {
    state,
    async waitUntilIdle() {
      do await waitForInteractiveJobs(editor);
      while (pendingTaskCount > 0);
    },
    capturePixels: () => captureScreen(editor, state),
    dispose() {
      renderer.dispose();
      state.picture?.dispose();
    },
  };
}
