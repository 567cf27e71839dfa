import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "./button";
import { IconButton } from "./icon-button";

interface TransportControlsProps {
  /** Shows and changes the frame rate or the speed. */
  readonly rateButton: ButtonProps;
  /** What the skip buttons move by, such as "frame". */
  readonly stepName: string;
  readonly isPlaying: boolean;
  readonly isLooping: boolean;
  readonly onTogglePlaying: () => void;
  readonly onToggleLooping: () => void;
  readonly onStep: (direction: 1 | -1) => void;
}

export function TransportControls({
  rateButton,
  stepName,
  isPlaying,
  isLooping,
  onTogglePlaying,
  onToggleLooping,
  onStep,
}: TransportControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="secondary" size="small" {...rateButton} style={styles.pill} />
      <View style={styles.center}>
        <IconButton
          variant="plain"
          icon="play-skip-back"
          accessibilityLabel={`Previous ${stepName}`}
          onPress={() => onStep(-1)}
        />
        <IconButton
          variant="primary"
          size={52}
          iconSize={24}
          icon={isPlaying ? "pause" : "play"}
          accessibilityLabel={isPlaying ? "Pause" : "Play"}
          onPress={onTogglePlaying}
        />
        <IconButton
          variant="plain"
          icon="play-skip-forward"
          accessibilityLabel={`Next ${stepName}`}
          onPress={() => onStep(1)}
        />
      </View>
      <IconButton
        size={36}
        icon="repeat"
        accessibilityLabel="Loop"
        isSelected={isLooping}
        onPress={onToggleLooping}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  center: { flexDirection: "row", alignItems: "center", gap: 10 },
  pill: { minWidth: 76 },
});
