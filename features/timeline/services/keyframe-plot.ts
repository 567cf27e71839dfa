import { evaluateKeyframes, listKeyedProperties } from "@/engine/animation/keyframes";
import { getKeyframeIndex } from "@/engine/animation/timeline";
import type { Keyframe } from "@/engine/drawing/track";
import type { Point } from "@/engine/geometry/point";
import { interpolateLinear } from "@/engine/geometry/scalar";

import { getScalarValue } from "./keyframe-groups";
import {
  CELL_GAP,
  convertTimeToX,
  convertXToTimeMs,
  ROW_HEIGHT,
  type TimelineWindow,
} from "./timeline-layout";

const VERTICAL_PADDING = 11;
const SAMPLE_SPACING = 8;

interface KeyframeMarker extends Point {
  readonly frameIndex: number;
}

interface KeyframePlot {
  /** SVG path data, relative to `startX`. */
  readonly curvePath: string;
  readonly markers: readonly KeyframeMarker[];
}

/** Plots the keyframes of one property, scaled to the height of the row. A constant one has no curve. */
function plotProperty(keyframes: readonly Keyframe[], timeline: TimelineWindow): KeyframePlot {
  const values = keyframes.map(({ value }) => getScalarValue(value));
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  const { property } = keyframes[0];
  const centerOffset = (timeline.frameWidth - CELL_GAP) / 2;

  function getY(x: number): number {
    const value = getScalarValue(
      evaluateKeyframes(keyframes, convertXToTimeMs(x - centerOffset, timeline))[property],
    );
    const fraction = valueRange > 0 ? (value - minValue) / valueRange : 0.5;
    // A greater y is lower on the canvas, and so on the curve.
    return interpolateLinear(
      VERTICAL_PADDING,
      ROW_HEIGHT - VERTICAL_PADDING,
      property === "y" ? fraction : 1 - fraction,
    );
  }

  const markers = keyframes.map(({ timeMs }) => {
    const x = convertTimeToX(timeMs, timeline) + centerOffset;
    return { frameIndex: getKeyframeIndex(timeMs, timeline.fps), x, y: getY(x) };
  });
  const startX = Math.max(timeline.startX, markers[0].x);
  const endX = Math.min(timeline.endX, markers[markers.length - 1].x);
  const segmentCount = Math.ceil((endX - startX) / SAMPLE_SPACING);
  if (valueRange === 0 || segmentCount <= 0) return { curvePath: "", markers };

  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const x = interpolateLinear(startX, endX, index / segmentCount);
    return `${(x - timeline.startX).toFixed(1)} ${getY(x).toFixed(1)}`;
  });
  return { curvePath: `M${points.join("L")}`, markers };
}

/** Returns the curves of all properties, and one marker for each keyed frame within `timeline`. */
export function plotKeyframes(
  keyframes: readonly Keyframe[],
  timeline: TimelineWindow,
): KeyframePlot {
  const plots = listKeyedProperties(keyframes)
    .map((property) =>
      plotProperty(
        keyframes.filter((keyframe) => keyframe.property === property),
        timeline,
      ),
    )
    .sort((first, second) => first.curvePath.length - second.curvePath.length);
  // Where several properties share a frame, the marker sits on the longest curve.
  const markersByIndex = new Map(
    plots.flatMap(({ markers }) => markers).map((marker) => [marker.frameIndex, marker]),
  );
  return {
    curvePath: plots.map(({ curvePath }) => curvePath).join(""),
    markers: [...markersByIndex.values()].filter(
      ({ x }) => x >= timeline.startX - ROW_HEIGHT && x <= timeline.endX,
    ),
  };
}
