import { useEffect, useState } from "react";

import { getErrorReason } from "@/features/gallery/services/gallery-text";
import type { DrawingReference } from "@/services/library/library-entry";
import type { LibraryErrorReason } from "@/services/library/library-error";
import { openDrawing, type OpenDrawing } from "@/services/library/open-drawing";
import { useShowNotice, type Notice } from "@/store/notice-store";

import { useLibrary } from "./use-library";

const UNSAVED_NOTICE: Notice = {
  title: "Your latest changes aren’t saved yet",
  message: "Free up some storage and keep Filbert open. It will keep trying.",
  isError: true,
};

type OpenState =
  | { readonly status: "opening" }
  | { readonly status: "open"; readonly drawing: OpenDrawing }
  | { readonly status: "failed"; readonly reason: LibraryErrorReason };

/** Keeps the drawing open while the calling component is mounted. */
export function useOpenDrawing({ location, path }: DrawingReference): OpenState {
  const library = useLibrary();
  const showNotice = useShowNotice();
  const [state, setState] = useState<OpenState>({ status: "opening" });

  useEffect(() => {
    const finalState = openDrawing(library, { location, path }).then(
      (drawing): OpenState => ({ status: "open", drawing }),
      (error: unknown): OpenState => ({ status: "failed", reason: getErrorReason(error) }),
    );
    void finalState.then(setState);

    async function closeDrawing(): Promise<void> {
      const result = await finalState;
      if (result.status === "open" && !(await result.drawing.close())) showNotice(UNSAVED_NOTICE);
    }
    return () => void closeDrawing();
  }, [library, location, path, showNotice]);

  return state;
}
