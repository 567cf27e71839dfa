import type { ReactElement } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/app-text";
import { Button, type ButtonProps } from "@/components/button";
import { FLOATING_BAR_CLEARANCE } from "@/components/floating-bar";
import { Screen } from "@/components/screen";
import { TabTitle } from "@/components/tab-title";
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/constants/layout";
import { LOCATION_LABELS } from "@/constants/storage-labels";
import { useTheme } from "@/context/theme-context";
import { useBiometrics } from "@/features/gallery/hooks/use-biometrics";
import { useCurrentTimeMs } from "@/features/gallery/hooks/use-current-time";
import {
  useAllCatalogs,
  useCatalogState,
  useLibrary,
  useAccessCheck,
} from "@/features/gallery/hooks/use-library";
import { useOverlay } from "@/features/gallery/hooks/use-overlay";
import { useRunCommand } from "@/features/gallery/hooks/use-run-command";
import { restoreDrawing } from "@/services/library/drawing-commands";
import { getReferenceKey, type DrawingEntry } from "@/services/library/library-entry";
import { RETENTION_DAY_COUNT } from "@/services/library/recently-deleted";
import { useShowNotice } from "@/store/notice-store";

import { DeletedDrawingRow } from "./deleted-drawing-row";
import { FloatingTabBar } from "./floating-tab-bar";
import { GalleryStatus } from "./gallery-status";
import { GRID_GAP } from "./grid-card";
import { LoadFailureStatus } from "./load-failure-status";
import { PurgeDialog } from "./purge-dialog";

export function RecentlyDeletedScreen(): ReactElement {
  const library = useLibrary();
  const { loadStatus } = useCatalogState("device");
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentTimeMs();
  const isAccessible = useAccessCheck();
  const runCommand = useRunCommand();
  const showNotice = useShowNotice();
  const { requestAccess } = useBiometrics();
  const { overlay, showOverlay, closeOverlay } = useOverlay();
  const deletedEntries = useAllCatalogs().drawings.filter((entry) => entry.isDeleted);
  const visibleEntries = deletedEntries.filter(isAccessible).sort(compareByDeletionTime);
  const hasHiddenEntries = visibleEntries.length < deletedEntries.length;
  const unlockAction: ButtonProps = {
    label: "Show Locked Drawings",
    icon: "lock-closed",
    variant: "secondary",
    onPress: () => runCommand(() => requestAccess(deletedEntries)),
  };

  function confirmPurge(entries: readonly DrawingEntry[]): void {
    showOverlay(<PurgeDialog entries={entries} onClose={closeOverlay} />);
  }

  async function restoreEntry(entry: DrawingEntry): Promise<void> {
    const { location, stackName } = await restoreDrawing(library, entry);
    showNotice({ title: `Restored to ${stackName ?? LOCATION_LABELS[location]}` });
  }

  function renderStatus(): ReactElement {
    if (loadStatus === "failed") return <LoadFailureStatus />;
    if (loadStatus === "loading")
      return (
        <ActivityIndicator aria-label="Loading" color={theme.labelMuted} style={styles.spinner} />
      );
    return (
      <GalleryStatus
        icon="trash-outline"
        title="Nothing here"
        message={`Drawings you delete stay here for ${RETENTION_DAY_COUNT} days, in case you change your mind.`}
        primaryAction={hasHiddenEntries ? unlockAction : undefined}
      />
    );
  }

  return (
    <Screen>
      <TabTitle title="Recently Deleted" maxWidth={MAX_CONTENT_WIDTH}>
        {visibleEntries.length > 1 && (
          <Button
            label="Delete All"
            variant="secondary"
            size="small"
            onPress={() => confirmPurge(visibleEntries)}
          />
        )}
      </TabTitle>
      {visibleEntries.length === 0 ? (
        renderStatus()
      ) : (
        <View style={styles.column}>
          <AppText variant="controlLabel" color="labelMuted" style={styles.subtitle}>
            Drawings stay here for {RETENTION_DAY_COUNT} days.
          </AppText>
          <FlatList
            data={visibleEntries}
            keyExtractor={getReferenceKey}
            renderItem={({ item }) => (
              <DeletedDrawingRow
                entry={item}
                nowMs={nowMs}
                onRestore={() => runCommand(() => restoreEntry(item))}
                onPurge={() => confirmPurge([item])}
              />
            )}
            ListFooterComponent={
              hasHiddenEntries ? <Button {...unlockAction} style={styles.footer} /> : null
            }
            contentContainerStyle={{
              paddingHorizontal: SCREEN_MARGIN - GRID_GAP / 2,
              paddingBottom: insets.bottom + FLOATING_BAR_CLEARANCE + GRID_GAP,
            }}
          />
        </View>
      )}
      <FloatingTabBar currentTab="deleted" />
      {overlay}
    </Screen>
  );
}

function compareByDeletionTime(first: DrawingEntry, second: DrawingEntry): number {
  return (second.summary?.deletedAtMs ?? 0) - (first.summary?.deletedAtMs ?? 0);
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  subtitle: { marginTop: -6, marginBottom: 8, paddingHorizontal: SCREEN_MARGIN + 2 },
  footer: { margin: GRID_GAP / 2 },
});
