import { useState, type ReactElement } from "react";

import { ActionMenuSheet } from "@/components/action-menu-sheet";
import { ListRow } from "@/components/list-row";
import type { SelectOption } from "@/components/select-option";
import type { IconName } from "@/constants/icon-name";

export interface Choice<Value> extends SelectOption<Value> {
  readonly description?: string;
}

interface ChoiceRowProps<Value> {
  readonly label: string;
  readonly icon: IconName;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a sheet to change it. */
export function ChoiceRow<Value>({
  label,
  icon,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        valueText={choices.find((choice) => choice.value === value)?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionMenuSheet
          title={label}
          actions={choices.map((choice) => ({
            label: choice.label,
            description: choice.description,
            isSelected: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
