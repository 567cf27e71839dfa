import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { TextField } from "@/components/text-field";
import type { Color } from "@/engine/color/color";
import { formatHexColor, parseHexColor } from "@/engine/color/color-conversion";

interface HexFieldProps {
  readonly color: Color;
  readonly onChange: (color: Color) => void;
}

/** The text that the user typed, which is shown for as long as the color is `hexColor`. */
interface Draft {
  readonly text: string;
  readonly hexColor: string;
  readonly isRejected: boolean;
}

export function HexField({ color, onChange }: HexFieldProps): ReactElement {
  const [storedDraft, setDraft] = useState<Draft | null>(null);
  const hexColor = formatHexColor(color);
  const draft = storedDraft?.hexColor === hexColor ? storedDraft : null;

  function handleChangeText(text: string): void {
    const parsedColor = parseHexColor(text);
    setDraft({ text, hexColor: formatHexColor(parsedColor ?? color), isRejected: false });
    if (parsedColor) onChange(parsedColor);
  }

  return (
    <TextField
      label="Hex"
      layout="inline"
      value={draft?.text ?? hexColor}
      errorMessage={draft?.isRejected ? "Use a code like #E4472E." : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={() =>
        setDraft(draft && !parseHexColor(draft.text) ? { ...draft, isRejected: true } : null)
      }
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
