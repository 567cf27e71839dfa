import { createElementList, listElements } from "@/engine/drawing/element-list";
import { createPaintLayer, isElementLayer, type PaintLayer } from "@/engine/drawing/layer";
import { insertLayerAbove } from "@/engine/drawing/layer-edits/content-edits";
import { getNextElementId, getNextLayerId } from "@/engine/drawing/layer-tree";
import { appendModifier } from "@/engine/drawing/modifiers";
import type { ImportedImage } from "@/engine/formats/import/importer";
import {
  composeMatrices,
  createScaling,
  createTranslation,
  type Matrix,
} from "@/engine/geometry/matrix";
import type { Size } from "@/engine/geometry/point";
import type { Editor } from "@/engine/tools/editor";
import { importFiles, type SourceFile } from "@/features/import";
import { commitLayerEdit } from "@/features/layers";
import { transformLayer } from "@/features/selection";
import type { EditorScope } from "@/store/editor-store";

/** Centers the image on whole pixels, and shrinks it only if it is larger than the canvas. */
function computeFitMatrix(image: Size, canvas: Size): Matrix {
  const scale = Math.min(1, canvas.width / image.width, canvas.height / image.height);
  return composeMatrices(
    createScaling(scale),
    createTranslation(
      Math.round((canvas.width - image.width * scale) / 2),
      Math.round((canvas.height - image.height * scale) / 2),
    ),
  );
}

function addImageLayer(editor: Editor, image: ImportedImage): PaintLayer {
  const drawing = editor.getDrawing();
  const modifier = { kind: "transform", matrix: computeFitMatrix(image.drawing, drawing) } as const;
  const firstId = getNextElementId(drawing);
  const elements = image.drawing.layers
    .flatMap((layer) => (isElementLayer(layer) ? listElements(layer.elements) : []))
    .map((element, index) => appendModifier({ ...element, id: firstId + index }, modifier));
  const layer = createPaintLayer({
    id: getNextLayerId(drawing),
    name: image.name,
    elements: createElementList(elements),
  });
  const edit = insertLayerAbove(drawing, editor.getActiveLayerId(), layer);
  commitLayerEdit(editor, { ...edit, title: "Insert image" });
  return layer;
}

/** Adds each image as a layer above the active one, and starts transforming the last. */
export async function insertImages(
  scope: EditorScope,
  files: readonly SourceFile[],
): Promise<void> {
  const { services, editor } = scope;
  const layers = await importFiles(services, files, {
    accepts: (content) => content.kind === "image",
    saveContent: async (image: ImportedImage) => addImageLayer(editor, image),
    acceptedFilesText: "a PNG, JPEG, WebP, GIF or HEIC image",
    destinationText: "drawing",
    colorProfile: editor.getDrawing().colorProfile,
  });
  const lastLayer = layers.at(-1);
  if (lastLayer) transformLayer(scope, lastLayer);
}
