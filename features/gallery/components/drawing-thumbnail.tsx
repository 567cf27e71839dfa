import { Image } from "expo-image";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import type { IconName } from "@/constants/icon-name";
import { useTheme } from "@/context/theme-context";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import { isReadable, type DrawingEntry, type FileProblem } from "@/services/library/library-entry";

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
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Keeps the previous version's image while the next loads, but never another drawing's. */
function useThumbnailUri(entry: DrawingEntry): string | null {
  const { thumbnails } = useLibrary();
  const [loaded, setLoaded] = useState<{ id: string; uri: string } | null>(null);

  useEffect(() => {
    if (!isReadable(entry)) return;
    let isCurrent = true;
    void thumbnails.getThumbnailUri(entry).then((uri) => {
      if (isCurrent && uri !== null) setLoaded({ id: entry.summary.id, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [thumbnails, entry]);

  return loaded && loaded.id === entry.summary?.id ? loaded.uri : null;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});
