import { useEffect } from "react";

import { useEditor } from "@/store/editor-store";

/** Discards an uncommitted preview when the calling component unmounts. */
export function usePreviewCleanup(): void {
  const editor = useEditor();
  useEffect(() => () => editor.setPreviewDrawing(null), [editor]);
}
