import { useState, type ReactElement } from "react";

import { Button } from "./button";
import { Dialog, type DialogProps } from "./dialog";
import { TextField } from "./text-field";

/** The longest layer name that a PSD file holds. */
const MAX_TEXT_LENGTH = 255;

interface PromptDialogProps extends Omit<DialogProps, "children"> {
  readonly fieldLabel?: string;
  readonly initialText?: string;
  readonly submitLabel: string;
  /** Receives trimmed, non-empty text. */
  readonly onSubmit: (text: string) => void;
}

export function PromptDialog({
  fieldLabel = "Name",
  initialText = "",
  submitLabel,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();

  function submitText(): void {
    if (trimmedText !== "") onSubmit(trimmedText);
  }

  return (
    <Dialog {...dialogProps}>
      <TextField
        label={fieldLabel}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} isDisabled={trimmedText === ""} onPress={submitText} />
      <Button label="Cancel" variant="secondary" onPress={dialogProps.onCancel} />
    </Dialog>
  );
}
