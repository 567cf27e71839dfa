import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useOpenDrawing } from "@/features/gallery/hooks/use-open-drawing";
import { drawingParamsSchema } from "@/features/gallery/services/gallery-routes";
import { getReferenceKey, type DrawingReference } from "@/services/library/library-entry";
import { parseDrawingPath, TOP_LEVEL } from "@/services/library/library-path";
import type { OpenDrawing } from "@/services/library/open-drawing";

import { DrawingPreview } from "./drawing-preview";
import { LockGate } from "./lock-gate";
import { OpenFailureScreen } from "./open-failure-screen";

interface DrawingGateProps {
  readonly children: (drawing: OpenDrawing) => ReactElement;
}

/**
 * Opens the drawing that the route's `location` and `path` parameters name, and closes it when the
 * route unmounts or its stack relocks.
 */
export function DrawingGate({ children }: DrawingGateProps): ReactElement {
  const reference = drawingParamsSchema.parse(useLocalSearchParams());
  const directory = { ...(parseDrawingPath(reference.path) ?? TOP_LEVEL), ...reference };

  return (
    <LockGate key={getReferenceKey(reference)} directory={directory}>
      <DrawingLoader reference={reference}>{children}</DrawingLoader>
    </LockGate>
  );
}

interface DrawingLoaderProps extends DrawingGateProps {
  readonly reference: DrawingReference;
}

function DrawingLoader({ reference, children }: DrawingLoaderProps): ReactElement {
  const state = useOpenDrawing(reference);

  if (state.status === "failed")
    return <OpenFailureScreen reference={reference} reason={state.reason} />;
  return (
    <>
      <DrawingPreview reference={reference} isOpening={state.status === "opening"} />
      {state.status === "open" && children(state.drawing)}
    </>
  );
}
