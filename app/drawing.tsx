import type { ReactElement } from "react";

import { EditorScreen } from "@/features/editor";
import { DrawingGate } from "@/features/gallery";

export { CrashScreen as ErrorBoundary } from "@/components/crash-screen";

export default function DrawingRoute(): ReactElement {
  return (
    <DrawingGate>
      {({ name, session }) => <EditorScreen name={name} session={session} />}
    </DrawingGate>
  );
}
