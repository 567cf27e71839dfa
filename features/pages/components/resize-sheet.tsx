import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import {
  canvasFormSchema,
  CanvasSizeFields,
  createCanvasForm,
} from "@/components/canvas-size-fields";
import { IconButton } from "@/components/icon-button";
import { SwitchRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PanelSheet } from "@/components/panel-sheet";
import { getPageLayout } from "@/engine/drawing/pages";
import { commitResize } from "@/features/pages/services/page-commands";
import { type PanelProps, useDocument, useEditorScope } from "@/store/editor-store";

const ANCHORS = ["Top", "Middle", "Bottom"].flatMap((rowName, row) =>
  ["left", "center", "right"].map((columnName, column) => ({
    label: `${rowName} ${columnName}`,
    x: column / 2,
    y: row / 2,
  })),
);
const CENTER_ANCHOR = ANCHORS[4];

export function ResizeSheet({ onClose }: PanelProps): ReactElement {
  const scope = useEditorScope();
  const drawing = useDocument((state) => state.drawing);
  const { pageSize, pageCount } = getPageLayout(drawing);
  const [form, setForm] = useState(createCanvasForm({ ...pageSize, dpi: drawing.dpi }));
  const [anchor, setAnchor] = useState(CENTER_ANCHOR);
  const [scalesArt, setScalesArt] = useState(false);
  const size = canvasFormSchema.safeParse(form).data;

  function resizeAndClose(): void {
    if (size && commitResize(scope, { ...size, anchor, scalesArt })) onClose();
  }

  return (
    <PanelSheet
      title={pageCount > 1 ? "Resize Pages" : "Resize Canvas"}
      hasScrim
      onClose={onClose}
      footer={<Button label="Resize" isDisabled={!size} onPress={resizeAndClose} />}
    >
      <CanvasSizeFields form={form} onChange={setForm} />
      <View style={styles.anchorRow}>
        <View style={styles.texts}>
          <AppText variant="itemName">Anchor</AppText>
          <AppText variant="detailLabel" color="labelMuted">
            Your art stays at this point. Whatever falls outside the new size is kept.
          </AppText>
        </View>
        <View style={styles.anchorGrid}>
          {ANCHORS.map((choice) => (
            <IconButton
              key={choice.label}
              icon="ellipse"
              iconSize={8}
              radius={10}
              accessibilityLabel={choice.label}
              isSelected={choice === anchor}
              onPress={() => setAnchor(choice)}
            />
          ))}
        </View>
      </View>
      <ListSection variant="outlined">
        <SwitchRow
          label="Scale the art too"
          icon="resize"
          value={scalesArt}
          onChange={setScalesArt}
        />
      </ListSection>
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  anchorRow: { flexDirection: "row", alignItems: "center", gap: 24, marginVertical: 16 },
  texts: { flex: 1, gap: 2 },
  anchorGrid: { width: 128, flexDirection: "row", flexWrap: "wrap", gap: 4 },
});
