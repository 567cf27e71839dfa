import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { navigateBack } from "@/components/navigate-back";
import { useFloatingMargins } from "@/components/use-floating-margins";
import { FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { useIsSlowLoad } from "@/features/gallery/hooks/use-is-slow-load";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import { useThumbnailUri } from "@/features/gallery/hooks/use-thumbnail-uri";
import type { DrawingReference } from "@/services/library/library-entry";

interface DrawingPreviewProps {
  readonly reference: DrawingReference;
  readonly isOpening: boolean;
}

/** Shows the thumbnail where the canvas will appear. It stays beneath the editor, whose first frame is empty. */
export function DrawingPreview({ reference, isOpening }: DrawingPreviewProps): ReactElement {
  const theme = useTheme();
  const { top, left, right } = useFloatingMargins();
  const { catalogs } = useLibrary();
  const [entry] = useState(() => catalogs[reference.location].findEntry(reference.path));
  const uri = useThumbnailUri(entry);
  const isSlowLoad = useIsSlowLoad(isOpening);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.workspaceBackground }]}>
      {uri !== null && (
        <Image
          testID="drawing-preview"
          aria-hidden
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isSlowLoad && (
        <View style={[styles.header, { top, left, right }]}>
          <IconButton
            icon="chevron-back"
            accessibilityLabel="Back"
            variant="floating"
            onPress={navigateBack}
          />
          <View
            style={[
              styles.badge,
              { backgroundColor: theme.surfaceBackground, boxShadow: theme.overlayShadow },
            ]}
          >
            <ActivityIndicator aria-label="Opening" color={theme.labelMuted} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", flexDirection: "row", justifyContent: "space-between" },
  badge: { width: FLOATING_HEADER_HEIGHT, justifyContent: "center", borderRadius: 12 },
});
