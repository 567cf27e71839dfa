import type { IconAction } from "@/components/action-row";
import {
  SELECTION_COMMANDS,
  type SelectionCommandId,
} from "@/features/selection/services/selection-actions";
import { useEditorScope } from "@/store/editor-store";

/** Returns a function that turns a selection command into a button of an `ActionRow`. */
export function useIconAction(): (commandId: SelectionCommandId) => IconAction {
  const scope = useEditorScope();
  return (commandId) => {
    const { label, icon, run } = SELECTION_COMMANDS[commandId];
    return {
      label,
      icon,
      onPress() {
        scope.uiStore.getState().closePanel();
        run(scope);
      },
    };
  };
}
