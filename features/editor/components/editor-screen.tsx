import { type ReactElement, useState } from "react";

import { useServices } from "@/context/services-context";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { createEditorScope } from "@/features/editor/services/editor-scope";
import { EditorScopeContext } from "@/store/editor-store";

import { EditorWorkspace } from "./editor-workspace";

interface EditorScreenProps {
  readonly name: string;
  /** Must not change while the screen is mounted. */
  readonly session: DrawingSession;
}

export function EditorScreen({ name, session }: EditorScreenProps): ReactElement {
  const services = useServices();
  const [scope] = useState(() => createEditorScope(services, session, name));

  return (
    <EditorScopeContext value={scope}>
      <EditorWorkspace />
    </EditorScopeContext>
  );
}
