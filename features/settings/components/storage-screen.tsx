import type { ReactElement } from "react";

import { ListRow } from "@/components/list-row";
import { ListSection } from "@/components/list-section";
import { Screen, ScreenScrollView } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import type { IconName } from "@/constants/icon-name";
import { LOCATION_LABELS } from "@/constants/storage-labels";
import { useServices } from "@/context/services-context";
import { useChooseDirectory, useMirrorState } from "@/features/gallery";
import {
  REMOTE_LOCATIONS,
  STORAGE_LOCATIONS,
  type RemoteStorageLocation,
  type StorageLocation,
} from "@/services/library/storage-location";
import { useSettings, useSettingsStore } from "@/store/settings-store";

const LOCATION_DETAILS: Record<StorageLocation, { icon: IconName; description: string }> = {
  device: { icon: "phone-portrait-outline", description: "Only here, and in your file browser." },
  cloud: { icon: "cloud-outline", description: "One library on all your devices." },
  folder: { icon: "folder-outline", description: "Any folder or drive that you pick." },
};

export function StorageScreen(): ReactElement {
  const { remoteLocations } = useServices();
  const currentLocation = useSettings((settings) => settings.storageLocation);
  const settingsStore = useSettingsStore();
  const pickedLocations = REMOTE_LOCATIONS.filter(
    (location) => !remoteLocations[location].appContainer,
  );

  return (
    <Screen>
      <ScreenHeader title="Storage Location" />
      <ScreenScrollView>
        <ListSection
          title="New drawings"
          footnote="Existing drawings stay where they are. To move some, select them in the gallery."
        >
          {STORAGE_LOCATIONS.map((storageLocation) => (
            <ListRow
              key={storageLocation}
              label={LOCATION_LABELS[storageLocation]}
              {...LOCATION_DETAILS[storageLocation]}
              isSelected={storageLocation === currentLocation}
              onPress={() => settingsStore.setState({ storageLocation })}
            />
          ))}
        </ListSection>
        <ListSection title="Folders">
          {pickedLocations.map((location) => (
            <DirectoryRow key={location} location={location} />
          ))}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

interface DirectoryRowProps {
  readonly location: RemoteStorageLocation;
}

function DirectoryRow({ location }: DirectoryRowProps): ReactElement {
  const { directory } = useMirrorState(location);
  const chooseDirectory = useChooseDirectory();

  return (
    <ListRow
      label={LOCATION_LABELS[location]}
      valueText={directory?.name ?? "Choose…"}
      hasChevron
      onPress={() => chooseDirectory(location)}
    />
  );
}
