import { router } from "expo-router";

import { DrawingFileError } from "@/engine/file/drawing-file-error";
import { formatCount } from "@/engine/format-count";
import { ImportError } from "@/engine/formats/import/import-error";
import type { ImportedContent } from "@/engine/formats/import/importer";
import { listObjCompanions } from "@/engine/formats/model/model-files";
import { saveImportedBrushes } from "@/features/brushes";
import { addPalette } from "@/features/color";
import { importFiles, type SourceFile } from "@/features/import";
import type { DrawingEntry } from "@/services/library/library-entry";
import type { Services } from "@/services/services";
import { getNoticeStore, type Notice } from "@/store/notice-store";

import { addDrawingToGallery } from "./add-drawing";
import { getDrawingHref } from "./gallery-routes";
import { receiveDrawingFile } from "./incoming-file";

function rethrowAsImportError(error: unknown): never {
  if (!(error instanceof DrawingFileError)) throw error;
  const reason = error.reason === "newerVersion" ? "newerVersion" : "damaged";
  throw new ImportError(reason, error.message, { cause: error });
}

/** Content that the gallery does not show resolves with a notice that says where it went. */
async function saveContent(
  services: Services,
  content: ImportedContent,
): Promise<DrawingEntry | Notice | null> {
  switch (content.kind) {
    case "drawing":
    case "image":
      return addDrawingToGallery(services, content.name, content.drawing);
    case "drawingFile":
      return receiveDrawingFile(services, content).catch(rethrowAsImportError);
    case "brushes": {
      const { length } = await saveImportedBrushes(services, content);
      return {
        title: `Added ${formatCount(length, "brush", "brushes")}`,
        message: `Look in Brushes, under “${content.name}”.`,
      };
    }
    case "palette":
      addPalette(services, content);
      return { title: `Added “${content.name}”`, message: "Look in Color, under Palettes." };
  }
}

/** Imports files of any kind. A drawing that is imported alone opens. */
export async function importToGallery(
  services: Services,
  files: readonly SourceFile[],
): Promise<void> {
  const results = await importFiles(services, files, {
    accepts: (content): content is ImportedContent => true,
    saveContent: (content) => saveContent(services, content),
    acceptedFilesText: "a kind of file that Filbert can open",
    destinationText: "gallery",
  });
  const expectedCount = files.length - listObjCompanions(files).length;
  // After a failure, its notice must stay visible.
  if (results.length === 0 || results.length < expectedCount) return;
  const { showNotice } = getNoticeStore(services).getState();
  const [result] = results;
  if (results.length > 1) showNotice({ title: `Imported ${formatCount(results.length, "file")}` });
  else if ("title" in result) showNotice(result);
  else router.navigate(getDrawingHref(result));
}
