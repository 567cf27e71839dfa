import type { Drawing } from "@/engine/drawing/drawing";
import type { LayerId } from "@/engine/drawing/layer";
import { findClippingBaseIndex, locateLayer } from "@/engine/drawing/layer-edits/layer-edit";
import type { ChannelSettings } from "@/engine/drawing/layer-effect";
import { getLayerPath, selectLayersUpTo } from "@/engine/drawing/layer-tree";
import type { Job } from "@/engine/jobs/job";

import { CHANNEL_COUNT } from "./pixel-image";
import type { RenderContext } from "./render-context";
import { renderRegion } from "./render-region";

const SAMPLE_SIDE_PX = 160;
const BIN_COUNT = 64;

function selectLayerInput(drawing: Drawing, layerId: LayerId, isClipped: boolean): Drawing {
  const location = locateLayer(drawing, layerId);
  if (isClipped) {
    return {
      ...drawing,
      backgroundVisible: false,
      layers: location.siblings.slice(findClippingBaseIndex(location), location.index),
    };
  }
  return {
    ...drawing,
    layers: selectLayersUpTo(drawing.layers, getLayerPath(drawing, layerId), {
      ...location.layer,
      visible: false,
    }),
  };
}

/** The square root keeps a large flat area, such as the paper, from hiding all other tones. */
function computeHeights(pixels: Uint8Array, channelIndexes: readonly number[]): number[] {
  const weights = new Array<number>(BIN_COUNT).fill(0);
  for (const channelIndex of channelIndexes) {
    for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
      weights[Math.floor((pixels[offset + channelIndex] * BIN_COUNT) / 256)] += pixels[offset + 3];
    }
  }
  const maxWeight = Math.max(1, ...weights);
  return weights.map((weight) => Math.sqrt(weight / maxWeight));
}

/** Returns, as heights from 0 to 1, the tones that the adjustment layer `layerId` receives. */
export function* computeInputHistogram(
  context: RenderContext,
  drawing: Drawing,
  layerId: LayerId,
  isClipped: boolean,
): Job<ChannelSettings<number[]>> {
  const scale = SAMPLE_SIDE_PX / Math.max(drawing.width, drawing.height);
  const { pixels } = yield* renderRegion(context, selectLayerInput(drawing, layerId, isClipped), {
    scale,
  });
  return {
    composite: computeHeights(pixels, [0, 1, 2]),
    red: computeHeights(pixels, [0]),
    green: computeHeights(pixels, [1]),
    blue: computeHeights(pixels, [2]),
  };
}
