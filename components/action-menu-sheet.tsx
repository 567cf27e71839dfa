import { Portal } from "@gorhom/portal";
import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "./list-row";
import { ListSection } from "./list-section";
import { PanelSheet } from "./panel-sheet";

export interface MenuAction extends ListRowProps {
  readonly onPress: () => void;
}

interface ActionMenuSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly actions: readonly MenuAction[];
  /** Also called before the pressed action runs. */
  readonly onClose: () => void;
}

/** A modal list of actions or choices. It covers the window from anywhere in the tree. */
export function ActionMenuSheet({
  title,
  subtitle,
  actions,
  onClose,
}: ActionMenuSheetProps): ReactElement {
  return (
    <Portal>
      <PanelSheet title={title} subtitle={subtitle} hasScrim onClose={onClose}>
        <ListSection variant="outlined">
          {actions.map((action, index) => (
            <ListRow
              key={index}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </ListSection>
      </PanelSheet>
    </Portal>
  );
}
