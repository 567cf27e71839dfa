import { Portal } from "@gorhom/portal";
import type { ReactElement } from "react";

import { ActionMenuSheet, type MenuAction } from "@/components/action-menu-sheet";
import type { IconAction } from "@/components/action-row";
import { PromptDialog } from "@/components/prompt-dialog";
import { LOCATION_LABELS } from "@/constants/storage-labels";
import { MoveSheet } from "@/features/gallery/components/move-sheet";
import { PurgeDialog } from "@/features/gallery/components/purge-dialog";
import { ShareSheet } from "@/features/gallery/components/share-sheet";
import { describeDrawings } from "@/features/gallery/services/gallery-text";
import { checkDrawingLimit } from "@/features/purchase";
import {
  deleteDrawing,
  duplicateDrawing,
  moveDrawing,
  renameDrawing,
  restoreDrawing,
} from "@/services/library/drawing-commands";
import {
  isReadable,
  type DrawingEntry,
  type LibraryDirectory,
} from "@/services/library/library-entry";
import { useShowNotice } from "@/store/notice-store";

import { useLibrary } from "./use-library";
import { useOverlay } from "./use-overlay";
import { useRunCommand } from "./use-run-command";

export interface DrawingActions {
  /** The sheet or dialog of the action in progress. */
  readonly overlay: ReactElement | null;
  listActions(entries: readonly DrawingEntry[]): IconAction[];
  openMenu(entry: DrawingEntry): void;
}

/** `onCommandStart` is called when an action is confirmed, but not when it is cancelled. */
export function useDrawingActions(onCommandStart?: () => void): DrawingActions {
  const library = useLibrary();
  const runCommand = useRunCommand();
  const showNotice = useShowNotice();
  const { overlay, showOverlay, closeOverlay } = useOverlay();

  function startCommand(command: () => Promise<unknown>): void {
    closeOverlay();
    onCommandStart?.();
    runCommand(command);
  }

  async function moveEntries(
    entries: readonly DrawingEntry[],
    destination: LibraryDirectory,
  ): Promise<void> {
    for (const entry of entries) await moveDrawing(library, entry, destination);
    const destinationName = destination.stackName ?? LOCATION_LABELS[destination.location];
    showNotice({ title: `${describeDrawings(entries)} moved to ${destinationName}` });
  }

  async function duplicateEntries(entries: readonly DrawingEntry[]): Promise<void> {
    if (!(await checkDrawingLimit(library.services, entries.length))) return;
    for (const entry of entries) await duplicateDrawing(library, entry);
  }

  async function deleteEntries(entries: readonly DrawingEntry[]): Promise<void> {
    const deletedEntries = await Promise.all(entries.map((entry) => deleteDrawing(library, entry)));
    const restoreEntries = (): Promise<unknown> =>
      Promise.all(deletedEntries.map((entry) => restoreDrawing(library, entry)));
    showNotice({
      title: `${describeDrawings(entries)} moved to Recently Deleted`,
      action: { label: "Undo", onPress: () => runCommand(restoreEntries) },
    });
  }

  function openMoveSheet(entries: readonly DrawingEntry[]): void {
    showOverlay(
      <Portal>
        <MoveSheet
          entries={entries}
          onChoose={(destination) => startCommand(() => moveEntries(entries, destination))}
          onClose={closeOverlay}
        />
      </Portal>,
    );
  }

  function openRenameDialog(entry: DrawingEntry): void {
    showOverlay(
      <PromptDialog
        title="Rename Drawing"
        initialText={entry.name}
        submitLabel="Rename"
        onSubmit={(name) => startCommand(() => renameDrawing(library, entry, name))}
        onCancel={closeOverlay}
      />,
    );
  }

  function listActions(entries: readonly DrawingEntry[]): IconAction[] {
    return [
      { label: "Move", icon: "albums-outline", onPress: () => openMoveSheet(entries) },
      {
        label: "Duplicate",
        icon: "copy-outline",
        onPress: () => startCommand(() => duplicateEntries(entries)),
      },
      {
        label: "Share",
        icon: "share-outline",
        onPress: () => showOverlay(<ShareSheet entries={entries} onClose={closeOverlay} />),
      },
      {
        label: "Delete",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => startCommand(() => deleteEntries(entries)),
      },
    ];
  }

  function listMenuActions(entry: DrawingEntry): MenuAction[] {
    if (isReadable(entry)) {
      return [
        { label: "Rename", icon: "pencil-outline", onPress: () => openRenameDialog(entry) },
        ...listActions([entry]),
      ];
    }
    // Recently Deleted needs a metadata record, which an unreadable file cannot take.
    const onPress = (): void =>
      showOverlay(<PurgeDialog entries={[entry]} onClose={closeOverlay} />);
    return [{ label: "Delete Now", icon: "trash-outline", isDestructive: true, onPress }];
  }

  function openMenu(entry: DrawingEntry): void {
    showOverlay(
      <ActionMenuSheet
        title={entry.name}
        actions={listMenuActions(entry)}
        onClose={closeOverlay}
      />,
    );
  }

  return { overlay, listActions, openMenu };
}
