import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { ChipRow } from "@/components/chip";
import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { PanelSheet } from "@/components/panel-sheet";
import type { IconName } from "@/constants/icon-name";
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
          {[{ ...TOP_LEVEL, location }, ...stacks].map((directory) => (
            <ListRow
              key={getDirectoryId(directory)}
              label={directory.stackName ?? "Gallery"}
              icon={getDirectoryIcon(directory)}
              valueText={isSameDirectory(directory, source) ? "Current" : undefined}
              isDisabled={isSameDirectory(directory, source)}
              onPress={() => onChoose(directory)}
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

function getDirectoryIcon({ stackName, isLocked }: LibraryDirectory): IconName {
  if (stackName === null) return "images-outline";
  return isLocked ? "lock-closed-outline" : "albums-outline";
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});
