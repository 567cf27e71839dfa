import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { subscribeToTriggers } from "@/features/controls/services/triggers";
import { getBindingsStore, type TriggerMapName } from "@/features/controls/store/bindings-store";
import { type EditorScope, useEditorScope } from "@/store/editor-store";

function runBoundActions(scope: EditorScope, mapName: TriggerMapName): () => void {
  return subscribeToTriggers(scope.services.hardwareInput, mapName, (trigger) => {
    const triggerMap = getBindingsStore(scope.services).getState()[mapName];
    scope.actions.find(({ id }) => triggerMap[id] === trigger)?.run(scope);
  });
}

/** Runs the actions bound to keys and controller buttons while the editor is the visible screen. */
export function useShortcuts(): void {
  const scope = useEditorScope();
  useFocusEffect(useCallback(() => runBoundActions(scope, "shortcuts"), [scope]));
  useFocusEffect(useCallback(() => runBoundActions(scope, "controllerMap"), [scope]));
}
