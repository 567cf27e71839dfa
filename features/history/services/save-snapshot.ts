import { createContentBlob } from "@/engine/content-blob";
import { renderThumbnail } from "@/engine/render/render-thumbnail";
import type { Editor } from "@/engine/tools/editor";

const THUMBNAIL_SIDE_PX = 384;

/** Saves the snapshot at once, so that it protects its step, and adds the thumbnail when it is ready. */
export async function saveSnapshot(
  { session, scheduler, renderContext }: Editor,
  name: string,
): Promise<void> {
  const { drawing, historyCursor } = session.getState();
  session.setSnapshot({ historyCursor, name, thumbnail: null });
  const pngBytes = await scheduler.runJob(
    renderThumbnail(renderContext, drawing, THUMBNAIL_SIDE_PX),
  );
  const snapshot = session
    .getState()
    .snapshots.find((candidate) => candidate.historyCursor === historyCursor);
  if (snapshot) session.setSnapshot({ ...snapshot, thumbnail: createContentBlob(pngBytes) });
}
