import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PanelSheet } from "@/components/panel-sheet";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import type { TrackLayer } from "@/engine/drawing/layer";
import { usePreviewCleanup } from "@/features/layers";
import type { PageNavigation, TimelinePage } from "@/features/timeline/services/timeline-page";

export interface TrackPageProps extends PageNavigation {
  readonly trackLayer: TrackLayer;
  readonly onOpenPage: (page: TimelinePage) => void;
}

interface PageSheetProps extends PageNavigation {
  readonly title: string;
  readonly subtitle?: string;
  readonly children: ReactNode;
}

/** A sheet that opens from the timeline. Its changes apply at once. */
export function PageSheet({
  title,
  subtitle,
  onBack,
  onClose,
  children,
}: PageSheetProps): ReactElement {
  usePreviewCleanup();
  return (
    <PanelSheet
      title={title}
      subtitle={subtitle}
      spansWindow
      onBack={onBack}
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: onBack }}
    >
      <View style={styles.content}>{children}</View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH, gap: 8 },
});
