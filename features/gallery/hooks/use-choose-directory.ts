import { LOCATION_LABELS } from "@/constants/storage-labels";
import { formatCount } from "@/engine/format-count";
import type { RemoteStorageLocation } from "@/services/library/storage-location";
import { useShowNotice } from "@/store/notice-store";

import { useLibrary } from "./use-library";
import { useRunCommand } from "./use-run-command";

/** Returns a function that opens the system's directory picker and connects the result. */
export function useChooseDirectory(): (location: RemoteStorageLocation) => void {
  const { mirrors, services } = useLibrary();
  const runCommand = useRunCommand();
  const showNotice = useShowNotice();

  return (location) =>
    runCommand(async () => {
      const directory = await services.remoteLocations[location].pickDirectory();
      const movedCount = directory ? await mirrors[location].connectDirectory(directory) : 0;
      if (movedCount === 0) return;
      showNotice({
        title: `${formatCount(movedCount, "drawing")} moved to ${LOCATION_LABELS.device}`,
        message: "The latest changes never reached the previous folder.",
      });
    });
}
