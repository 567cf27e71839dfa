import { Portal } from "@gorhom/portal";
import type { ReactElement } from "react";

import { useServices } from "@/context/services-context";
import { NewDrawingSheet } from "@/features/gallery/components/new-drawing-sheet";
import { checkDrawingLimit } from "@/features/purchase";
import type { LibraryDirectory } from "@/services/library/library-entry";

import { useOverlay } from "./use-overlay";
import { useRunCommand } from "./use-run-command";

interface NewDrawingController {
  readonly sheet: ReactElement | null;
  /** Opens the Unlock screen instead at the free version's limit. */
  readonly openSheet: () => void;
}

/** Without `directory`, the drawing is created in the gallery's current location. */
export function useNewDrawingSheet(directory?: LibraryDirectory): NewDrawingController {
  const services = useServices();
  const runCommand = useRunCommand();
  const { overlay, showOverlay, closeOverlay } = useOverlay();

  async function openSheetWithinLimit(): Promise<void> {
    if (!(await checkDrawingLimit(services))) return;
    showOverlay(
      <Portal>
        <NewDrawingSheet directory={directory} onClose={closeOverlay} />
      </Portal>,
    );
  }

  return { sheet: overlay, openSheet: () => runCommand(openSheetWithinLimit) };
}
