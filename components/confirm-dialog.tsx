import type { ReactElement } from "react";

import { Button } from "./button";
import { Dialog, type DialogProps } from "./dialog";

interface ConfirmDialogProps extends DialogProps {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
}

/** Cancelling is the safe choice, so its button is the first and the primary one. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps}>
      {children}
      <Button label={cancelLabel} onPress={dialogProps.onCancel} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "secondary"}
        onPress={onConfirm}
      />
    </Dialog>
  );
}
