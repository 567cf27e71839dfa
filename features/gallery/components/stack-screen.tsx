import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ActionRow, type IconAction } from "@/components/action-row";
import { FloatingBar } from "@/components/floating-bar";
import { navigateBack } from "@/components/navigate-back";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { formatCount } from "@/engine/format-count";
import { useDirectoryDrawings } from "@/features/gallery/hooks/use-directory-drawings";
import { useCatalogState, useLibrary } from "@/features/gallery/hooks/use-library";
import { useNewDrawingSheet } from "@/features/gallery/hooks/use-new-drawing-sheet";
import { useSelection } from "@/features/gallery/hooks/use-selection";
import { stackParamsSchema } from "@/features/gallery/services/gallery-routes";
import { ERROR_TEXTS } from "@/features/gallery/services/gallery-text";
import type { Stack } from "@/services/library/library-entry";

import { GalleryStatus } from "./gallery-status";
import { LibraryGrid } from "./library-grid";
import { LoadingScreen } from "./loading-screen";
import { LockGate } from "./lock-gate";
import { SelectionHeader } from "./selection-header";

export function StackScreen(): ReactElement {
  const { location, id, name } = stackParamsSchema.parse(useLocalSearchParams());
  const { loadStatus, stacks } = useCatalogState(location);
  // The id changes when a sync merges the stack with one that another device gave the same name.
  const stack =
    stacks.find((candidate) => candidate.id === id) ??
    stacks.find(({ stackName }) => stackName === name);

  if (stack) {
    return (
      <LockGate directory={stack}>
        <StackContent stack={stack} />
      </LockGate>
    );
  }
  if (loadStatus === "loading") return <LoadingScreen />;
  return (
    <Screen>
      <ScreenHeader title="" />
      <GalleryStatus
        icon="albums-outline"
        {...ERROR_TEXTS.stackMissing}
        primaryAction={{ label: "Back to Gallery", onPress: navigateBack }}
      />
    </Screen>
  );
}

interface StackContentProps {
  readonly stack: Stack;
}

function StackContent({ stack }: StackContentProps): ReactElement {
  const { locks } = useLibrary();
  const drawings = useDirectoryDrawings(stack);
  const selection = useSelection(drawings);
  const newDrawing = useNewDrawingSheet(stack);
  const newAction: IconAction = {
    label: "New Drawing",
    icon: "add",
    onPress: newDrawing.openSheet,
  };
  const actions: IconAction[] = [
    newAction,
    { label: "Select", icon: "checkmark-circle-outline", onPress: selection.startSelecting },
  ];
  if (stack.isLocked)
    actions.push({ label: "Lock Now", icon: "lock-closed-outline", onPress: locks.relockStacks });

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <ScreenHeader title={stack.stackName} subtitle={formatCount(drawings.length, "drawing")} />
      )}
      <LibraryGrid
        drawings={drawings}
        selection={selection}
        emptyState={
          <GalleryStatus
            title="This stack is empty"
            message="Start a drawing here, or select drawings in the gallery and move them in."
            primaryAction={newAction}
          />
        }
      />
      {!selection.isActive && drawings.length > 0 && (
        <FloatingBar>
          <ActionRow actions={actions} />
        </FloatingBar>
      )}
      {newDrawing.sheet}
    </Screen>
  );
}
