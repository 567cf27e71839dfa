import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChipRow } from "@/components/chip";
import { Screen } from "@/components/screen";
import { SCREEN_MARGIN } from "@/constants/layout";
import { LOCATION_OPTIONS } from "@/constants/storage-labels";
import { useAddSamples } from "@/features/gallery/hooks/use-add-samples";
import { useDirectoryDrawings } from "@/features/gallery/hooks/use-directory-drawings";
import {
  useCatalogState,
  useLibrary,
  useOptionalMirrorState,
} from "@/features/gallery/hooks/use-library";
import { useNewDrawingSheet } from "@/features/gallery/hooks/use-new-drawing-sheet";
import { useSelection } from "@/features/gallery/hooks/use-selection";
import { isLocationConnected } from "@/services/library/library";
import { TOP_LEVEL } from "@/services/library/library-path";
import { refreshLibrary } from "@/services/library/start-library";
import type { StorageLocation } from "@/services/library/storage-location";
import { useSettings, useSettingsStore } from "@/store/settings-store";

import { DisconnectedStatus } from "./disconnected-status";
import { FloatingTabBar } from "./floating-tab-bar";
import { GalleryHeader } from "./gallery-header";
import { GalleryStatus } from "./gallery-status";
import { LibraryGrid } from "./library-grid";
import { LoadFailureStatus } from "./load-failure-status";
import { SelectionHeader } from "./selection-header";
import { SyncBadge } from "./sync-badge";

export function GalleryScreen(): ReactElement {
  const library = useLibrary();
  const settingsStore = useSettingsStore();
  const location = useSettings((settings) => settings.storageLocation);
  const mirror = useOptionalMirrorState(location);
  const { loadStatus, stacks } = useCatalogState(location);
  const drawings = useDirectoryDrawings({ ...TOP_LEVEL, location });
  const selection = useSelection(drawings);
  const { isAdding, addSamples } = useAddSamples();
  const newDrawing = useNewDrawingSheet();
  const isConnected = isLocationConnected(library, location);

  function changeLocation(storageLocation: StorageLocation): void {
    selection.stopSelecting();
    settingsStore.setState({ storageLocation });
    void refreshLibrary(library);
  }

  function renderContent(): ReactElement {
    if (location !== "device" && !isConnected) return <DisconnectedStatus location={location} />;
    if (loadStatus === "failed") return <LoadFailureStatus />;
    const unreadableEntries = mirror?.unreadableEntries.filter(
      (entry) => !entry.isLocked && !entry.isDeleted,
    );
    const isFirstSync = mirror?.syncStatus === "connecting" && drawings.length === 0;
    return (
      <LibraryGrid
        key={location}
        stacks={stacks}
        drawings={[...drawings, ...(unreadableEntries ?? [])]}
        selection={selection}
        isLoading={loadStatus === "loading" || isFirstSync}
        emptyState={
          <GalleryStatus
            title="No drawings yet"
            message="Every stroke stays sharp at any size, and you can restyle it whenever you like."
            primaryAction={{ label: "New Drawing", icon: "add", onPress: newDrawing.openSheet }}
            secondaryAction={{
              label: "Add Sample Drawings",
              isBusy: isAdding,
              onPress: addSamples,
            }}
          />
        }
      />
    );
  }

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <GalleryHeader
          location={location}
          hasContent={isConnected && drawings.length + stacks.length > 0}
          onSelect={isConnected && drawings.length > 0 ? selection.startSelecting : undefined}
        />
      )}
      <View style={styles.locationBar}>
        <ChipRow
          accessibilityLabel="Location"
          options={LOCATION_OPTIONS}
          value={location}
          onChange={changeLocation}
        />
        {mirror && <SyncBadge syncStatus={mirror.syncStatus} />}
      </View>
      {renderContent()}
      {!selection.isActive && <FloatingTabBar currentTab="gallery" />}
      {newDrawing.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  locationBar: { paddingHorizontal: SCREEN_MARGIN },
});
