import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import type { IconName } from "@/constants/icon-name";
import { useTheme } from "@/context/theme-context";
import { useThumbnailUri } from "@/features/gallery/hooks/use-thumbnail-uri";
import type { DrawingEntry, FileProblem } from "@/services/library/library-entry";

const FADE_DURATION_MS = 160;

const PROBLEM_ICONS: Record<FileProblem, IconName> = {
  damaged: "warning-outline",
  newerVersion: "arrow-up-circle-outline",
  unavailable: "cloud-download-outline",
};

interface DrawingThumbnailProps {
  readonly entry: DrawingEntry;
}

/** Fills its parent. */
export function DrawingThumbnail({ entry }: DrawingThumbnailProps): ReactElement {
  const theme = useTheme();
  const uri = useThumbnailUri(entry);
  const [initialUri] = useState(uri);
  const backgroundColor = uri ? theme.previewBackground : theme.controlBackground;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor }]}>
      {entry.problem && <Icon name={PROBLEM_ICONS[entry.problem]} size={36} color="labelMuted" />}
      {uri !== null && (
        <Image
          testID="drawing-thumbnail"
          source={{ uri }}
          contentFit="cover"
          cachePolicy="memory"
          transition={uri === initialUri ? null : FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
