import { createStore, useStore } from "zustand";

import type { Point } from "@/engine/geometry/point";
import { memoizeByIdentity } from "@/engine/memoize";
import type { ToolGesture } from "@/engine/tools/tool";
import { computeMenuCenter, findTargetedSlot } from "@/features/controls/services/radial-layout";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

import { getBindingsStore } from "./bindings-store";

interface QuickMenuState {
  /** Null while the menu is closed. */
  readonly center: Point | null;
  readonly targetedSlotIndex: number | null;
  /** The empty slot for which the user is choosing an action. */
  readonly editedSlotIndex: number | null;
}

const CLOSED_STATE: QuickMenuState = {
  center: null,
  targetedSlotIndex: null,
  editedSlotIndex: null,
};

const getQuickMenuStore = memoizeByIdentity((_scope: EditorScope) =>
  createStore(() => CLOSED_STATE),
);

export function useQuickMenu<Selection>(selector: (state: QuickMenuState) => Selection): Selection {
  return useStore(getQuickMenuStore(useEditorScope()), selector);
}

export function closeQuickMenu(scope: EditorScope): void {
  getQuickMenuStore(scope).setState(CLOSED_STATE);
}

/** Closes the menu and runs the action of the slot, or asks for one if the slot is empty. */
export function activateSlot(scope: EditorScope, slotIndex: number): void {
  const actionId = getBindingsStore(scope.services).getState().quickMenu[slotIndex];
  const action = scope.actions.find(({ id }) => id === actionId);
  getQuickMenuStore(scope).setState({
    ...CLOSED_STATE,
    editedSlotIndex: action ? null : slotIndex,
  });
  action?.run(scope);
}

/** Lifting the pointer over a slot activates it. Lifting it elsewhere leaves the menu open for a tap. */
export function openQuickMenu(scope: EditorScope, pressPoint: Point): ToolGesture {
  const store = getQuickMenuStore(scope);
  const { haptics } = scope.services;
  const center = computeMenuCenter(pressPoint, scope.editor.getViewport().screenSize);
  store.setState({ ...CLOSED_STATE, center });
  haptics.playFeedback("impact");

  return {
    addSamples(samples) {
      const targetedSlotIndex = findTargetedSlot(center, pressPoint, samples[samples.length - 1]);
      if (targetedSlotIndex === store.getState().targetedSlotIndex) return;
      store.setState({ targetedSlotIndex });
      haptics.playFeedback("selection");
    },
    finish() {
      const { targetedSlotIndex } = store.getState();
      if (targetedSlotIndex !== null) activateSlot(scope, targetedSlotIndex);
    },
    cancel: () => closeQuickMenu(scope),
  };
}
