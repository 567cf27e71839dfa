import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import { useTheme } from "@/context/theme-context";
import { listTriggerLabels } from "@/features/controls/services/triggers";
import type { EditorAction } from "@/store/editor-store";

interface TriggerRowProps {
  readonly action: EditorAction;
  readonly trigger: string | undefined;
  /** Shown while the row waits for a new trigger. */
  readonly capturePrompt: string | null;
  readonly onToggleCapture: () => void;
  readonly onClear: () => void;
}

export function TriggerRow({
  action: { label, icon },
  trigger,
  capturePrompt,
  onToggleCapture,
  onClear,
}: TriggerRowProps): ReactElement {
  const theme = useTheme();

  if (capturePrompt !== null) {
    const controls = (
      <>
        {trigger !== undefined && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={`Remove from ${label}`}
            size={36}
            iconSize={18}
            onPress={onClear}
          />
        )}
        <Button label={capturePrompt} size="small" onPress={onToggleCapture} />
      </>
    );
    return <ListRow label={label} icon={icon} trailing={controls} />;
  }

  const keyCaps =
    trigger &&
    listTriggerLabels(trigger).map((text) => (
      <View key={text} style={[styles.keyCap, { backgroundColor: theme.controlBackground }]}>
        <AppText variant="itemName">{text}</AppText>
      </View>
    ));
  return (
    <ListRow
      label={label}
      icon={icon}
      valueText={trigger ? undefined : "Not set"}
      trailing={keyCaps}
      onPress={onToggleCapture}
    />
  );
}

const styles = StyleSheet.create({
  keyCap: {
    minWidth: 30,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: 9,
  },
});
