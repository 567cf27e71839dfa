import { useEffect, useState, type ReactElement } from "react";

import { useLibrary } from "./use-library";

interface OverlayController {
  readonly overlay: ReactElement | null;
  readonly showOverlay: (overlay: ReactElement) => void;
  readonly closeOverlay: () => void;
}

/** Holds one sheet or dialog. It closes when stacks relock, because it may name a hidden drawing. */
export function useOverlay(): OverlayController {
  const { locks } = useLibrary();
  const [overlay, setOverlay] = useState<ReactElement | null>(null);

  useEffect(() => locks.subscribeToRelock(() => setOverlay(null)), [locks]);
  return { overlay, showOverlay: setOverlay, closeOverlay: () => setOverlay(null) };
}
