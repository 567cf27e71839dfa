import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionRow } from "@/components/action-row";
import { AppText } from "@/components/app-text";
import { FloatingFooter } from "@/components/floating-bars";
import { ModePanel } from "@/components/mode-panel";
import { useIconAction } from "@/features/selection/hooks/use-icon-action";
import { useClipboard, useSelectionState } from "@/features/selection/store/selection-store";
import { useEditorUi } from "@/store/editor-store";

import { LassoModeControl } from "./lasso-mode-control";
import { LayerScopeControl } from "./layer-scope-control";
import { MoreActionsPanel } from "./more-actions-panel";
import { RestyleRow } from "./restyle-row";
import { SelectionHeader } from "./selection-header";

function EmptySelectionControls(): ReactElement {
  const getIconAction = useIconAction();
  const canPaste = useClipboard((state) => state.content !== null);
  const method = useSelectionState((state) => state.method);

  return (
    <ModePanel>
      <LayerScopeControl />
      <View style={styles.hintRow}>
        <AppText variant="controlLabel" color="labelMuted" style={styles.hint}>
          {method === "lasso"
            ? "Draw around strokes to select them."
            : "Tap or swipe strokes to select them."}
        </AppText>
        <View style={styles.hintActions}>
          <ActionRow
            actions={[
              getIconAction("selectAll"),
              { ...getIconAction("paste"), isDisabled: !canPaste },
            ]}
          />
        </View>
      </View>
    </ModePanel>
  );
}

function EditingControls(): ReactElement {
  const getIconAction = useIconAction();
  const togglePanel = useEditorUi((state) => state.togglePanel);

  return (
    <ModePanel>
      <RestyleRow />
      <ActionRow
        actions={[
          getIconAction("transform"),
          getIconAction("duplicate"),
          getIconAction("deselect"),
          { ...getIconAction("delete"), isDestructive: true },
          {
            label: "More",
            icon: "ellipsis-horizontal",
            onPress: () => togglePanel(MoreActionsPanel),
          },
        ]}
      />
    </ModePanel>
  );
}

export function SelectionControls(): ReactElement {
  const hasSelection = useSelectionState((state) => state.selection.length > 0);
  return (
    <>
      <SelectionHeader />
      <FloatingFooter>
        {hasSelection && <LassoModeControl />}
        {hasSelection ? <EditingControls /> : <EmptySelectionControls />}
      </FloatingFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: { flexDirection: "row", alignItems: "center" },
  hint: { flex: 3, paddingHorizontal: 12 },
  hintActions: { flex: 2.4 },
});
