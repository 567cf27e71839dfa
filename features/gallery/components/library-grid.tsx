import { useState, type ReactElement } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionRow } from "@/components/action-row";
import { FLOATING_BAR_CLEARANCE, FloatingBar } from "@/components/floating-bar";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useCurrentTimeMs } from "@/features/gallery/hooks/use-current-time";
import { useDrawingActions } from "@/features/gallery/hooks/use-drawing-actions";
import { useIsSlowLoad } from "@/features/gallery/hooks/use-is-slow-load";
import { useLibrary } from "@/features/gallery/hooks/use-library";
import type { Selection } from "@/features/gallery/hooks/use-selection";
import { useStackActions } from "@/features/gallery/hooks/use-stack-actions";
import {
  getDirectoryId,
  getReferenceKey,
  type DrawingEntry,
  type Stack,
} from "@/services/library/library-entry";
import { refreshLibrary } from "@/services/library/start-library";

import { DrawingGridItem } from "./drawing-grid-item";
import { GRID_GAP } from "./grid-card";
import { SkeletonCard } from "./skeleton-card";
import { StackGridItem } from "./stack-grid-item";

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 190;
const FIRST_SCREEN_ROW_COUNT = 3;
/** Until the first scroll, few cards beyond the first screen compete with it for thumbnails. */
const INITIAL_MOUNTED_SCREEN_COUNT = 1.5;
const MOUNTED_SCREEN_COUNT = 5;

type GridItem =
  | { readonly kind: "stack"; readonly key: string; readonly stack: Stack }
  | { readonly kind: "drawing"; readonly key: string; readonly entry: DrawingEntry }
  | { readonly kind: "skeleton"; readonly key: string };

interface LibraryGridProps {
  readonly stacks?: readonly Stack[];
  readonly drawings: readonly DrawingEntry[];
  readonly selection?: Selection;
  readonly isLoading?: boolean;
  readonly emptyState: ReactElement;
}

/** The virtualized grid of stacks and drawings, with their menus and the selection's actions. */
export function LibraryGrid({
  stacks = [],
  drawings,
  selection,
  isLoading = false,
  emptyState,
}: LibraryGridProps): ReactElement {
  const library = useLibrary();
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - insets.left - insets.right;
  const isSlowLoad = useIsSlowLoad(isLoading);
  const nowMs = useCurrentTimeMs();
  const drawingActions = useDrawingActions(selection?.stopSelecting);
  const stackActions = useStackActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  const items = listGridItems(
    stacks,
    drawings,
    isSlowLoad ? columnCount * FIRST_SCREEN_ROW_COUNT : 0,
  );

  async function refreshFiles(): Promise<void> {
    setIsRefreshing(true);
    await refreshLibrary(library);
    setIsRefreshing(false);
  }

  // The cards are memoized, because a FlatList with columns renders every row again for each batch.
  function renderCard(item: GridItem): ReactElement {
    if (item.kind === "skeleton") return <SkeletonCard />;
    if (item.kind === "stack") {
      return (
        <StackGridItem
          stack={item.stack}
          isDisabled={selection?.isActive ?? false}
          onOpenMenu={stackActions.openMenu}
        />
      );
    }
    return (
      <DrawingGridItem
        entry={item.entry}
        nowMs={nowMs}
        selection={selection}
        onOpenMenu={drawingActions.openMenu}
      />
    );
  }

  return (
    <>
      {items.length === 0 ? (
        !isLoading && emptyState
      ) : (
        // FlashList would mount every card while the screen is hidden and so measures as zero.
        <FlatList
          key={columnCount}
          data={items}
          renderItem={({ item }) => (
            <View style={{ width: `${100 / columnCount}%` }}>{renderCard(item)}</View>
          )}
          keyExtractor={(item) => item.key}
          numColumns={columnCount}
          initialNumToRender={FIRST_SCREEN_ROW_COUNT}
          maxToRenderPerBatch={FIRST_SCREEN_ROW_COUNT}
          windowSize={hasScrolled ? MOUNTED_SCREEN_COUNT : INITIAL_MOUNTED_SCREEN_COUNT}
          onScroll={() => setHasScrolled(true)}
          refreshing={isRefreshing}
          onRefresh={() => void refreshFiles()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: SCREEN_MARGIN - GRID_GAP / 2,
            paddingTop: 2,
            paddingBottom: insets.bottom + FLOATING_BAR_CLEARANCE + GRID_GAP,
          }}
        />
      )}
      {selection?.isActive && (
        <FloatingBar>
          <ActionRow
            actions={drawingActions
              .listActions(selection.entries)
              .map((action) => ({ ...action, isDisabled: selection.entries.length === 0 }))}
          />
        </FloatingBar>
      )}
      {drawingActions.overlay}
      {stackActions.overlay}
    </>
  );
}

function listGridItems(
  stacks: readonly Stack[],
  drawings: readonly DrawingEntry[],
  skeletonCount: number,
): GridItem[] {
  return [
    ...stacks.map((stack): GridItem => ({ kind: "stack", key: getDirectoryId(stack), stack })),
    ...drawings.map((entry): GridItem => ({ kind: "drawing", key: getReferenceKey(entry), entry })),
    ...Array.from({ length: skeletonCount }, (_, index): GridItem => ({
      kind: "skeleton",
      key: String(index),
    })),
  ];
}
