import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";

import { Button } from "./button";
import { FloatingHeader, FloatingLabel } from "./floating-bars";
import { IconButton } from "./icon-button";
import { useBackButton } from "./use-back-button";

interface ModeHeaderProps {
  readonly closeLabel?: string;
  /** Also called by Android's Back action. */
  readonly onClose: () => void;
  readonly center: ReactNode;
  readonly trailing?: ReactNode;
}

/** Replaces the editor's header during a mode. */
export function ModeHeader({
  closeLabel = "Cancel",
  onClose,
  ...headerProps
}: ModeHeaderProps): ReactElement {
  useBackButton(onClose);

  return (
    <FloatingHeader
      {...headerProps}
      leading={
        <IconButton
          variant="floating"
          icon="close"
          accessibilityLabel={closeLabel}
          onPress={onClose}
        />
      }
    />
  );
}

interface DraftModeHeaderProps {
  readonly title: string;
  readonly onCancel: () => void;
  readonly onDone: () => void;
}

/** The header of a mode whose changes can be kept or discarded. */
export function DraftModeHeader({ title, onCancel, onDone }: DraftModeHeaderProps): ReactElement {
  const theme = useTheme();
  const boxShadow = `0 0 0 2px ${theme.surfaceBackground}, ${theme.overlayShadow}`;

  return (
    <ModeHeader
      onClose={onCancel}
      center={<FloatingLabel text={title} />}
      trailing={
        <Button label="Done" size="small" onPress={onDone} style={[styles.done, { boxShadow }]} />
      }
    />
  );
}

const styles = StyleSheet.create({
  done: { minHeight: FLOATING_HEADER_HEIGHT },
});
