import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionMenuSheet, type MenuAction } from "@/components/action-menu-sheet";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { TabTitle } from "@/components/tab-title";
import type { IconName } from "@/constants/icon-name";
import { useOverlay } from "@/features/gallery/hooks/use-overlay";
import type { StorageLocation } from "@/services/library/storage-location";
import { useSettingsStore, type Settings } from "@/store/settings-store";

import { NewStackDialog } from "./new-stack-dialog";

const SORT_OPTIONS: readonly {
  sortKey: Settings["gallerySortKey"];
  label: string;
  icon: IconName;
}[] = [
  { sortKey: "modified", label: "Sort by Last Edited", icon: "time-outline" },
  { sortKey: "created", label: "Sort by Date Created", icon: "calendar-outline" },
  { sortKey: "name", label: "Sort by Name", icon: "text-outline" },
];

interface GalleryHeaderProps {
  readonly location: StorageLocation;
  readonly hasContent: boolean;
  /** Undefined if there is nothing to select. */
  readonly onSelect?: () => void;
}

export function GalleryHeader({
  location,
  hasContent,
  onSelect,
}: GalleryHeaderProps): ReactElement {
  const settingsStore = useSettingsStore();
  const { overlay, showOverlay, closeOverlay } = useOverlay();

  function openOptions(): void {
    const sortActions = SORT_OPTIONS.map(({ sortKey, label, icon }): MenuAction => ({
      label,
      icon,
      isSelected: sortKey === settingsStore.getState().gallerySortKey,
      onPress: () => settingsStore.setState({ gallerySortKey: sortKey }),
    }));
    const newStackAction: MenuAction = {
      label: "New Stack",
      icon: "albums-outline",
      onPress: () => showOverlay(<NewStackDialog location={location} onClose={closeOverlay} />),
    };
    showOverlay(
      <ActionMenuSheet
        title="Organize"
        actions={[newStackAction, ...sortActions]}
        onClose={closeOverlay}
      />,
    );
  }

  return (
    <>
      <TabTitle title="Filbert">
        {hasContent && (
          <>
            <IconButton
              icon="search"
              accessibilityLabel="Search"
              size={36}
              iconSize={18}
              onPress={() => router.navigate("/search")}
            />
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel="Organize"
              size={36}
              iconSize={18}
              onPress={openOptions}
            />
          </>
        )}
        {onSelect && <Button label="Select" variant="secondary" size="small" onPress={onSelect} />}
      </TabTitle>
      {overlay}
    </>
  );
}
