import { BLACK } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import {
  createAdjustmentLayer,
  type Layer,
  type LayerId,
  type MaskLayer,
} from "@/engine/drawing/layer";
import { DEFAULT_EFFECT_PARAMS } from "@/engine/drawing/layer-effect";
import { getBoundsSize } from "@/engine/geometry/bounds";
import type { Job } from "@/engine/jobs/job";
import { memoizeByIdentity } from "@/engine/memoize";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import { type RenderedDrawing, updateRegion } from "@/engine/render/render-region";
import { buildScene } from "@/engine/render/scene/build-scene";
import { getSceneBounds } from "@/engine/render/scene/scene-bounds";
import type { Editor } from "@/engine/tools/editor";

import { computeThumbnailBounds } from "./thumbnail-bounds";

const THUMBNAIL_SIDE_PX = 128;
/** The pixels of this many layers are kept, so that their next change is drawn incrementally. */
const MAX_RETAINED_RENDER_COUNT = 32;

const getThumbnailCache = memoizeByIdentity((_editor: Editor) => ({
  uris: new WeakMap<Layer | MaskLayer, { uri: string; canvasSizeKey: string }>(),
  renders: new Map<LayerId, RenderedDrawing & { boundsKey: string }>(),
}));

export function getCanvasSizeKey({ width, height }: Drawing): string {
  return `${width}x${height}`;
}

/** Returns a drawing that shows only the content of `layer`, without its own settings. */
function isolateLayer(drawing: Drawing, layer: Layer | MaskLayer): Drawing {
  if (layer.kind !== "mask") {
    return {
      ...drawing,
      backgroundVisible: false,
      layers: [{ ...layer, visible: true, opacity: 1, blendMode: "normal", mask: null }],
    };
  }
  // Full lightness turns the black background white wherever the mask reveals.
  const params = { ...DEFAULT_EFFECT_PARAMS.hueSaturation, lightness: 1 };
  const owner = createAdjustmentLayer({
    id: 0,
    name: "",
    params,
    mask: { ...layer, enabled: true },
  });
  return { ...drawing, backgroundVisible: true, backgroundColor: BLACK, layers: [owner] };
}

export function findLayerThumbnail(
  editor: Editor,
  layer: Layer | MaskLayer,
  canvasSizeKey: string,
): string | null {
  const entry = getThumbnailCache(editor).uris.get(layer);
  return entry?.canvasSizeKey === canvasSizeKey ? entry.uri : null;
}

/** Returns a PNG data URI. */
export function* renderLayerThumbnail(
  editor: Editor,
  layer: Layer | MaskLayer,
  canvasSizeKey: string,
): Job<string> {
  const cachedUri = findLayerThumbnail(editor, layer, canvasSizeKey);
  if (cachedUri) return cachedUri;

  const { uris, renders } = getThumbnailCache(editor);
  const drawing = isolateLayer(editor.getDrawing(), layer);
  const bounds = computeThumbnailBounds(drawing, getSceneBounds(buildScene(drawing)));
  const boundsKey = JSON.stringify(bounds);
  const previous = renders.get(layer.id);
  const rendered = yield* updateRegion(
    editor.renderContext,
    drawing,
    { bounds, scale: THUMBNAIL_SIDE_PX / getBoundsSize(bounds).width, colorProfile: "srgb" },
    previous?.boundsKey === boundsKey ? previous : null,
  );
  renders.delete(layer.id);
  renders.set(layer.id, { ...rendered, boundsKey });
  const [oldestLayerId] = renders.keys();
  if (renders.size > MAX_RETAINED_RENDER_COUNT) renders.delete(oldestLayerId);

  const uri = encodePngDataUri(editor.renderContext.skia, rendered.image);
  uris.set(layer, { uri, canvasSizeKey });
  return uri;
}
