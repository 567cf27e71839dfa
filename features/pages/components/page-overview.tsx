import { Image } from "expo-image";
import { useCallback, useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { FlatList, PixelRatio, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { SelectionGradient } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { useControlArea } from "@/components/use-floating-margins";
import { useJobResult } from "@/components/use-job-result";
import { useIsWideLayout } from "@/components/use-window-layout";
import { FLOATING_HEADER_HEIGHT } from "@/constants/layout";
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

const MAX_PAGE_WIDTH = 150;
const MAX_PAGE_HEIGHT = 178;
const LABEL_HEIGHT = 20;
const ROW_GAP = 8;
const PAGE_GAP = 16;
/** The height of the Pages sheet above the bottom margin. */
const SHEET_HEIGHT = 274;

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

function PageCell({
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

/** Covers the canvas with a picture of each page while the Pages sheet is open. */
export function PageOverview({ layout }: Pick<PageCellProps, "layout">): ReactElement {
  const scope = useEditorScope();
  const theme = useTheme();
  const { pageCount, pageSize } = layout;
  const { top, right, bottom, left, width } = useControlArea(true);
  const columnCount = Math.max(1, Math.floor((width + PAGE_GAP) / (MAX_PAGE_WIDTH + PAGE_GAP)));
  const padding = {
    paddingTop: top + FLOATING_HEADER_HEIGHT + PAGE_GAP,
    paddingRight: right,
    paddingBottom: bottom + SHEET_HEIGHT + PAGE_GAP,
    paddingLeft: left,
  };
  const scale = Math.min(MAX_PAGE_WIDTH / pageSize.width, MAX_PAGE_HEIGHT / pageSize.height);
  const listRef = useRef<FlatList<number>>(null);
  const rowHeight = pageSize.height * scale + LABEL_HEIGHT + 2 * ROW_GAP;
  const selectedRowBottom =
    padding.paddingTop + (Math.floor(useSelectedPageIndex() / columnCount) + 1) * rowHeight;
  const visibleHeight =
    useWindowDimensions().height - bottom - (useIsWideLayout() ? 0 : SHEET_HEIGHT);

  function revealSelectedPage(): void {
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedRowBottom - visibleHeight) });
  }
  // A tap on a page does not scroll, because a second tap in the same spot opens that page.
  const handlePageCountChange = useEffectEvent(revealSelectedPage);
  useEffect(() => handlePageCountChange(), [pageCount]);

  const addCell = (
    <AppPressable
      aria-label="Add Page"
      onPress={() => addPage(scope)}
      style={[
        styles.cell,
        styles.addCell,
        { height: pageSize.height * scale, borderColor: theme.controlBorder },
      ]}
    >
      <Icon name="add-circle" size={40} />
      <AppText variant="valueLabel">Add Page</AppText>
    </AppPressable>
  );

  return (
    <FlatList
      key={columnCount}
      ref={listRef}
      onLayout={revealSelectedPage}
      numColumns={columnCount}
      data={[...Array(pageCount + 1).keys()]}
      renderItem={({ item }) =>
        item < pageCount ? <PageCell layout={layout} pageIndex={item} scale={scale} /> : addCell
      }
      columnWrapperStyle={{
        width: columnCount * (MAX_PAGE_WIDTH + PAGE_GAP) - PAGE_GAP,
        gap: PAGE_GAP,
      }}
      contentContainerStyle={[styles.content, padding]}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.workspaceBackground }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: ROW_GAP },
  cell: { width: MAX_PAGE_WIDTH, alignItems: "center", gap: ROW_GAP },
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
