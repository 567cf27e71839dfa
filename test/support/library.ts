import { decodeDrawingFile } from "@/engine/file/decode-file";
import { createDrawingFileBytes } from "@/engine/file/create-file";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { openDrawingSession } from "@/engine/file/open-session";
import { addDrawingFile } from "@/services/library/drawing-commands";
import type { Library } from "@/services/library/library";
import type { DrawingReference, LibraryDirectory } from "@/services/library/library-entry";
import { TOP_LEVEL } from "@/services/library/library-path";
import { addStackLock, createStack } from "@/services/library/stack-commands";
import type { StorageLocation } from "@/services/library/storage-location";

import {
  createDrawingWithElements,
  createRectangleFill,
  getLayerElements,
  TEST_LABEL,
} from "./drawing-builders";

const DEVICE: LibraryDirectory = { ...TOP_LEVEL, location: "device" };
export const CLOUD: LibraryDirectory = { ...TOP_LEVEL, location: "cloud" };
export const FOLDER: LibraryDirectory = { ...TOP_LEVEL, location: "folder" };

/** Returns a drawing file that has one element. */
export function createFileBytes({ services }: Library, elementId = 1) {
  return createDrawingFileBytes(createDrawingWithElements([createRectangleFill(elementId)]), {
    id: services.ids.createUuid(),
    createdAtMs: services.clock.getTimeMs(),
    thumbnail: new Uint8Array(8),
  });
}

export function addTestDrawing(library: Library, name: string, directory = DEVICE) {
  return addDrawingFile(library, directory, name, createFileBytes(library));
}

/** Creates the locked stack "Journal" with the drawing "Secret". */
export async function addLockedStack(library: Library, location: StorageLocation = "device") {
  const stack = await createStack(library, location, "Journal");
  await addTestDrawing(library, "Secret", stack);
  return addStackLock(library, stack);
}

export function commitElement(session: DrawingSession, elementId: number) {
  session.commitOperation(
    { kind: "addElements", layerId: 1, elements: [createRectangleFill(elementId)] },
    TEST_LABEL,
  );
}

/** Edits the file as the editor does, but renders no thumbnail. */
export async function editDrawing(
  { catalogs, services }: Library,
  { location, path }: DrawingReference,
  edit: (session: DrawingSession) => unknown,
) {
  const catalog = catalogs[location];
  const session = await openDrawingSession(catalog.files.openFile(path), services.clock);
  await edit(session);
  await session.close();
  await catalog.runExclusively(() => catalog.reloadEntry(path));
}

export function appendElement(library: Library, reference: DrawingReference, elementId: number) {
  return editDrawing(library, reference, (session) => commitElement(session, elementId));
}

export function compactDrawing(library: Library, reference: DrawingReference) {
  const { scheduler } = library.services;
  return editDrawing(library, reference, (session) => scheduler.runJob(session.compactHistory()));
}

export async function readElementIds({ catalogs }: Library, { location, path }: DrawingReference) {
  const { drawing } = decodeDrawingFile(await catalogs[location].files.read(path));
  return getLayerElements(drawing).map((element) => element.id);
}

export function listPaths({ catalogs }: Library, location: StorageLocation = "device") {
  return catalogs[location]
    .listEntries()
    .map((entry) => entry.path)
    .sort();
}
