import { z } from "zod";

import { getFileName } from "@/services/file-system";
import type { Services } from "@/services/services";
import { definePersistedStore } from "@/store/define-store";

const pendingCopySchema = z.object({ directoryUri: z.string(), fileNames: z.array(z.string()) });

/** Names the files that are being copied, so that the launch after a force-quit can delete them. */
const { getStore: getJournal } = definePersistedStore(
  "exportJournal",
  z.object({ pendingCopy: pendingCopySchema.nullable().catch(null) }),
);

/** Gives all of `fileNames` the lowest common suffix with which none is in `existingNames`. */
function createUniqueNames(
  fileNames: readonly string[],
  existingNames: readonly string[],
): readonly string[] {
  const normalizeName = (name: string): string => name.normalize().toLowerCase();
  const usedNames = new Set(existingNames.map(normalizeName));
  let uniqueNames = fileNames;
  for (let suffix = 2; uniqueNames.some((name) => usedNames.has(normalizeName(name))); suffix++) {
    uniqueNames = fileNames.map((name) => name.replace(/(\.[^.]*)?$/, ` (${suffix})$1`));
  }
  return uniqueNames;
}

/** Deletes the files of a copy that did not finish, if the directory is still accessible. */
export async function deleteInterruptedCopy(services: Services): Promise<void> {
  const journal = getJournal(services);
  const { pendingCopy } = journal.getState();
  if (!pendingCopy) return;
  await Promise.allSettled([
    services.externalDirectories.deleteFiles(pendingCopy.directoryUri, pendingCopy.fileNames),
  ]);
  journal.setState({ pendingCopy: null });
}

/** Copies either all of the staged `paths` or none, and overwrites nothing. */
export async function saveToDirectory(
  services: Services,
  paths: readonly string[],
  directoryUri: string,
): Promise<void> {
  const { externalDirectories, fileSystem } = services;
  const existingNames = await externalDirectories.listFileNames(directoryUri);
  const fileNames = createUniqueNames(paths.map(getFileName), existingNames);
  getJournal(services).setState({ pendingCopy: { directoryUri, fileNames: [...fileNames] } });
  try {
    for (const [index, path] of paths.entries()) {
      const renamedPath = path.slice(0, -getFileName(path).length) + fileNames[index];
      if (renamedPath !== path) await fileSystem.moveFile(path, renamedPath);
      await externalDirectories.copyFile(renamedPath, directoryUri);
    }
    getJournal(services).setState({ pendingCopy: null });
  } catch (error) {
    await deleteInterruptedCopy(services);
    throw error;
  }
}
