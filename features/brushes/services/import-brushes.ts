import type { Brush } from "@/engine/brush/brush";
import type { ImportedBrushes } from "@/engine/formats/import/importer";
import { getBrushLibraryStore } from "@/features/brushes/store/brush-library-store";
import { BRUSH_FAILURE_TITLE, importFiles, pickImportFiles } from "@/features/import";
import type { Services } from "@/services/services";

/** Adds the brushes in a category named after their file. If one write fails, none is kept. */
export async function saveImportedBrushes(
  services: Services,
  content: ImportedBrushes,
): Promise<Brush[]> {
  const { saveBrush, deleteBrush } = getBrushLibraryStore(services).getState();
  const savedBrushes: Brush[] = [];
  try {
    for (const settings of content.brushes) {
      const brush = { ...settings, id: services.ids.createUuid(), category: content.name };
      await saveBrush(brush);
      savedBrushes.push(brush);
    }
    return savedBrushes;
  } catch (error) {
    for (const { id } of savedBrushes) await deleteBrush(id);
    throw error;
  }
}

/** Resolves with the brushes that were added from the files that the user picks. */
export async function importPickedBrushes(services: Services): Promise<Brush[]> {
  const brushesByFile = await importFiles(services, await pickImportFiles(services), {
    accepts: (content) => content.kind === "brushes",
    saveContent: (content: ImportedBrushes) => saveImportedBrushes(services, content),
    acceptedFilesText: "a Procreate or Photoshop brush file",
    destinationText: "brushes",
    failureTitle: BRUSH_FAILURE_TITLE,
  });
  return brushesByFile.flat();
}
