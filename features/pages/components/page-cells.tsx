import { Image } from "expo-image";
import { useCallback, type ReactElement } from "react";
import { ActivityIndicator, PixelRatio, StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { useJobResult } from "@/components/use-job-result";
import { LIGHT_THEME } from "@/constants/theme";
import { useTheme } from "@/context/theme-context";
import type { Drawing, PageLayout } from "@/engine/drawing/drawing";
import { getPageFrames } from "@/engine/drawing/pages";
import type { Job } from "@/engine/jobs/job";
import { encodePngDataUri } from "@/engine/render/pixel-image";
import type { RenderContext } from "@/engine/render/render-context";
import { renderRegion } from "@/engine/render/render-region";
import { addPage, showPage } from "@/features/pages/services/page-commands";
import { useSelectedPageIndex } from "@/features/pages/store/selected-page-store";
import { useDocument, useEditorScope } from "@/store/editor-store";

const LABEL_HEIGHT = 20;
const LABEL_GAP = 8;
/** The height of a cell below its picture. */
export const PAGE_CAPTION_HEIGHT = LABEL_GAP + LABEL_HEIGHT;

function* renderPage(
  context: RenderContext,
  drawing: Drawing,
  pageIndex: number,
  scale: number,
): Job<string> {
  const options = {
    bounds: getPageFrames(drawing)[pageIndex],
    scale: scale * PixelRatio.get(),
    colorProfile: "srgb",
  } as const;
  return encodePngDataUri(context.skia, yield* renderRegion(context, drawing, options));
}

interface PageCellProps {
  readonly layout: PageLayout;
  readonly pageIndex: number;
  /** Screen points per canvas pixel. */
  readonly scale: number;
}

export function PageCell({
  layout: { pageSize, marginPx },
  pageIndex,
  scale,
}: PageCellProps): ReactElement {
  const { editor, uiStore } = useEditorScope();
  const theme = useTheme();
  const drawing = useDocument((state) => state.drawing);
  const isSelected = useSelectedPageIndex() === pageIndex;
  const uri = useJobResult(
    useCallback(
      () => renderPage(editor.renderContext, drawing, pageIndex, scale),
      [editor, drawing, pageIndex, scale],
    ),
  );
  const boxShadow = isSelected
    ? `0 0 0 2px ${theme.workspaceBackground}, 0 0 0 4px ${theme.labelStrong}`
    : theme.surfaceShadow;

  function handlePress(): void {
    showPage(editor, pageIndex);
    if (isSelected) uiStore.getState().closePanel();
  }

  return (
    <AppPressable
      aria-label={`Page ${pageIndex + 1}`}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.cell}
    >
      <View
        style={[
          styles.page,
          { width: pageSize.width * scale, height: pageSize.height * scale, boxShadow },
        ]}
      >
        <Image source={uri} alt="" cachePolicy="none" style={StyleSheet.absoluteFill} />
        {uri === null && (
          <ActivityIndicator color={LIGHT_THEME.labelMuted} style={StyleSheet.absoluteFill} />
        )}
        {marginPx > 0 && <View style={[styles.margin, { margin: marginPx * scale }]} />}
      </View>
      <View style={styles.label}>
        {isSelected && <SelectionGradient radius={10} />}
        <AppText variant="iconCaption" color={isSelected ? "labelOnSelection" : "labelStrong"}>
          Page {pageIndex + 1}
        </AppText>
      </View>
    </AppPressable>
  );
}

export function AddPageCell({ height }: { readonly height: number }): ReactElement {
  const scope = useEditorScope();
  const theme = useTheme();
  return (
    <AppPressable
      aria-label="Add Page"
      onPress={() => addPage(scope)}
      style={[styles.cell, styles.addCell, { height, borderColor: theme.controlBorder }]}
    >
      <Icon name="add-circle" size={40} />
      <AppText variant="valueLabel">Add Page</AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", gap: LABEL_GAP },
  page: { borderRadius: 3, backgroundColor: LIGHT_THEME.surfaceBackground },
  margin: {
    flex: 1,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: LIGHT_THEME.controlBorder,
  },
  label: { height: LABEL_HEIGHT, justifyContent: "center", paddingHorizontal: 8 },
  addCell: {
    minHeight: 88,
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 6,
  },
});
