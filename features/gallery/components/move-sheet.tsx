import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { ChipRow } from "@/components/chip";
import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PanelSheet } from "@/components/panel-sheet";
import { LOCATION_OPTIONS } from "@/constants/storage-labels";
import { useCatalogState, useLibrary } from "@/features/gallery/hooks/use-library";
import { describeDrawings } from "@/features/gallery/services/gallery-text";
import { isLocationConnected } from "@/services/library/library";
import {
  getDirectoryId,
  isSameDirectory,
  type DrawingEntry,
  type LibraryDirectory,
} from "@/services/library/library-entry";
import { TOP_LEVEL } from "@/services/library/library-path";

import { NewStackDialog } from "./new-stack-dialog";

interface MoveSheetProps {
  /** At least one, all from the same directory. */
  readonly entries: readonly DrawingEntry[];
  readonly onChoose: (destination: LibraryDirectory) => void;
  readonly onClose: () => void;
}

export function MoveSheet({ entries, onChoose, onClose }: MoveSheetProps): ReactElement {
  const [source] = entries;
  const library = useLibrary();
  const [location, setLocation] = useState(source.location);
  const [isNamingStack, setIsNamingStack] = useState(false);
  const { stacks } = useCatalogState(location);
  const locationOptions = LOCATION_OPTIONS.filter(({ value }) =>
    isLocationConnected(library, value),
  );
  const topLevel = { ...TOP_LEVEL, location };

  return (
    <PanelSheet
      title="Move"
      subtitle={describeDrawings(entries)}
      hasScrim
      onClose={onClose}
      footer={
        <Button
          label="New Stack"
          icon="add"
          variant="secondary"
          onPress={() => setIsNamingStack(true)}
        />
      }
    >
      <View style={styles.content}>
        <ChipRow
          accessibilityLabel="Location"
          options={locationOptions}
          value={location}
          onChange={setLocation}
        />
        <ListSection variant="outlined">
          <ListRow
            label="Gallery"
            icon="images-outline"
            isDisabled={isSameDirectory(topLevel, source)}
            onPress={() => onChoose(topLevel)}
          />
          {stacks.map((stack) => (
            <ListRow
              key={getDirectoryId(stack)}
              label={stack.stackName}
              icon={stack.isLocked ? "lock-closed-outline" : "albums-outline"}
              isDisabled={isSameDirectory(stack, source)}
              onPress={() => onChoose(stack)}
            />
          ))}
        </ListSection>
      </View>
      {isNamingStack && (
        <NewStackDialog
          location={location}
          onCreate={onChoose}
          onClose={() => setIsNamingStack(false)}
        />
      )}
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
