import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { TitleBar } from "@/components/title-bar";
import { useBackButton } from "@/components/use-back-button";
import type { Selection } from "@/features/gallery/hooks/use-selection";

interface SelectionHeaderProps {
  readonly selection: Selection;
}

export function SelectionHeader({ selection }: SelectionHeaderProps): ReactElement {
  useBackButton(selection.stopSelecting);

  return (
    <TitleBar
      title={`${selection.entries.length} selected`}
      leading={
        <Button
          label={selection.isEverythingSelected ? "Deselect" : "Select All"}
          variant="secondary"
          size="small"
          onPress={selection.toggleAll}
        />
      }
      trailing={<Button label="Done" size="small" onPress={selection.stopSelecting} />}
    />
  );
}
