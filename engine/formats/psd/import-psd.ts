import type { Layer as PsdLayer, Psd } from "ag-psd";

import { BLEND_MODES, type BlendMode } from "@/engine/drawing/blend-mode";
import { createDrawing } from "@/engine/drawing/drawing";
import type { DrawingElement } from "@/engine/drawing/element";
import { createElementList } from "@/engine/drawing/element-list";
import {
  createAdjustmentLayer,
  createGroupLayer,
  createPaintLayer,
  type Layer,
} from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { type ColorPlan, planColorConversion } from "@/engine/formats/icc/plan-color-conversion";
import { readIccProfile } from "@/engine/formats/icc/read-icc-profile";
import type {
  ImportContext,
  ImportedDrawing,
  ImportSource,
} from "@/engine/formats/import/importer";
import {
  createLayerImport,
  DEFAULT_DPI,
  MERGED_LAYER_NAME,
} from "@/engine/formats/import/layer-import";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";

import { getPsdBlendMode } from "./blend-modes";
import { convertAdjustment } from "./import-adjustment";
import { describeLayerChanges } from "./import-changes";
import { rasterizeFill } from "./import-fill";
import { convertMask } from "./import-mask";
import { readChannels, readComposite } from "./read-pixels";
import { type PsdImport, readPsdStructure } from "./read-psd";

const CMYK_COLOR_MODE = 4;

function convertBlendMode({ blendMode }: PsdLayer): BlendMode {
  return BLEND_MODES.find((mode) => getPsdBlendMode(mode) === blendMode) ?? "normal";
}

function* readElements(state: PsdImport, layer: PsdLayer): Job<DrawingElement[]> {
  if (layer.vectorFill && layer.right === layer.left)
    return yield* rasterizeFill(state, layer.vectorFill);
  return layer.rawData ? yield* readChannels(state, layer.rawData, layer) : [];
}

function* convertLayer(state: PsdImport, layer: PsdLayer): Job<Layer> {
  const name = layer.name || "Layer";
  const description = describeLayerChanges(layer).join(" ");
  if (description) state.changes.push({ subject: name, description });
  const fields = {
    id: state.createLayerId(),
    name,
    visible: !layer.hidden,
    locked: Boolean(layer.protected?.all),
    opacity: (layer.opacity ?? 1) * (layer.fillOpacity ?? 1),
    blendMode: convertBlendMode(layer),
    clipped: Boolean(layer.clipping),
    mask: yield* convertMask(state, layer),
  };
  if (layer.children) {
    const children = yield* convertLayers(state, layer.children);
    return createGroupLayer({
      ...fields,
      passThrough: layer.blendMode === "pass through",
      children,
    });
  }
  if (layer.adjustment) {
    const params = convertAdjustment(layer.adjustment) ?? DEFAULT_EFFECT_PARAMS.curves;
    return createAdjustmentLayer({ ...fields, params });
  }
  return createPaintLayer({
    ...fields,
    // Photoshop locks the transparency and position of every Background, which would prevent erasing.
    alphaLocked: Boolean(layer.protected?.transparency && !layer.protected.position),
    elements: createElementList(yield* readElements(state, layer)),
  });
}

/** Converts the top layer first, so that the changes are in the order of the Layers panel. */
function* convertLayers(state: PsdImport, layers: readonly PsdLayer[]): Job<Layer[]> {
  const topFirstLayers = yield* mapJob([...layers].reverse(), (layer) =>
    convertLayer(state, layer),
  );
  return topFirstLayers.reverse();
}

function* readMergedLayer(state: PsdImport, name: string): Job<Layer> {
  const elements = createElementList(yield* readComposite(state));
  return createPaintLayer({ id: state.createLayerId(), name, elements });
}

function planColors({ imageResources, bitsPerChannel }: Psd): ColorPlan {
  const encoding = readIccProfile(imageResources?.iccProfile);
  // Reducing linear 32-bit samples to 8 bits applies the sRGB curve.
  return planColorConversion(
    encoding && bitsPerChannel === 32 ? { ...encoding, gamma: "srgb" } : encoding,
  );
}

function describeDocumentChanges({ colorMode, bitsPerChannel = 8 }: Psd): string[] {
  const sentences: string[] = [];
  if (colorMode === CMYK_COLOR_MODE) sentences.push("CMYK became RGB, so colors may differ.");
  if (bitsPerChannel > 8) sentences.push(`${bitsPerChannel}-bit color became 8-bit.`);
  return sentences;
}

export function* importPsd(
  { name, baseName, bytes }: ImportSource,
  { renderContext }: ImportContext,
): Job<ImportedDrawing> {
  const psd = readPsdStructure(bytes);
  const { width, height, children = [], imageResources } = psd;
  const { colorProfile, conversion } = planColors(psd);
  const state = { ...createLayerImport(renderContext, conversion), psd };
  const description = describeDocumentChanges(psd).join(" ");
  if (description) state.changes.push({ subject: name, description });

  const isFlat = children.length === 0;
  const layers = isFlat
    ? [yield* readMergedLayer(state, "Background")]
    : yield* convertLayers(state, children);
  const hasMergedPicture = !isFlat && imageResources?.versionInfo?.hasRealMergedData !== false;
  const dpi = Math.round(imageResources?.resolutionInfo?.horizontalResolution ?? 0);
  const canvas = { width, height, colorProfile, dpi: dpi >= 1 ? dpi : DEFAULT_DPI };
  return {
    kind: "drawing",
    name: baseName,
    changes: state.changes,
    drawing: { ...createDrawing(canvas), backgroundVisible: false, layers },
    readMergedLayer: hasMergedPicture ? () => readMergedLayer(state, MERGED_LAYER_NAME) : undefined,
  };
}
