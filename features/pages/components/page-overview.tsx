import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { useControlArea } from "@/components/use-floating-margins";
import { useIsWideLayout } from "@/components/use-window-layout";
import { FLOATING_HEADER_HEIGHT } from "@/constants/layout";
import { useTheme } from "@/context/theme-context";
import type { PageLayout } from "@/engine/drawing/drawing";
import { computePageGrid, PAGE_GAP } from "@/features/pages/services/page-grid";
import { useSelectedPageIndex } from "@/features/pages/store/selected-page-store";

import { AddPageCell, PAGE_CAPTION_HEIGHT, PageCell } from "./page-cells";

const ROW_GAP = 8;
/** The height of the Pages sheet above the bottom margin. */
const SHEET_HEIGHT = 274;

interface PageOverviewProps {
  readonly layout: PageLayout;
}

/** Covers the canvas with a picture of each page while the Pages sheet is open. */
export function PageOverview({ layout }: PageOverviewProps): ReactElement {
  const theme = useTheme();
  const { pageCount, pageSize } = layout;
  const { top, right, bottom, left, width } = useControlArea(true);
  const { cellSize, columnCount } = computePageGrid(width);
  const padding = {
    paddingTop: top + FLOATING_HEADER_HEIGHT + PAGE_GAP,
    paddingRight: right,
    paddingBottom: bottom + SHEET_HEIGHT + PAGE_GAP,
    paddingLeft: left,
  };
  const scale = Math.min(cellSize.width / pageSize.width, cellSize.height / pageSize.height);
  const listRef = useRef<FlatList<number>>(null);
  const rowHeight = pageSize.height * scale + PAGE_CAPTION_HEIGHT + ROW_GAP;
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

  return (
    <FlatList
      key={columnCount}
      ref={listRef}
      onLayout={revealSelectedPage}
      numColumns={columnCount}
      data={[...Array(pageCount + 1).keys()]}
      renderItem={({ item }) => (
        <View style={{ width: cellSize.width }}>
          {item < pageCount ? (
            <PageCell layout={layout} pageIndex={item} scale={scale} />
          ) : (
            <AddPageCell height={pageSize.height * scale} />
          )}
        </View>
      )}
      columnWrapperStyle={{
        width: columnCount * (cellSize.width + PAGE_GAP) - PAGE_GAP,
        gap: PAGE_GAP,
      }}
      contentContainerStyle={[styles.content, padding]}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.workspaceBackground }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: ROW_GAP },
});
