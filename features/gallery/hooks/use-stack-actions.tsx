import type { ReactElement } from "react";

import { ActionMenuSheet, type MenuAction } from "@/components/action-menu-sheet";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { PromptDialog } from "@/components/prompt-dialog";
import { LOCATION_LABELS } from "@/constants/storage-labels";
import { isSameDirectory, type Stack } from "@/services/library/library-entry";
import {
  addStackLock,
  canLockInLocation,
  removeStack,
  removeStackLock,
  renameStack,
  reorderStack,
} from "@/services/library/stack-commands";
import { useShowNotice } from "@/store/notice-store";

import { useBiometrics } from "./use-biometrics";
import { useLibrary } from "./use-library";
import { useOverlay } from "./use-overlay";
import { useRunCommand } from "./use-run-command";

interface StackActions {
  /** The sheet or dialog of the action in progress. */
  readonly overlay: ReactElement | null;
  openMenu(stack: Stack): void;
}

export function useStackActions(): StackActions {
  const library = useLibrary();
  const runCommand = useRunCommand();
  const showNotice = useShowNotice();
  const { checkEnrollment, requestAccess } = useBiometrics();
  const { overlay, showOverlay, closeOverlay } = useOverlay();

  function runWithAccess(stack: Stack, command: () => Promise<void>): void {
    closeOverlay();
    runCommand(async () => {
      if (await requestAccess([stack])) await command();
    });
  }

  async function lockStack(stack: Stack): Promise<void> {
    const { location, stackName } = await addStackLock(library, stack);
    const message =
      location === stack.location ? undefined : `Find it under ${LOCATION_LABELS[location]}.`;
    showNotice({ title: `“${stackName}” is locked`, message });
  }

  async function startLocking(stack: Stack): Promise<void> {
    if (!(await checkEnrollment())) return;
    if (canLockInLocation(library, stack.location)) return lockStack(stack);
    showOverlay(
      <ConfirmDialog
        title="Move this stack to the device?"
        message="Files in this folder can’t be hidden, so locking moves them here. Your other devices will lose this stack, and uninstalling Filbert will erase it."
        confirmLabel="Move and Lock"
        onConfirm={() => runWithAccess(stack, () => lockStack(stack))}
        onCancel={closeOverlay}
      />,
    );
  }

  function openRenameDialog(stack: Stack): void {
    showOverlay(
      <PromptDialog
        title="Rename Stack"
        initialText={stack.stackName}
        submitLabel="Rename"
        onSubmit={(name) => runWithAccess(stack, () => renameStack(library, stack, name))}
        onCancel={closeOverlay}
      />,
    );
  }

  function openRemoveDialog(stack: Stack): void {
    const consequence = stack.isLocked ? "They will no longer be locked." : "Nothing is deleted.";
    showOverlay(
      <ConfirmDialog
        title={`Remove “${stack.stackName}”?`}
        message={`Its drawings move back to the gallery. ${consequence}`}
        confirmLabel="Remove Stack"
        isDestructive
        onConfirm={() => runWithAccess(stack, () => removeStack(library, stack))}
        onCancel={closeOverlay}
      />,
    );
  }

  function listOrderActions(stack: Stack): MenuAction[] {
    const { stacks } = library.catalogs[stack.location].stateStore.getState();
    const index = stacks.findIndex((other) => isSameDirectory(other, stack));
    return [
      {
        label: "Move Earlier",
        icon: "arrow-back",
        isDisabled: index === 0,
        onPress: () => runCommand(() => reorderStack(library, stack, -1)),
      },
      {
        label: "Move Later",
        icon: "arrow-forward",
        isDisabled: index === stacks.length - 1,
        onPress: () => runCommand(() => reorderStack(library, stack, 1)),
      },
    ];
  }

  function openMenu(stack: Stack): void {
    const lockAction: MenuAction = stack.isLocked
      ? {
          label: "Remove Lock",
          icon: "lock-open-outline",
          onPress: () => runWithAccess(stack, () => removeStackLock(library, stack)),
        }
      : {
          label: "Lock Stack",
          icon: "lock-closed-outline",
          onPress: () => runCommand(() => startLocking(stack)),
        };
    const actions: MenuAction[] = [
      { label: "Rename", icon: "pencil-outline", onPress: () => openRenameDialog(stack) },
      lockAction,
      ...listOrderActions(stack),
      {
        label: "Remove Stack",
        icon: "remove-circle-outline",
        isDestructive: true,
        onPress: () => openRemoveDialog(stack),
      },
    ];
    showOverlay(
      <ActionMenuSheet title={stack.stackName} actions={actions} onClose={closeOverlay} />,
    );
  }

  return { overlay, openMenu };
}
