import { useEffect, useState } from "react";

import type { StyleChanges } from "@/engine/drawing/restyle";
import { useSelectionModel, useSelectionState } from "@/features/selection/store/selection-store";

import { useSelectionSheet } from "./use-selection-sheet";

interface StylePreview {
  readonly changes: StyleChanges | null;
  readonly setChanges: (changes: StyleChanges) => void;
  /** Commits `changes`, if there are any, and then calls `onCommitted`. */
  readonly commitChanges: () => Promise<void>;
}

/** Previews style changes on the selection until they are committed or the component unmounts. */
export function useStylePreview(onCommitted: () => void): StylePreview {
  const model = useSelectionModel();
  const selection = useSelectionState((state) => state.selection);
  const [changes, setChanges] = useState<StyleChanges | null>(null);

  useEffect(() => {
    if (changes) model.previewStyle(changes);
  }, [changes, model, selection]);
  useEffect(() => model.cancelPreview, [model]);
  useSelectionSheet();

  async function commitChanges(): Promise<void> {
    setChanges(null);
    if (changes) await model.commitStyle(changes);
    onCommitted();
  }

  return { changes, setChanges, commitChanges };
}
