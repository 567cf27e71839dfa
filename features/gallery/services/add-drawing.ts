import type { Drawing } from "@/engine/drawing/drawing";
import { checkDrawingLimit } from "@/features/purchase";
import { addDrawingFile, encodeNewDrawing } from "@/services/library/drawing-commands";
import { getLibrary, isLocationConnected } from "@/services/library/library";
import type { DrawingEntry, LibraryDirectory } from "@/services/library/library-entry";
import { TOP_LEVEL } from "@/services/library/library-path";
import type { Services } from "@/services/services";
import { getSettingsStore } from "@/store/settings-store";

/**
 * Saves `content`, a drawing or the bytes of a .filbert file with a new id, in `directory` or else
 * in the gallery's current location. At the free version's limit, opens the Unlock screen instead
 * and resolves with null.
 */
export async function addDrawingToGallery(
  services: Services,
  name: string,
  content: Drawing | Uint8Array,
  directory?: LibraryDirectory,
): Promise<DrawingEntry | null> {
  if (!(await checkDrawingLimit(services))) return null;
  const library = getLibrary(services);
  const bytes = "layers" in content ? await encodeNewDrawing(library, content) : content;
  return addDrawingFile(library, directory ?? selectDefaultDirectory(services), name, bytes);
}

/** Switches the gallery to the device if its current location cannot show drawings. */
export function selectDefaultDirectory(services: Services): LibraryDirectory {
  const settingsStore = getSettingsStore(services);
  if (!isLocationConnected(getLibrary(services), settingsStore.getState().storageLocation)) {
    settingsStore.setState({ storageLocation: "device" });
  }
  return { ...TOP_LEVEL, location: settingsStore.getState().storageLocation };
}
