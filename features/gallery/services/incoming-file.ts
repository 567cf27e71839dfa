import { compareDrawingFiles } from "@/engine/file/compare-files";
import { copyFileWithId } from "@/engine/file/copy-file";
import { decodeHeader } from "@/engine/file/file-header";
import { createMemoryDrawingFile } from "@/engine/file/memory-drawing-file";
import type { ImportedDrawingFile } from "@/engine/formats/import/importer";
import { restoreDrawing } from "@/services/library/drawing-commands";
import { getLibrary, listAllDrawings, type Library } from "@/services/library/library";
import type { DrawingEntry } from "@/services/library/library-entry";
import type { Services } from "@/services/services";

import { addDrawingToGallery } from "./add-drawing";

/**
 * Resolves with the library's drawing that the file is, or else with a new copy of it. Resolves
 * with null at the free version's limit.
 */
export async function receiveDrawingFile(
  services: Services,
  { name, bytes }: ImportedDrawingFile,
): Promise<DrawingEntry | null> {
  const library = getLibrary(services);
  const existingEntry = await findExistingDrawing(library, name, bytes);
  if (existingEntry) return existingEntry;

  const entry = await addDrawingToGallery(
    services,
    name,
    copyFileWithId(bytes, services.ids.createUuid()),
  );
  return entry?.isDeleted ? restoreDrawing(library, entry) : entry;
}

async function findExistingDrawing(
  library: Library,
  name: string,
  bytes: Uint8Array,
): Promise<DrawingEntry | null> {
  const { id } = decodeHeader(bytes);
  const entries = (await listAllDrawings(library)).filter(
    (entry) => entry.summary?.id === id && !entry.isDeleted,
  );
  const entry = entries.find((candidate) => candidate.name === name) ?? entries.at(0);
  if (!entry) return null;

  const libraryFile = library.catalogs[entry.location].files.openFile(entry.path);
  const relation = await compareDrawingFiles(libraryFile, createMemoryDrawingFile(bytes));
  return relation === "same" || relation === "ahead" ? entry : null;
}
