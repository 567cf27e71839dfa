import type { ReactElement } from "react";
import { useStore } from "zustand";

import { CanvasHint } from "@/components/canvas-hint";
import { getFillProgressStore } from "@/features/fill/store/fill-store";
import { useEditorScope } from "@/store/editor-store";

export function FillProgress(): ReactElement | null {
  const isFilling = useStore(
    getFillProgressStore(useEditorScope()),
    (state) => state.pendingFillCount > 0,
  );
  return isFilling ? <CanvasHint text="Filling…" /> : null;
}
