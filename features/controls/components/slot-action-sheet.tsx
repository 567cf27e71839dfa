import type { ReactElement } from "react";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { useServices } from "@/context/services-context";
import { getBindingsStore, useBindings } from "@/features/controls/store/bindings-store";
import type { EditorAction } from "@/store/editor-store";

interface SlotActionSheetProps {
  readonly actions: readonly EditorAction[];
  readonly slotIndex: number;
  readonly onClose: () => void;
}

/** Chooses the action of one Quick Menu slot. */
export function SlotActionSheet({
  actions,
  slotIndex,
  onClose,
}: SlotActionSheetProps): ReactElement {
  const bindingsStore = getBindingsStore(useServices());
  const quickMenu = useBindings((state) => state.quickMenu);
  const choices = [
    { id: null, label: "Empty", icon: "remove-circle-outline" } as const,
    ...actions,
  ];

  return (
    <ActionMenuSheet
      title={`Slot ${slotIndex + 1}`}
      subtitle="Quick Menu"
      onClose={onClose}
      actions={choices.map(({ id, label, icon }) => ({
        label,
        icon,
        isSelected: id === quickMenu[slotIndex],
        onPress: () =>
          bindingsStore.setState({
            quickMenu: quickMenu.map((actionId, index) => (index === slotIndex ? id : actionId)),
          }),
      }))}
    />
  );
}
