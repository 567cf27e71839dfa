import type { DrawingSession } from "@/engine/file/drawing-session";
import { openDrawingSession } from "@/engine/file/open-session";

import type { SharedSession } from "./catalog";
import { encodeNewDrawing } from "./drawing-commands";
import { appendNameSuffix } from "./file-name";
import {
  classifyProblem,
  isReadable,
  type DrawingEntry,
  type DrawingReference,
} from "./library-entry";
import { getAccessibleEntry, type Library } from "./library";
import { LibraryError } from "./library-error";

const CLOSE_RETRY_DELAY_MS = 10_000;

export interface OpenDrawing {
  readonly name: string;
  readonly session: DrawingSession;
  /**
   * Call once. Resolves with false if changes remain unsaved. The library then keeps the session
   * and retries, and opening the drawing again returns that session.
   */
  close(): Promise<boolean>;
}

/** Rejects with a `LibraryError`. */
export function openDrawing(library: Library, reference: DrawingReference): Promise<OpenDrawing> {
  const catalog = library.catalogs[reference.location];

  return catalog.runExclusively(async () => {
    const entry = getAccessibleEntry(library, reference);
    if (entry.isDeleted) throw new LibraryError("missing", entry.path);
    const shared = catalog.openSessions.get(entry.path) ?? {
      session: await startSession(library, entry),
      referenceCount: 0,
    };
    shared.referenceCount++;
    catalog.openSessions.set(entry.path, shared);
    return {
      name: entry.name,
      session: shared.session,
      close: () => releaseSession(library, entry, shared),
    };
  });
}

async function startSession(library: Library, entry: DrawingEntry): Promise<DrawingSession> {
  const { clock, diagnostics, scheduler } = library.services;
  const { files } = library.catalogs[entry.location];
  if (!(await files.getInfo(entry.path))) throw new LibraryError("missing", entry.path);
  const startTimeMs = clock.getTimeMs();
  try {
    const session = await openDrawingSession(files.openFile(entry.path), {
      getTimeMs: clock.getTimeMs,
      scheduler,
    });
    const durationMs = clock.getTimeMs() - startTimeMs;
    const { stepCount } = session.getState();
    diagnostics.recordEvent({ code: "drawingOpened", stepCount, durationMs });
    return session;
  } catch (error) {
    const problem = classifyProblem(error);
    if (problem === "damaged") diagnostics.recordEvent({ code: "drawingDamaged" });
    throw new LibraryError(problem, entry.path, { cause: error });
  }
}

function releaseSession(
  library: Library,
  entry: DrawingEntry,
  shared: SharedSession,
): Promise<boolean> {
  const catalog = library.catalogs[entry.location];
  const { session } = shared;

  return catalog.runExclusively(async () => {
    const isSaved = await session.flush();
    if (!isSaved && !(await trySaveCopy(library, entry, session))) {
      library.services.diagnostics.recordEvent({ code: "saveFailed" });
      setTimeout(() => void releaseSession(library, entry, shared), CLOSE_RETRY_DELAY_MS);
      return false;
    }
    shared.referenceCount--;
    if (shared.referenceCount > 0) return true;
    await session.close();
    catalog.openSessions.delete(entry.path);
    if (isSaved && (await catalog.files.getInfo(entry.path))) {
      refreshThumbnail(library, await catalog.reloadEntry(entry.path), session);
    }
    return true;
  });
}

/** Preserves unsaved work whose file was moved, deleted or changed in a file browser. */
async function trySaveCopy(
  library: Library,
  entry: DrawingEntry,
  session: DrawingSession,
): Promise<boolean> {
  try {
    const bytes = await encodeNewDrawing(library, session.getState().drawing);
    const name = appendNameSuffix(entry.name, "(recovered)");
    await library.catalogs[entry.location].addDrawing({ ...entry, name }, bytes);
    return true;
  } catch {
    return false;
  }
}

function refreshThumbnail(library: Library, entry: DrawingEntry, session: DrawingSession): void {
  if (!isReadable(entry) || !entry.summary.isThumbnailStale) return;
  // After a failure the thumbnail stays stale, and the gallery renders it when it is displayed.
  library.thumbnails.embedThumbnail(entry, session).catch(() => undefined);
}
