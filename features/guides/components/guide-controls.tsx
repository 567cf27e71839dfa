import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/chip";
import { FloatingFooter } from "@/components/floating-bars";
import { IconButton } from "@/components/icon-button";
import { DraftModeHeader } from "@/components/mode-header";
import { FLOATING_CONTROL_GAP } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import {
  getGuideDraftStore,
  getVisibleGuides,
  updateDraft,
  useVisibleGuides,
} from "@/features/guides/store/guide-draft-store";
import { useEditor, useEditorUi } from "@/store/editor-store";

import { GridSettings, PerspectiveSettings, SymmetrySettings } from "./guide-settings";

const TABS = [
  { title: "Perspective", Settings: PerspectiveSettings },
  { title: "Symmetry", Settings: SymmetrySettings },
  { title: "Grid", Settings: GridSettings },
];

export function GuideControls(): ReactElement {
  const editor = useEditor();
  const theme = useTheme();
  const exitMode = useEditorUi((state) => state.exitMode);
  const snapsStrokes = useVisibleGuides((guides) => guides.snapsStrokes);
  const [selectedTab, setSelectedTab] = useState(TABS[0]);

  useEffect(() => {
    updateDraft(editor, {});
    return () => getGuideDraftStore(editor).setState({ draft: null });
  }, [editor]);

  function saveGuides(): void {
    editor.session.updateWorkspace({ guides: getVisibleGuides(editor) });
    exitMode();
  }

  const tabRow = (
    <View style={styles.tabs}>
      {TABS.map((tab) => (
        <Chip
          key={tab.title}
          label={tab.title}
          isSelected={tab === selectedTab}
          onPress={() => setSelectedTab(tab)}
          isDense
          style={[styles.tab, { boxShadow: theme.overlayShadow }]}
        />
      ))}
      <IconButton
        variant="floating"
        icon="material:magnet"
        accessibilityLabel="Snap strokes to guides"
        size={36}
        radius={18}
        isSelected={snapsStrokes}
        onPress={() => updateDraft(editor, { snapsStrokes: !snapsStrokes })}
      />
    </View>
  );

  return (
    <>
      <DraftModeHeader
        title={snapsStrokes ? `${selectedTab.title} · Snap` : selectedTab.title}
        onCancel={exitMode}
        onDone={saveGuides}
      />
      <FloatingFooter>
        {tabRow}
        <selectedTab.Settings />
      </FloatingFooter>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    maxWidth: "100%",
    flexDirection: "row",
    gap: FLOATING_CONTROL_GAP,
    pointerEvents: "box-none",
  },
  tab: { flexShrink: 1, paddingHorizontal: 14 },
});
