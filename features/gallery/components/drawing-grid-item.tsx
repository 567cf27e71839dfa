import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/context/theme-context";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import type { Selection } from "@/features/gallery/hooks/use-selection";
import { getDrawingHref } from "@/features/gallery/services/gallery-routes";
import { ERROR_TEXTS, formatModifiedDate } from "@/features/gallery/services/gallery-text";
import type { DrawingEntry, FileProblem } from "@/services/library/library-entry";
import { useShowNotice } from "@/store/notice-store";

import { DrawingThumbnail } from "./drawing-thumbnail";
import { GridCard, PICTURE_FRAME } from "./grid-card";
import { PictureBadge } from "./picture-badge";

const PROBLEM_LABELS: Record<FileProblem, string> = {
  damaged: "Damaged",
  newerVersion: "Needs an update",
  unavailable: "Downloading…",
};

interface DrawingGridItemProps {
  readonly entry: DrawingEntry;
  readonly nowMs: number;
  readonly selection?: Selection;
  readonly onOpenMenu: (entry: DrawingEntry) => void;
}

export const DrawingGridItem = memo(function DrawingGridItem({
  entry,
  nowMs,
  selection,
  onOpenMenu,
}: DrawingGridItemProps): ReactElement {
  const theme = useTheme();
  const showNotice = useShowNotice();
  const hasLocalFile = useLibrary().catalogs[entry.location].findEntry(entry.path) !== undefined;
  const cardProps = {
    name: entry.name,
    detail: entry.summary
      ? formatModifiedDate(entry.summary.modifiedAtMs, nowMs)
      : PROBLEM_LABELS[entry.problem],
    children: (
      <View style={[PICTURE_FRAME, styles.outline, { borderColor: theme.dividerColor }]}>
        <DrawingThumbnail entry={entry} />
        {entry.summary && <PictureBadge summary={entry.summary} />}
      </View>
    ),
  };

  if (selection?.isActive) {
    return (
      <GridCard
        {...cardProps}
        isSelected={selection.isSelected(entry)}
        isDisabled={entry.problem !== null}
        onPress={() => selection.toggleEntry(entry)}
      />
    );
  }
  if (entry.problem && !hasLocalFile) {
    const { title } = ERROR_TEXTS[entry.problem];
    return <GridCard {...cardProps} onPress={() => showNotice({ title })} />;
  }
  return (
    <GridCard
      {...cardProps}
      onPress={() => router.navigate(getDrawingHref(entry))}
      onOpenMenu={() => onOpenMenu(entry)}
    />
  );
});

const styles = StyleSheet.create({
  // Separates white paper from the white card.
  outline: { borderWidth: StyleSheet.hairlineWidth },
});
