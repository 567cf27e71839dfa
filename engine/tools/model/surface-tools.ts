import { Raycaster, Vector2 } from "three";

import { createSmoothingFilter, pullLazyString } from "@/engine/brush/stabilizer";
import type { StrokeSample } from "@/engine/brush/stroke-data";
import type { Orbit } from "@/engine/drawing/model/model";
import {
  computePixelLength,
  createOrbitCamera,
  getPictureMatrix,
} from "@/engine/drawing/model/model-camera";
import { invertMatrix, transformPoint } from "@/engine/geometry/matrix";
import { computeDistance, type Point } from "@/engine/geometry/point";
import { clamp, interpolateLinear } from "@/engine/geometry/scalar";
import { getScreenScale } from "@/engine/geometry/viewport";
import type { StrokeSource } from "@/engine/tools/stroke-gesture";
import type { PointerType, Tool, ToolGesture, ToolHost } from "@/engine/tools/tool";

import type { ModelSurface, SurfaceContact, SurfaceHit } from "./model-surface";
import { createTextureStrokes, type TextureStroke } from "./texture-strokes";

/** Fast movement is resampled to this spacing, in screen points, so that it follows the surface. */
const MAX_SAMPLE_SPACING = 4;
/** A step on the model that is this many times longer than in the picture has crossed a silhouette. */
const MAX_FORESHORTENING = 8;
/** Limits the correction for a texture that is stretched more in one direction than the other. */
const MAX_STRETCH = 2;
const WIDTH_SMOOTHING_GAIN = 0.3;

export interface SurfaceView {
  readonly surface: ModelSurface;
  readonly orbit: Orbit;
}

/** The part of a gesture that runs through one chart without a jump. */
interface Piece {
  readonly stroke: TextureStroke;
  readonly contact: SurfaceContact;
  /** The width across the stroke, relative to that on an unstretched texture. */
  readonly widthFactor: number;
}

function createPicker(
  host: ToolHost,
  { surface, orbit }: SurfaceView,
): (point: Point) => SurfaceHit | null {
  const camera = createOrbitCamera(orbit);
  const canvasToCamera = invertMatrix(getPictureMatrix(host.getDrawing()));
  const raycaster = new Raycaster();
  return (point) => {
    raycaster.setFromCamera(new Vector2().copy(transformPoint(canvasToCamera, point)), camera);
    return surface.castRay(raycaster.ray);
  };
}

/** Takes closely spaced, stabilized samples in the picture, and paints them as strokes in the texture. */
function startProjectedGesture(
  host: ToolHost,
  view: SurfaceView,
  source: StrokeSource,
  pointerType: PointerType,
): ToolGesture {
  const pickSurface = createPicker(host, view);
  const strokes = createTextureStrokes(host, source, pointerType);
  const maxSpacingPx = MAX_SAMPLE_SPACING / getScreenScale(host.getViewport());
  let pieces: Piece[] = [];
  let previousHit: SurfaceHit | null = null;

  function paintContacts(sample: StrokeSample, hit: SurfaceHit): Piece[] {
    const pixelLength = computePixelLength(host.getDrawing(), hit.distance);
    const stepLength = previousHit?.position.distanceTo(hit.position) ?? Infinity;
    const reach = (source.settings.diameterPx / 2 + maxSpacingPx) * pixelLength;
    const candidates = new Set(
      stepLength <= MAX_FORESHORTENING * maxSpacingPx * pixelLength ? pieces : [],
    );

    return view.surface.listContacts(hit, reach).map((contact): Piece => {
      const { chartIndex, texturePoint, density } = contact;
      const getTextureStep = (piece: Piece): number =>
        piece.contact.texturePoint.distanceTo(texturePoint);
      const createSample = (widthFactor: number): StrokeSample => ({
        ...sample,
        x: texturePoint.x,
        y: texturePoint.y,
        widthScale: pixelLength * density * widthFactor,
      });
      const piece = [...candidates].find(
        (candidate) =>
          candidate.contact.chartIndex === chartIndex &&
          getTextureStep(candidate) <= (MAX_STRETCH * stepLength + reach) * density,
      );
      if (!piece) {
        const stroke = strokes.startStroke(
          createSample(1),
          view.surface.getChartOutline(chartIndex),
        );
        return { stroke, contact, widthFactor: 1 };
      }
      candidates.delete(piece);
      // `density` is the mean of both directions, so a stretch along the stroke means a squeeze across it.
      const targetFactor = clamp(
        (stepLength * density) / getTextureStep(piece) || piece.widthFactor,
        1 / MAX_STRETCH,
        MAX_STRETCH,
      );
      const widthFactor = interpolateLinear(piece.widthFactor, targetFactor, WIDTH_SMOOTHING_GAIN);
      strokes.extendStroke(piece.stroke, createSample(widthFactor));
      return { stroke: piece.stroke, contact, widthFactor };
    });
  }

  return {
    addSamples(samples) {
      for (const sample of samples) {
        const hit = pickSurface(sample);
        strokes.movePointer(sample);
        pieces = hit ? paintContacts(sample, hit) : [];
        previousHit = hit;
      }
    },
    finish: strokes.finish,
    cancel: strokes.cancel,
  };
}

function interpolateSamples(
  start: StrokeSample,
  end: StrokeSample,
  maxSpacingPx: number,
): StrokeSample[] {
  const count = Math.max(1, Math.ceil(computeDistance(start, end) / maxSpacingPx));
  return Array.from({ length: count }, (_, index) => {
    const interpolateField = (field: "x" | "y" | "pressure" | "timeMs"): number =>
      interpolateLinear(start[field], end[field], (index + 1) / count);
    return {
      ...end,
      x: interpolateField("x"),
      y: interpolateField("y"),
      pressure: interpolateField("pressure"),
      timeMs: interpolateField("timeMs"),
    };
  });
}

/** Paints on the model. One gesture is one history step, however many strokes it is split into. */
export function createSurfacePaintTool(
  host: ToolHost,
  view: SurfaceView,
  source: StrokeSource,
): Tool {
  return {
    startGesture(firstSample, pointerType) {
      if (!host.requestPaintTarget()) return null;
      const screenScale = getScreenScale(host.getViewport());
      const { stabilization } = source.settings.brush;
      const smoothSample = createSmoothingFilter(stabilization, screenScale);
      const gesture = startProjectedGesture(host, view, source, pointerType);
      let tipSample = firstSample;
      let paintedSample = smoothSample(firstSample);

      function paintTo(sample: StrokeSample): void {
        gesture.addSamples(
          interpolateSamples(paintedSample, sample, MAX_SAMPLE_SPACING / screenScale),
        );
        paintedSample = sample;
      }

      paintTo(firstSample);
      return {
        addSamples(samples) {
          for (const sample of samples) {
            const pulledSample = pullLazyString(
              tipSample,
              sample,
              stabilization.lazyRadiusPx / screenScale,
            );
            if (!pulledSample) continue;
            tipSample = pulledSample;
            paintTo(smoothSample(pulledSample));
          }
        },
        finish() {
          paintTo(tipSample);
          gesture.finish();
        },
        cancel: gesture.cancel,
      };
    },
  };
}

/** Makes `tool`, which acts at one point of the texture, act where the model is touched. */
export function createSurfaceTapTool(host: ToolHost, view: SurfaceView, tool: Tool): Tool {
  return {
    startGesture(sample, pointerType) {
      const point = createPicker(host, view)(sample)?.texturePoint;
      const gesture =
        point && tool.startGesture({ ...sample, x: point.x, y: point.y }, pointerType);
      return gesture ? { ...gesture, addSamples: () => undefined } : null;
    },
  };
}
