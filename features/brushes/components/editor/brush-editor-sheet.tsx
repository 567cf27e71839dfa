import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { IconButton } from "@/components/icon-button";
import { PanelScrollView } from "@/components/panel-scroll-view";
import { PanelSheet } from "@/components/panel-sheet";
import { type BrushDraftOptions, useBrushDraft } from "@/features/brushes/hooks/use-brush-draft";

import { BrushDialog, type BrushDialogKind } from "./brush-dialog";
import { GrainSettings } from "./grain-settings";
import { StrokeSettings } from "./stroke-settings";
import { TestPad } from "./test-pad";
import { TipSettings } from "./tip-settings";
import { WetnessSettings } from "./wetness-settings";

const FOOTER_BUTTON_SIZE = 50;
const TABS = [
  { label: "Stroke", Settings: StrokeSettings },
  { label: "Tip", Settings: TipSettings },
  { label: "Grain", Settings: GrainSettings },
  { label: "Wetness", Settings: WetnessSettings },
];

export function BrushEditorSheet(props: BrushDraftOptions): ReactElement {
  const { brush, onClose } = props;
  const brushDraft = useBrushDraft(props);
  const { draft, isNew, setDraft, saveDraft } = brushDraft;
  const [activeTab, setActiveTab] = useState(TABS[0]);
  const [dialogKind, setDialogKind] = useState<BrushDialogKind | null>(null);

  const footer = (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label="Save as New Brush"
        onPress={() => setDialogKind("saveAs")}
        style={styles.stretched}
      />
      {!isNew && (
        <IconButton
          icon="ellipsis-horizontal"
          size={FOOTER_BUTTON_SIZE}
          accessibilityLabel="More brush actions"
          onPress={() => setDialogKind("menu")}
        />
      )}
    </View>
  );

  return (
    <PanelSheet
      hasScrim
      title="Brush Editor"
      subtitle={draft.name}
      size="full"
      canDragToClose={draft === brush}
      onClose={draft === brush ? onClose : () => setDialogKind("discard")}
      headerAction={{
        icon: "checkmark",
        accessibilityLabel: "Save Brush",
        onPress: isNew ? () => setDialogKind("saveAs") : () => void saveDraft(),
      }}
      footer={footer}
    >
      <TestPad brush={draft} />
      <View role="radiogroup" aria-label="Brush settings" style={[styles.row, styles.tabs]}>
        {TABS.map((tab) => (
          <Chip
            key={tab.label}
            label={tab.label}
            isSelected={tab === activeTab}
            onPress={() => setActiveTab(tab)}
            style={styles.tab}
          />
        ))}
      </View>
      <PanelScrollView key={activeTab.label}>
        <activeTab.Settings brush={draft} onChange={setDraft} />
      </PanelScrollView>
      {dialogKind && (
        <BrushDialog
          kind={dialogKind}
          brushDraft={brushDraft}
          onNavigate={setDialogKind}
          onDiscard={onClose}
        />
      )}
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  stretched: { flex: 1 },
  tabs: { paddingTop: 12, paddingBottom: 4 },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});
