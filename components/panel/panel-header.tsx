import type { ReactElement } from "react";

import { IconButton } from "@/components/icon-button";
import { TitleBar } from "@/components/title-bar";

import type { PanelSheetProps } from "./panel-props";

export function PanelHeader({
  title,
  subtitle,
  onClose,
  onBack,
  headerAction,
  headerControls,
}: PanelSheetProps): ReactElement {
  return (
    <TitleBar
      title={title}
      subtitle={subtitle}
      leading={
        onBack ? (
          <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />
        ) : (
          <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
        )
      }
      trailing={headerAction ? <IconButton variant="primary" {...headerAction} /> : headerControls}
    />
  );
}
