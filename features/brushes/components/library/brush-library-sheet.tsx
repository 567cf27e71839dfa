import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/chip";
import { PanelSheet } from "@/components/panel-sheet";
import type { Brush } from "@/engine/brush/brush";
import { groupBrushes, isCustomSet } from "@/features/brushes/services/brush-groups";
import { useBrushLibrary } from "@/features/brushes/store/brush-library-store";
import { type PaintToolId, usePaintToolStore } from "@/features/brushes/store/paint-tool-store";

import { BrushRow } from "./brush-row";
import { BrushSetHeader } from "./brush-set-header";

interface BrushLibrarySheetProps {
  readonly selectedBrushId: string | null;
  readonly onSelect: (brush: Brush) => void;
  readonly onClose: () => void;
  /** The default is `onClose`. */
  readonly onConfirm?: () => void;
  /** Without it, the sheet is a plain picker. */
  readonly onEdit?: (brush: Brush) => void;
  readonly title?: string;
  readonly size?: "half" | "tall";
  /** Selects the recent brushes and the usable ones. */
  readonly toolId?: PaintToolId;
  /** The `key` of the group that shows first. The default is the first group. */
  readonly initialGroupKey?: string;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
}

export function BrushLibrarySheet({
  selectedBrushId,
  onSelect,
  onClose,
  onConfirm = onClose,
  onEdit,
  title = "Brushes",
  size = "tall",
  toolId = "brush",
  initialGroupKey,
  header,
  footer,
}: BrushLibrarySheetProps): ReactElement {
  const toolStore = usePaintToolStore();
  // Read once, so that rows do not move under the finger as they are chosen.
  const [recentBrushIds] = useState(() => toolStore.getState()[toolId].recentBrushIds);
  const [groupKey, setGroupKey] = useState(initialGroupKey);
  const allBrushes = useBrushLibrary((library) => library.brushes);
  const groups = groupBrushes(allBrushes, recentBrushIds, toolId);
  const shownGroup = groups.find((group) => group.key === groupKey) ?? groups[0];
  const { key, brushes } = shownGroup;
  const selectedIndex = brushes.findIndex(({ id }) => id === selectedBrushId);

  return (
    <PanelSheet
      title={title}
      size={size}
      onClose={onClose}
      headerAction={{ icon: "checkmark", accessibilityLabel: "Done", onPress: onConfirm }}
      footer={footer}
    >
      {header}
      <ChipRow
        accessibilityLabel="Brush category"
        options={groups.map((group) => ({ value: group.key, label: group.label }))}
        value={key}
        onChange={setGroupKey}
      />
      <View style={styles.list}>
        <FlashList
          key={key}
          data={brushes}
          keyExtractor={({ id }) => id}
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={
            onEdit && isCustomSet(shownGroup) ? <BrushSetHeader group={shownGroup} /> : null
          }
          renderItem={({ item, index }) => (
            <BrushRow
              brush={item}
              isSelected={index === selectedIndex}
              hasDivider={index > 0 && index !== selectedIndex && index !== selectedIndex + 1}
              onSelect={onSelect}
              onEdit={onEdit}
            />
          )}
        />
      </View>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 8 },
});
