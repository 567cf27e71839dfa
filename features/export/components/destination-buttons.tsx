import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import type { DestinationKind } from "@/features/export/services/export-destinations";

interface DestinationButtonsProps {
  readonly canSaveToPhotos: boolean;
  readonly isDisabled: boolean;
  readonly onPress: (kind: DestinationKind) => void;
}

export function DestinationButtons({
  canSaveToPhotos,
  isDisabled,
  onPress,
}: DestinationButtonsProps): ReactElement {
  const sharedProps = { isDisabled, style: styles.button };

  return (
    <View style={styles.row}>
      {canSaveToPhotos && (
        <Button
          {...sharedProps}
          label="Photos"
          accessibilityLabel="Save to Photos"
          icon="images-outline"
          variant="secondary"
          onPress={() => onPress("photos")}
        />
      )}
      <Button
        {...sharedProps}
        label={canSaveToPhotos ? "Folder" : "Save to Folder"}
        accessibilityLabel="Save to Folder"
        icon="folder-outline"
        variant="secondary"
        onPress={() => onPress("directory")}
      />
      <Button
        {...sharedProps}
        label="Share"
        icon="share-outline"
        onPress={() => onPress("share")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
