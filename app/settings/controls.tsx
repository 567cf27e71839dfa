import type { ReactElement } from "react";

import { ControlsScreen } from "@/features/controls";
import { EDITOR_ACTIONS } from "@/features/editor";

export default function ControlsRoute(): ReactElement {
  return <ControlsScreen actions={EDITOR_ACTIONS} />;
}
