import { createStore, type StoreApi } from "zustand";

import type { LayerId } from "@/engine/drawing/layer";
import { memoizeByIdentity } from "@/engine/memoize";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

interface LayersPanelState {
  readonly collapsedIds: readonly LayerId[];
  toggleGroup(groupId: LayerId): void;
}

const getLayersPanelStore = memoizeByIdentity((_scope: EditorScope) =>
  createStore<LayersPanelState>((setState) => ({
    collapsedIds: [],
    toggleGroup: (groupId) =>
      setState(({ collapsedIds }) => ({
        collapsedIds: collapsedIds.includes(groupId)
          ? collapsedIds.filter((id) => id !== groupId)
          : [...collapsedIds, groupId],
      })),
  })),
);

export function useLayersPanelStore(): StoreApi<LayersPanelState> {
  return getLayersPanelStore(useEditorScope());
}
