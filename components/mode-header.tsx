import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/context/theme-context";

import { Button } from "./button";
import { FLOATING_HEADER_HEIGHT, FloatingHeader, FloatingLabel } from "./floating-bars";
import { IconButton } from "./icon-button";
import { useBackButton } from "./use-back-button";

interface ModeHeaderProps {
  readonly title: string;
  /** Also called by Android's Back action. */
  readonly onCancel: () => void;
  readonly onDone: () => void;
}

/** The header of an editor mode whose changes can be kept or discarded. */
export function ModeHeader({ title, onCancel, onDone }: ModeHeaderProps): ReactElement {
  const theme = useTheme();
  const boxShadow = `0 0 0 2px ${theme.surfaceBackground}, ${theme.overlayShadow}`;
  useBackButton(onCancel);

  return (
    <FloatingHeader
      leading={
        <IconButton
          variant="floating"
          icon="close"
          accessibilityLabel="Cancel"
          onPress={onCancel}
        />
      }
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
