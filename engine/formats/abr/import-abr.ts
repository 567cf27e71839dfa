import {
  type Abr,
  type Brush as AbrBrush,
  type BrushDynamics,
  type BrushShape,
  readAbr,
} from "ag-psd";

import { getTexture } from "@/engine/brush/presets/textures";
import {
  type BrushSettings,
  clampFraction,
  collectBrushes,
  type ConvertedBrush,
  convertGrainImage,
  convertTipImage,
} from "@/engine/formats/import/brush-import";
import { expandGrayLevels } from "@/engine/formats/import/image-tiles";
import type {
  ImportContext,
  ImportedBrushes,
  ImportSource,
} from "@/engine/formats/import/importer";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";
import { MAX_IMPORT_BYTE_COUNT } from "@/engine/limits";
import type { RenderContext } from "@/engine/render/render-context";

const MAX_SIZE_RANGE_PX = [300, 1000] as const;
const MAX_DEFAULT_DIAMETER_PX = 200;
const DEFAULT_SPACING = 0.25;
const MIN_ROUNDNESS = 0.05;
/** A stroke stays visible at the lightest touch. */
const MAX_RESPONSE = 0.9;
/** In Photoshop's height modes, a lower depth shows more of the texture, not less. */
const HEIGHT_MODE_GRAIN_DEPTH = 0.7;
const TIP_ROTATIONS: Partial<Record<BrushDynamics["control"], BrushSettings["tipRotation"]>> = {
  direction: "direction",
  "initial direction": "direction",
  "pen tilt": "pen",
  rotation: "pen",
};

/** Returns the fraction of a quantity that follows `control`. */
function getResponse(
  control: BrushDynamics["control"],
  dynamics: BrushDynamics | undefined,
  minimum: number = dynamics?.minimum ?? 0,
): number {
  return dynamics?.control === control ? clamp(1 - minimum, 0, MAX_RESPONSE) : 0;
}

function convertDynamics({ shapeDynamics, transfer, toolOptions }: AbrBrush): BrushSettings {
  const { sizeDynamics, angleDynamics, minimumDiameter } = shapeDynamics ?? {};
  const getFlowResponse = (control: BrushDynamics["control"]): number =>
    Math.max(
      getResponse(control, transfer?.flowDynamics),
      getResponse(control, transfer?.opacityDynamics),
    );
  return {
    opacity: clampFraction((toolOptions?.opacity || 100) / 100),
    flow: clampFraction((toolOptions?.flow || 100) / 100),
    pressureSize: getResponse("pen pressure", sizeDynamics, minimumDiameter),
    pressureFlow: getFlowResponse("pen pressure"),
    tiltSize: getResponse("pen tilt", sizeDynamics, minimumDiameter) / 4,
    tiltFlow: getFlowResponse("pen tilt"),
    sizeJitter: clampFraction(sizeDynamics?.jitter ?? 0),
    angleJitter: clampFraction(angleDynamics?.jitter ?? 0),
    tipRotation: TIP_ROTATIONS[angleDynamics?.control ?? "off"] ?? "fixed",
  };
}

/** The other simulated tips are erodible, and have a height map. */
function isAirbrushTip(shape: BrushShape): boolean {
  return shape.type === "tips" && shape.tipsGridSize === undefined;
}

function* convertTip(context: RenderContext, abr: Abr, shape: BrushShape): Job<BrushSettings> {
  switch (shape.type) {
    case "computed":
      return { hardness: clampFraction(shape.hardness) };
    case "tips":
      return isAirbrushTip(shape) ? { hardness: 0, flow: 0.15 } : { hardness: 0.7 };
    case "dynamic":
      return { geometry: "mesh", tipImage: getTexture("loadedBristles"), pressureSize: 0.5 };
    case "sampled": {
      const sample = abr.samples.find(({ id }) => id === shape.sampledData);
      if (!sample) throw new RangeError(`sampledData "${shape.sampledData}" is not in the file`);
      const { w: width, h: height } = sample.bounds;
      const image = { width, height, pixels: expandGrayLevels(sample.alpha) };
      return yield* convertTipImage(context, image, shape);
    }
  }
}

function* convertTexture(
  context: RenderContext,
  abr: Abr,
  { texture }: AbrBrush,
): Job<BrushSettings> {
  if (!texture) return {};
  const isHeightMode = texture.blendMode.includes("height");
  const grainDepth = isHeightMode ? HEIGHT_MODE_GRAIN_DEPTH : clampFraction(texture.depth);
  const pattern = abr.patterns.find(({ id }) => id === texture.id);
  if (!pattern) return { grainImage: getTexture("roughPaper"), grainDepth };
  const image = { width: pattern.bounds.w, height: pattern.bounds.h, pixels: pattern.data };
  const options = { isInverted: texture.invert };
  return {
    ...(yield* convertGrainImage(context, image, image.width * texture.scale, options)),
    grainDepth,
  };
}

function describeChanges(abr: Abr, brush: AbrBrush): string[] {
  const { shape, texture } = brush;
  const sentences: string[] = [];
  if (shape.type === "dynamic" || shape.type === "tips") {
    sentences.push("Its simulated tip became the closest one in Filbert.");
  }
  if (texture && !abr.patterns.some(({ id }) => id === texture.id)) {
    sentences.push("Its texture isn’t in the file, so it uses one of Filbert’s.");
  }
  if (brush.dualBrush) sentences.push("Its second brush was left out.");
  if (brush.colorDynamics) sentences.push("Color dynamics were left out.");
  return sentences;
}

function* convertBrush(
  context: RenderContext,
  abr: Abr,
  brush: AbrBrush,
  defaultName: string,
): Job<ConvertedBrush> {
  const { shape, scatter } = brush;
  const settings = {
    ...convertDynamics(brush),
    ...(yield* convertTip(context, abr, shape)),
    ...(yield* convertTexture(context, abr, brush)),
    // A built-in name starts with its localization key: "$$$/Presets/Brushes/Pencil=Pencil".
    name: brush.name.replace(/^\$\$\$[^=]*=/, "") || defaultName,
    sizeDefaultPx: clamp(shape.size, 1, MAX_DEFAULT_DIAMETER_PX),
    sizeMaxPx: clamp(shape.size * 2, ...MAX_SIZE_RANGE_PX),
    roundness: "roundness" in shape ? clamp(shape.roundness, MIN_ROUNDNESS, 1) : 1,
    // Photoshop measures angles counterclockwise.
    tipAngleRad: (-shape.angle * Math.PI) / 180,
    spacing: (shape.spacingOn ? shape.spacing : DEFAULT_SPACING) / Math.max(1, scatter?.count ?? 1),
    // The scatter of an airbrush moves its droplets, not the whole tip.
    scatter: isAirbrushTip(shape) ? 0 : (scatter?.scatterDynamics.jitter ?? 0) / 2,
  };
  return { settings, changeDescriptions: describeChanges(abr, brush) };
}

export function* importAbr(
  { baseName, bytes }: ImportSource,
  { renderContext }: ImportContext,
): Job<ImportedBrushes> {
  const abr = readAbr(bytes, { totalMemoryLimit: MAX_IMPORT_BYTE_COUNT });
  const brushes = yield* mapJob(abr.brushes, (brush, index) =>
    convertBrush(renderContext, abr, brush, `${baseName} ${index + 1}`),
  );
  return collectBrushes(baseName, brushes);
}
