import { useState } from "react";

import { useServices } from "@/context/services-context";
import type { Brush } from "@/engine/brush/brush";
import { findPresetBrush } from "@/engine/brush/presets";
import { createCustomBrush, useBrushLibrary } from "@/features/brushes/store/brush-library-store";
import { useShowNotice } from "@/store/notice-store";

export interface BrushDraftOptions {
  readonly brush: Brush;
  readonly onSaved: (brush: Brush, isNew: boolean) => void;
  readonly onClose: () => void;
}

/** An edited copy of a brush. A failed action shows a notice and keeps the draft. */
export interface BrushDraft {
  readonly draft: Brush;
  /** True if the brush is not in the library yet. */
  readonly isNew: boolean;
  /** The built-in brush that the draft can be reset to. */
  readonly preset: Brush | null;
  readonly setDraft: (draft: Brush) => void;
  readonly saveDraft: () => Promise<void>;
  readonly saveDraftAs: (name: string) => Promise<void>;
  readonly deleteBrush: () => Promise<void>;
}

export function useBrushDraft({ brush, onSaved, onClose }: BrushDraftOptions): BrushDraft {
  const { ids } = useServices();
  const library = useBrushLibrary((state) => state);
  const showNotice = useShowNotice();
  const [draft, setDraft] = useState(brush);
  const preset = findPresetBrush(brush.id);

  function showSaveFailure(): void {
    showNotice({
      title: "The brush couldn’t be saved",
      message: "Free up some storage and try again.",
      isError: true,
    });
  }

  return {
    draft,
    preset,
    isNew: !library.brushes.some(({ id }) => id === brush.id),
    setDraft,
    saveDraft() {
      const change = draft === preset ? library.deleteBrush(draft.id) : library.saveBrush(draft);
      return change.then(() => onSaved(draft, false), showSaveFailure);
    },
    saveDraftAs(name) {
      const newBrush = createCustomBrush(draft, ids.createUuid(), name);
      return library.saveBrush(newBrush).then(() => onSaved(newBrush, true), showSaveFailure);
    },
    deleteBrush: () =>
      library.deleteBrush(brush.id).then(onClose, () =>
        showNotice({
          title: "The brush couldn’t be deleted",
          message: "Try again.",
          isError: true,
        }),
      ),
  };
}
