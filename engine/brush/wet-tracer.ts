import { concatenateBytes } from "@/engine/bytes";

import type { CenterlineTracer } from "./centerline";
import { type ColorSampler, sampleLaneColors } from "./color-sampling";
import type { StrokeStyle } from "./stroke-data";
import { createWetState, mixLaneColors } from "./wet-mixing";

export interface WetTracer extends CenterlineTracer {
  /** Returns the `sampledColors` of the stroke if it ended with the current points. */
  getSampledColors(): Uint8Array;
}

/** Wraps `tracer` so that its nodes have `laneColors`, mixed from the canvas as they are traced. */
export function createWetTracer(
  style: StrokeStyle,
  tracer: CenterlineTracer,
  sampleColor: ColorSampler,
): WetTracer {
  const brush = style.brushSnapshot;
  const finalSamples: Uint8Array[] = [];
  let state = createWetState(style);

  return {
    taperLengthPx: tracer.taperLengthPx,

    advance(endIndex) {
      const nodes = tracer.advance(endIndex);
      if (nodes.length === 0) return nodes;
      const samples = sampleLaneColors(brush, nodes, sampleColor);
      const mixed = mixLaneColors(style, state, nodes, samples);
      finalSamples.push(samples);
      state = mixed.state;
      return mixed.nodes;
    },

    traceRemainder() {
      const nodes = tracer.traceRemainder();
      return mixLaneColors(style, state, nodes, sampleLaneColors(brush, nodes, sampleColor)).nodes;
    },

    getSampledColors() {
      const remainingSamples = sampleLaneColors(brush, tracer.traceRemainder(), sampleColor);
      return concatenateBytes([...finalSamples, remainingSamples]);
    },
  };
}
