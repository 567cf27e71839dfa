import { createDataView } from "@/engine/bytes";
import { type Color, WHITE } from "@/engine/color/color";
import type { BlendMode } from "@/engine/drawing/blend-mode";
import { createDrawing } from "@/engine/drawing/drawing";
import { createElementList } from "@/engine/drawing/element-list";
import {
  createGroupLayer,
  createMaskLayer,
  createPaintLayer,
  type Layer,
} from "@/engine/drawing/layer";
import { planColorConversion } from "@/engine/formats/icc/plan-color-conversion";
import { readIccProfile } from "@/engine/formats/icc/read-icc-profile";
import { checkCanvasSize } from "@/engine/formats/import/import-error";
import type {
  ImportContext,
  ImportedDrawing,
  ImportSource,
} from "@/engine/formats/import/importer";
import {
  createLayerImport,
  type LayerImport,
  MERGED_LAYER_NAME,
  RASTERIZED_TEXT_DESCRIPTION,
} from "@/engine/formats/import/layer-import";
import { clamp } from "@/engine/geometry/scalar";
import type { Job } from "@/engine/jobs/job";
import { mapJob } from "@/engine/jobs/map-job";

import { type BitmapSource, readBitmap } from "./read-bitmap";
import {
  type ProcreateGroup,
  type ProcreateLayer,
  type ProcreateNode,
  readProcreateDocument,
} from "./read-document";

const BLEND_MODES_BY_CODE: Partial<Record<number, BlendMode>> = {
  0: "normal",
  1: "multiply",
  2: "screen",
  3: "add",
  4: "lighten",
  5: "exclusion",
  6: "difference",
  7: "subtract",
  8: "linearBurn",
  9: "colorDodge",
  10: "colorBurn",
  11: "overlay",
  12: "hardLight",
  13: "color",
  14: "luminosity",
  15: "hue",
  16: "saturation",
  17: "softLight",
  19: "darken",
  20: "hardMix",
  21: "vividLight",
  22: "linearLight",
  23: "pinLight",
  24: "lighterColor",
  25: "darkerColor",
  26: "divide",
};

type DocumentImport = LayerImport & BitmapSource;

function* convertLayer(state: DocumentImport, layer: ProcreateLayer): Job<Layer> {
  const name = layer.name ?? (layer.text ? "Text" : "Layer");
  const blendMode = BLEND_MODES_BY_CODE[layer.extendedBlend ?? layer.blend];
  if (!blendMode)
    state.changes.push({ subject: name, description: "Its blend mode became Normal." });
  if (layer.text) state.changes.push({ subject: name, description: RASTERIZED_TEXT_DESCRIPTION });
  return createPaintLayer({
    id: state.createLayerId(),
    name,
    visible: !layer.hidden,
    locked: layer.locked,
    opacity: layer.opacity,
    blendMode: blendMode ?? "normal",
    clipped: layer.clipped,
    alphaLocked: layer.preserve,
    elements: createElementList(yield* readBitmap(state, layer.UUID, state.conversion)),
    mask: layer.mask
      ? createMaskLayer({
          id: state.createLayerId(),
          enabled: !layer.mask.hidden,
          elements: createElementList(yield* readBitmap(state, layer.mask.UUID, null)),
        })
      : null,
  });
}

function* convertGroup(state: DocumentImport, group: ProcreateGroup): Job<Layer> {
  return createGroupLayer({
    id: state.createLayerId(),
    name: group.name ?? "Group",
    visible: !group.isHidden,
    locked: group.isLocked,
    opacity: group.opacity,
    clipped: group.isClipped,
    children: yield* convertNodes(state, group.children),
  });
}

function* convertNodes(state: DocumentImport, nodes: readonly ProcreateNode[]): Job<Layer[]> {
  const topFirstLayers = yield* mapJob(nodes, (node) =>
    "children" in node ? convertGroup(state, node) : convertLayer(state, node),
  );
  return topFirstLayers.reverse();
}

function* readMergedLayer(state: DocumentImport, uuid: string): Job<Layer> {
  const elements = createElementList(yield* readBitmap(state, uuid, state.conversion));
  return createPaintLayer({ id: state.createLayerId(), name: MERGED_LAYER_NAME, elements });
}

/** `bytes` holds RGBA as little-endian floats. */
function readBackgroundColor(bytes: Uint8Array): Color {
  const readChannel = (index: number): number =>
    clamp(createDataView(bytes).getFloat32(index * 4, true) || 0, 0, 1);
  return [readChannel(0), readChannel(1), readChannel(2), 1];
}

export function* importProcreateDocument(
  { baseName, archive }: ImportSource,
  { renderContext }: ImportContext,
): Job<ImportedDrawing> {
  const metadata = readProcreateDocument(yield* archive.readEntry("Document.archive"));
  const { displaySize, backgroundColor, composite } = metadata;
  checkCanvasSize(displaySize);
  const { colorProfile, conversion } = planColorConversion(
    readIccProfile(metadata.colorProfile?.SiColorProfileArchiveICCDataKey),
  );
  const state = { ...createLayerImport(renderContext, conversion), archive, metadata };
  const layers = yield* convertNodes(state, metadata.nodes);
  const dpi = Math.round(metadata.SilicaDocumentArchiveDPIKey);
  return {
    kind: "drawing",
    name: baseName,
    changes: state.changes,
    drawing: {
      ...createDrawing({ ...displaySize, dpi, colorProfile }),
      ...(layers.length > 0 && { layers }),
      backgroundColor: backgroundColor ? readBackgroundColor(backgroundColor) : WHITE,
      backgroundVisible: !metadata.backgroundHidden,
    },
    readMergedLayer: composite ? () => readMergedLayer(state, composite.UUID) : undefined,
  };
}
