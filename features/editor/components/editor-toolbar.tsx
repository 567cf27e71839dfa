import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FloatingFooter, useIsCompactFooter } from "@/components/floating-bars";
import { IconButton } from "@/components/icon-button";
import { useControlArea } from "@/components/use-floating-margins";
import { FLOATING_CONTROL_GAP, MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { ColorPanel, ColorSwatch } from "@/features/color";
import { TOOLBAR_TOOLS } from "@/features/editor/services/editor-actions";
import { FrameStepper } from "@/features/timeline";
import { formatDisplayColor, useColorState } from "@/store/color-store";
import { useEditorUi, useHasPanel, type ToolDefinition } from "@/store/editor-store";

const BUTTON_COUNT = 6;
const MAX_ROW_WIDTH = 358;
const COMPACT_TOOLS_WIDTH =
  BUTTON_COUNT * (MIN_TOUCH_TARGET_SIZE + FLOATING_CONTROL_GAP) - FLOATING_CONTROL_GAP;

function ToolButtons({ size }: { readonly size: number }): ReactElement {
  const { tool: selectedTool, Panel, selectTool, togglePanel } = useEditorUi((state) => state);
  const hexColor = useColorState((state) => formatDisplayColor(state.currentColor));
  const buttonProps = { variant: "floating", size, iconSize: 26, radius: size / 3 } as const;

  function handleToolPress(tool: ToolDefinition): void {
    if (tool !== selectedTool) selectTool(tool);
    else if (tool.SettingsPanel) togglePanel(tool.SettingsPanel);
  }

  return (
    <View role="toolbar" style={styles.row}>
      {TOOLBAR_TOOLS.map((tool) => (
        <IconButton
          key={tool.label}
          {...buttonProps}
          icon={tool.icon}
          accessibilityLabel={tool.label}
          isSelected={tool === selectedTool}
          onPress={() => handleToolPress(tool)}
        />
      ))}
      <IconButton
        {...buttonProps}
        icon={<ColorSwatch hexColor={hexColor} size={32} />}
        accessibilityLabel="Color"
        isSelected={Panel === ColorPanel}
        onPress={() => togglePanel(ColorPanel)}
      />
    </View>
  );
}

/** The tools and the controls of the selected one: two rows, or one where both fit side by side. */
export function EditorToolbar(): ReactElement {
  const tool = useEditorUi((state) => state.tool);
  const hasPanel = useHasPanel();
  const availableWidth = useControlArea(hasPanel).width;
  const isCompact = useIsCompactFooter();
  const isSingleRow = isCompact || availableWidth >= 2 * MAX_ROW_WIDTH + FLOATING_CONTROL_GAP;
  const toolsWidth = isCompact ? COMPACT_TOOLS_WIDTH : Math.min(MAX_ROW_WIDTH, availableWidth);
  const controlsWidth = isSingleRow
    ? Math.min(MAX_ROW_WIDTH, availableWidth - toolsWidth - FLOATING_CONTROL_GAP)
    : toolsWidth;

  return (
    <FloatingFooter style={isSingleRow && styles.singleRow}>
      <View style={[styles.row, { width: controlsWidth }]}>
        <FrameStepper />
        {tool.Controls && <tool.Controls />}
      </View>
      <ToolButtons
        size={(toolsWidth + FLOATING_CONTROL_GAP) / BUTTON_COUNT - FLOATING_CONTROL_GAP}
      />
    </FloatingFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: FLOATING_CONTROL_GAP, pointerEvents: "box-none" },
  singleRow: { flexDirection: "row", alignItems: "stretch", justifyContent: "center" },
});
