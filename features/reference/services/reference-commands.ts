import { createContentBlob } from "@/engine/content-blob";
import type { ReferenceContent, ReferenceWindow } from "@/engine/drawing/workspace";
import { MAX_BITMAP_PIXEL_COUNT } from "@/engine/limits";
import { decodeImage } from "@/engine/render/elements/decoded-image";
import type { Editor } from "@/engine/tools/editor";
import { pickImportPhoto } from "@/features/import";
import type { EditorScope } from "@/store/editor-store";
import { getNoticeStore } from "@/store/notice-store";

import { MIN_WINDOW_SIZE } from "./window-frame";

/** New windows take these positions in turn, so that they do not cover each other. */
const INITIAL_POSITIONS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 0.5 },
  { x: 1, y: 0.5 },
];

function getWindows(editor: Editor): readonly ReferenceWindow[] {
  return editor.documentStore.getState().workspace.referenceWindows;
}

function listOtherWindows(editor: Editor, windowId: number): ReferenceWindow[] {
  return getWindows(editor).filter(({ id }) => id !== windowId);
}

/** Adds or replaces `referenceWindow`, in front of the others. */
export function saveWindow(editor: Editor, referenceWindow: ReferenceWindow): void {
  editor.session.updateWorkspace({
    referenceWindows: [...listOtherWindows(editor, referenceWindow.id), referenceWindow],
  });
}

export function closeWindow(editor: Editor, windowId: number): void {
  editor.session.updateWorkspace({ referenceWindows: listOtherWindows(editor, windowId) });
}

/** Each image gets its own window. A pose or the canvas reuses the window of its kind. */
export function showReference(editor: Editor, content: ReferenceContent): void {
  const windows = getWindows(editor);
  const id = Math.max(0, ...windows.map((existing) => existing.id)) + 1;
  const reusedWindow = windows.find(
    (existing) => existing.content.kind === content.kind && content.kind !== "image",
  );
  saveWindow(editor, {
    id,
    position: INITIAL_POSITIONS[windows.length % INITIAL_POSITIONS.length],
    size: MIN_WINDOW_SIZE,
    ...reusedWindow,
    content,
  });
}

export async function pickReferenceImage({ editor, services }: EditorScope): Promise<void> {
  const photo = (await pickImportPhoto(services)).at(0);
  if (!photo) return;
  const bytes = await photo.readBytes();
  const image = decodeImage(editor.renderContext.skia, bytes);
  const size = image && { width: image.width(), height: image.height() };
  image?.dispose();
  if (size && size.width * size.height <= MAX_BITMAP_PIXEL_COUNT) {
    return showReference(editor, {
      kind: "image",
      image: createContentBlob(bytes),
      ...size,
    });
  }
  const title = size ? "This image is larger than 64 megapixels" : "This image couldn’t be read";
  getNoticeStore(services).getState().showNotice({ title, isError: true });
}
