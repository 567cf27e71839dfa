import type { Brush } from "@/engine/brush/brush";
import { NO_STABILIZATION } from "@/engine/brush/default-brush";
import type { StrokeSample, StrokeStyle } from "@/engine/brush/stroke-data";
import { computePointerTaperLengthPx, computeTaperScale } from "@/engine/brush/taper";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { getScreenScale } from "@/engine/geometry/viewport";
import { memoizeByIdentity } from "@/engine/memoize";
import { createGestureGroup } from "@/engine/tools/gesture-group";
import type { StrokeSource } from "@/engine/tools/stroke-gesture";
import type { PointerType, Tool, ToolGesture, ToolHost } from "@/engine/tools/tool";

interface TextureSample {
  readonly sample: StrokeSample;
  /** Along the whole gesture, in the picture. */
  readonly distancePx: number;
}

export interface TextureStroke {
  readonly tool: Tool;
  readonly gesture: ToolGesture | null;
  readonly samples: TextureSample[];
}

/** The strokes that one gesture paints in the texture. They taper together, as if they were one. */
export interface TextureStrokes extends Pick<ToolGesture, "finish" | "cancel"> {
  /** Call with each point in the picture. A stroke that is not extended before the next call ends. */
  movePointer(point: Point): void;
  startStroke(sample: StrokeSample, clipPath: StrokeStyle["clipPath"]): TextureStroke;
  extendStroke(stroke: TextureStroke, sample: StrokeSample): void;
}

/** A stroke must neither taper nor lag where it meets the next one. */
const getUntaperedBrush = memoizeByIdentity((brush: Brush): Brush => ({
  ...brush,
  fingerTaper: 0,
  penTaper: 0,
  stabilization: NO_STABILIZATION,
}));

export function createTextureStrokes(
  host: ToolHost,
  { settings, createTool }: StrokeSource,
  pointerType: PointerType,
): TextureStrokes {
  const group = createGestureGroup(host);
  const style = { ...settings, brushSnapshot: settings.brush };
  const screenPointPx = 1 / getScreenScale(host.getViewport());
  const taperLengthPx = computePointerTaperLengthPx(style, screenPointPx, pointerType !== "pen");
  const uncommittedStrokes = new Set<TextureStroke>();
  let pointerPoint: Point | null = null;
  let lengthPx = 0;

  function taperSample({ sample, distancePx }: TextureSample, totalLengthPx: number): StrokeSample {
    const scale = computeTaperScale(style, taperLengthPx, totalLengthPx, distancePx);
    return { ...sample, widthScale: (sample.widthScale ?? 1) * scale };
  }

  /** Commits the ended strokes that the taper at the end of the gesture can no longer reach. */
  function commitSettledStrokes(): void {
    for (const stroke of uncommittedStrokes) {
      if (lengthPx - stroke.samples[stroke.samples.length - 1].distancePx <= taperLengthPx)
        continue;
      uncommittedStrokes.delete(stroke);
      stroke.gesture?.finish();
    }
  }

  function repaintWithEndTaper({ tool, gesture, samples }: TextureStroke): ToolGesture | null {
    gesture?.cancel();
    const [firstSample, ...laterSamples] = samples.map((sample) => taperSample(sample, lengthPx));
    const taperedGesture = tool.startGesture(firstSample, pointerType);
    taperedGesture?.addSamples(laterSamples);
    return taperedGesture;
  }

  return {
    movePointer(point) {
      commitSettledStrokes();
      lengthPx += computeDistance(pointerPoint ?? point, point);
      pointerPoint = point;
    },
    startStroke(sample, clipPath) {
      const brush = getUntaperedBrush(settings.brush);
      const tool = createTool(group.createMemberHost(), { ...settings, brush, clipPath });
      const samples = [{ sample, distancePx: lengthPx }];
      const gesture = tool.startGesture(taperSample(samples[0], Infinity), pointerType);
      const stroke = { tool, gesture, samples };
      uncommittedStrokes.add(stroke);
      return stroke;
    },
    extendStroke({ gesture, samples }, sample) {
      const textureSample = { sample, distancePx: lengthPx };
      samples.push(textureSample);
      gesture?.addSamples([taperSample(textureSample, Infinity)]);
    },
    finish() {
      for (const stroke of uncommittedStrokes) {
        (taperLengthPx > 0 ? repaintWithEndTaper(stroke) : stroke.gesture)?.finish();
      }
      group.commitMembers();
    },
    cancel() {
      uncommittedStrokes.forEach(({ gesture }) => gesture?.cancel());
      group.discardMembers();
    },
  };
}
