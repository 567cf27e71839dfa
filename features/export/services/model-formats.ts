import { formatSize } from "@/components/format-text";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Model3D } from "@/engine/drawing/model/model";
import { composeMatrices, createScaling } from "@/engine/geometry/matrix";
import { getCanvasToScreenMatrix } from "@/engine/geometry/viewport";
import { awaitPromise } from "@/engine/jobs/job";
import { encodePng } from "@/engine/render/pixel-image";
import { getModelViewStore } from "@/features/model-painting";

import type { ExportFormat, ExportPlan, ExportRequest } from "./export-format";
import { createTransparencyOption } from "./still-options";

const VIEW_LONGER_SIDE_PX = 2560;

function requireModel({ model }: Drawing): Model3D {
  if (!model) throw new Error("drawing.model is null");
  return model;
}

function createViewPlan({ scope, drawing, settings }: ExportRequest): ExportPlan {
  const viewport = scope.editor.getViewport();
  const { width, height } = viewport.screenSize;
  const scale = VIEW_LONGER_SIDE_PX / Math.max(width, height);
  const view = {
    orbit: getModelViewStore(scope.editor).getState().orbit,
    outputSize: { width: Math.round(width * scale), height: Math.round(height * scale) },
    canvasToOutput: composeMatrices(getCanvasToScreenMatrix(viewport), createScaling(scale)),
    isTransparent: settings.isTransparent,
  };
  return {
    summary: formatSize(view.outputSize),
    options: [createTransparencyOption(settings)],
    note: "A PNG of the model as you see it now. The Image tab exports the flat texture.",
    *writeFiles(outputDirectory) {
      const { renderContext } = scope.services;
      const { renderModelPicture } = yield* awaitPromise(
        import("@/engine/render/model/model-picture"),
      );
      const image = yield* renderModelPicture(renderContext, drawing, requireModel(drawing), view);
      const sink = yield* outputDirectory.createFile(`${scope.drawingName}.png`);
      yield* sink.write(encodePng(renderContext.skia, image));
    },
  };
}

function createArchivePlan({ scope, drawing }: ExportRequest): ExportPlan {
  return {
    summary: `${formatSize(drawing)} texture`,
    options: [],
    note: "A ZIP with the model as OBJ and MTL files, and its painted texture as a PNG.",
    *writeFiles(outputDirectory) {
      const { encodeModelArchive } = yield* awaitPromise(
        import("@/engine/formats/model/export-obj"),
      );
      const bytes = yield* encodeModelArchive(
        scope.services.renderContext,
        drawing,
        requireModel(drawing),
      );
      const sink = yield* outputDirectory.createFile(`${scope.drawingName}.zip`);
      yield* sink.write(bytes);
    },
  };
}

const isAvailable = ({ model }: Drawing): boolean => model !== null;

export const MODEL_FORMATS: readonly ExportFormat[] = [
  {
    id: "modelView",
    label: "View",
    category: "3D",
    mimeType: "image/png",
    canSaveToPhotos: true,
    isAvailable,
    createPlan: createViewPlan,
  },
  {
    id: "modelArchive",
    label: "Model",
    category: "3D",
    mimeType: "application/zip",
    canSaveToPhotos: false,
    isAvailable,
    createPlan: createArchivePlan,
  },
];
