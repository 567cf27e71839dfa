import { useRef, useState, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";

import type { IconName } from "@/constants/icon-name";
import { MIN_TOUCH_TARGET_SIZE, PILL_RADIUS } from "@/constants/layout";
import { MAX_DENSE_FONT_SCALE, MAX_FONT_SCALE, TYPOGRAPHY } from "@/constants/typography";
import { useTheme } from "@/context/theme-context";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  readonly label: string;
  /** "stacked" puts the label above the text. "inline" is a pill with the label at its start. */
  readonly layout?: "stacked" | "inline";
  /** Shown in place of the label. */
  readonly icon?: IconName;
  readonly unit?: string;
  readonly errorMessage?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  layout = "stacked",
  icon,
  unit,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? theme.labelStrong : theme.dividerColor;
  const frameColors = {
    backgroundColor: theme.screenBackground,
    borderColor: errorMessage ? theme.labelDestructive : validBorderColor,
  };
  const textAlign = layout === "inline" && !icon ? "right" : "left";

  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.frame, styles[layout], frameColors]}
      >
        {icon ? <Icon name={icon} size={18} color="labelMuted" /> : <Caption text={label} />}
        <View style={styles.inputRow}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            returnKeyType="done"
            keyboardAppearance={theme.colorScheme}
            placeholderTextColor={theme.labelMuted}
            cursorColor={theme.labelStrong}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: theme.labelStrong, textAlign }]}
            {...inputProps}
          />
          {unit !== undefined && <Caption text={unit} />}
        </View>
      </Pressable>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="detailLabel" color="labelDestructive" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

function Caption({ text }: { readonly text: string }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="detailLabel"
      color="labelMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingHorizontal: 14, borderWidth: 1 },
  stacked: { paddingVertical: 8, borderRadius: 16 },
  inline: { flexDirection: "row", alignItems: "center", gap: 8, borderRadius: PILL_RADIUS },
  inputRow: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 22,
    padding: 0,
    fontFamily: TYPOGRAPHY.actionLabel.fontFamily,
    fontSize: TYPOGRAPHY.actionLabel.fontSize,
    // The frame's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  caption: { flexShrink: 0 },
  error: { paddingTop: 4, paddingHorizontal: 4 },
});
