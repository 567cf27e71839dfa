import { copyFileWithId, copyFileWithoutHistory } from "@/engine/file/copy-file";
import { runSystemDialog } from "@/services/system-dialogs";

import { runWithClosedDrawing } from "./drawing-commands";
import type { Library } from "./library";
import type { DrawingEntry } from "./library-entry";
import { DRAWING_EXTENSION } from "./library-path";
import { STAGING_DIRECTORY } from "./local-store";

const DRAWING_MIME_TYPE = "application/vnd.filbert";

export interface ShareOptions {
  /** History contains everything that was ever erased or deleted in the drawing. */
  readonly includesHistory: boolean;
}

export async function shareDrawings(
  library: Library,
  entries: readonly DrawingEntry[],
  { includesHistory }: ShareOptions,
): Promise<void> {
  const { fileExchange, fileSystem, ids, scheduler } = library.services;
  const sharedPaths: string[] = [];
  for (const entry of entries) {
    const id = ids.createUuid();
    const bytes = await runWithClosedDrawing(library, entry, ({ files }) => files.read(entry.path));
    const sharedBytes = includesHistory
      ? copyFileWithId(bytes, id)
      : await scheduler.runJob(copyFileWithoutHistory(bytes, id));
    const sharedPath = `${STAGING_DIRECTORY}/${id}/${entry.name}${DRAWING_EXTENSION}`;
    await fileSystem.writeFile(sharedPath, sharedBytes);
    sharedPaths.push(sharedPath);
  }
  await runSystemDialog(library.services, () =>
    fileExchange.shareFiles(sharedPaths, DRAWING_MIME_TYPE),
  );
}
