import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { FLOATING_BAR_HEIGHT, FloatingBar } from "@/components/floating-bar";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { PILL_RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import { useImportSheet } from "@/features/gallery/hooks/use-import-sheet";
import { useNewDrawingSheet } from "@/features/gallery/hooks/use-new-drawing-sheet";

const NEW_BUTTON_SIZE = 52;
const NEW_BUTTON_ELEVATION = 22;

const TABS = {
  gallery: { label: "Gallery", icon: "images", href: "/" },
  deleted: { label: "Deleted", icon: "trash", href: "/deleted" },
  settings: { label: "Settings", icon: "settings", href: "/settings" },
} as const;

type TabName = keyof typeof TABS;

interface FloatingTabBarProps {
  readonly currentTab: TabName;
}

/** Each tab screen renders its own bar, so that the gallery can replace it while selecting. */
export function FloatingTabBar({ currentTab }: FloatingTabBarProps): ReactElement {
  const theme = useTheme();
  const importSheet = useImportSheet();
  const newDrawing = useNewDrawingSheet();
  const ringShadow = `0 0 0 3px ${theme.navigationGradient[0]}, ${theme.overlayShadow}`;

  function renderTab(tabName: TabName): ReactElement {
    const { label, icon, href } = TABS[tabName];
    const isCurrent = tabName === currentTab;
    const color = isCurrent ? "labelStrong" : "labelMuted";
    return (
      <AppPressable
        role="tab"
        aria-label={label}
        aria-selected={isCurrent}
        onPress={() => router.navigate(href)}
        style={styles.slot}
      >
        <Icon name={isCurrent ? icon : `${icon}-outline`} size={22} color={color} />
        <AppText variant="iconCaption" color={color} maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <FloatingBar>
      <View role="tablist" style={styles.row}>
        {renderTab("gallery")}
        <AppPressable aria-label="Import" onPress={importSheet.openSheet} style={styles.slot}>
          <Icon name="download-outline" size={22} color="labelMuted" />
          <AppText variant="iconCaption" color="labelMuted" maxFontSizeMultiplier={1}>
            Import
          </AppText>
        </AppPressable>
        <AppPressable
          aria-label="New"
          onPress={newDrawing.openSheet}
          style={[styles.slot, styles.newSlot]}
        >
          <View style={[styles.newCircle, { boxShadow: ringShadow }]}>
            <SelectionGradient radius={PILL_RADIUS} />
            <Icon name="add" size={28} color="labelOnSelection" />
          </View>
          <AppText variant="iconCaption" maxFontSizeMultiplier={1}>
            New
          </AppText>
        </AppPressable>
        {renderTab("deleted")}
        {renderTab("settings")}
      </View>
      {importSheet.sheet}
      {newDrawing.sheet}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  row: { height: FLOATING_BAR_HEIGHT, flexDirection: "row" },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: 2, paddingBottom: 9 },
  newSlot: { gap: 5, marginTop: -NEW_BUTTON_ELEVATION },
  newCircle: {
    width: NEW_BUTTON_SIZE,
    height: NEW_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_RADIUS,
  },
});
