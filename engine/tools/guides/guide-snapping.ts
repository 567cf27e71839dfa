import type { StrokeSample } from "@/engine/brush/stroke-data";
import type { Guides } from "@/engine/drawing/workspace";
import {
  computeDirectionRad,
  computeDistance,
  offsetPoint,
  type Point,
} from "@/engine/geometry/point";
import { getScreenScale } from "@/engine/geometry/viewport";
import type { Tool, ToolHost } from "@/engine/tools/tool";

/** A stroke takes its direction once it is this long, in screen points. */
const DECISION_DISTANCE = 10;
const RIGHT_ANGLE_RAD = Math.PI / 2;

export function getHorizonDirectionRad([first, second]: Guides["vanishingPoints"]): number {
  return second ? computeDirectionRad(first, second) : 0;
}

/** Of the three axes of a perspective, those without a vanishing point stay parallel. */
function listDirectionsRad({ vanishingPoints, gridSpacingPx }: Guides, start: Point): number[] {
  const horizonRad = getHorizonDirectionRad(vanishingPoints);
  const converging = vanishingPoints.map((point) => computeDirectionRad(start, point));
  const perspective =
    converging.length > 0
      ? [...converging, horizonRad + RIGHT_ANGLE_RAD, horizonRad].slice(0, 3)
      : [];
  return gridSpacingPx === null ? perspective : [...perspective, 0, RIGHT_ANGLE_RAD];
}

export function computeDistanceAlong(start: Point, directionRad: number, { x, y }: Point): number {
  return (x - start.x) * Math.cos(directionRad) + (y - start.y) * Math.sin(directionRad);
}

/** Constrains each gesture of `tool` to the guide direction in which it sets off. */
export function addGuideSnapping(host: ToolHost, guides: Guides, tool: Tool): Tool {
  return {
    startGesture(start, pointerType) {
      const gesture = tool.startGesture(start, pointerType);
      const directionsRad = guides.snapsStrokes ? listDirectionsRad(guides, start) : [];
      if (!gesture || directionsRad.length === 0) return gesture;
      const decisionDistancePx = DECISION_DISTANCE / getScreenScale(host.getLayerViewport());
      let directionRad: number | null = null;

      function snapSample(sample: StrokeSample): StrokeSample[] {
        if (directionRad === null && computeDistance(start, sample) < decisionDistancePx) return [];
        const getReach = (angleRad: number): number =>
          Math.abs(computeDistanceAlong(start, angleRad, sample));
        directionRad ??= directionsRad.reduce((best, candidate) =>
          getReach(candidate) > getReach(best) ? candidate : best,
        );
        return [
          {
            ...sample,
            ...offsetPoint(start, directionRad, computeDistanceAlong(start, directionRad, sample)),
          },
        ];
      }

      return {
        ...gesture,
        addSamples(samples) {
          const snappedSamples = samples.flatMap(snapSample);
          if (snappedSamples.length > 0) gesture.addSamples(snappedSamples);
        },
      };
    },
  };
}
