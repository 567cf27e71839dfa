import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ActionRow } from "@/components/action-row";
import { FloatingFooter } from "@/components/floating-bars";
import { formatRadiansAsDegrees } from "@/components/format-text";
import { DraftModeHeader } from "@/components/mode-header";
import { ModePanel } from "@/components/mode-panel";
import { SegmentedControl } from "@/components/segmented-control";
import type { SelectOption } from "@/components/select-option";
import { normalizeAngle } from "@/engine/geometry/scalar";
import {
  getBoxRotationRad,
  listTransformHandles,
  type TransformMode,
} from "@/engine/tools/transform/transform-handles";
import type { TransformSession, TransformState } from "@/engine/tools/transform/transform-session";
import {
  flipHorizontally,
  flipVertically,
  resetTransform,
  rotateQuarterTurn,
} from "@/engine/tools/transform/transform-tool";

const MODE_OPTIONS: readonly SelectOption<TransformMode>[] = [
  { value: "uniform", label: "Uniform" },
  { value: "free", label: "Free" },
  { value: "distort", label: "Distort" },
  { value: "warp", label: "Warp" },
];

interface TransformControlsProps {
  readonly session: TransformSession;
}

/** Shows the angle while the rotation handle is held. */
function getTitle({ transform, mode, heldHandleIndex }: TransformState): string {
  const isRotating =
    heldHandleIndex !== null &&
    listTransformHandles(transform, mode, 1)[heldHandleIndex]?.kind === "rotate";
  if (!isRotating) return "Transform";
  return formatRadiansAsDegrees(normalizeAngle(getBoxRotationRad(transform)));
}

function TransformHeader({ session }: TransformControlsProps): ReactElement {
  const title = useStore(session.store, getTitle);
  return <DraftModeHeader title={title} onCancel={session.cancel} onDone={session.commit} />;
}

export function TransformControls({ session }: TransformControlsProps): ReactElement {
  return (
    <>
      <TransformHeader session={session} />
      <FloatingFooter>
        <ModePanel>
          <SegmentedControl
            accessibilityLabel="Transform mode"
            options={MODE_OPTIONS}
            value={useStore(session.store, (state) => state.mode)}
            onChange={(mode) => session.store.setState({ mode })}
          />
          <ActionRow
            actions={[
              {
                label: "Flip Across",
                icon: "material:flip-horizontal",
                onPress: () => flipHorizontally(session),
              },
              {
                label: "Flip Down",
                icon: "material:flip-vertical",
                onPress: () => flipVertically(session),
              },
              {
                label: "Rotate 90°",
                icon: "material:rotate-right",
                onPress: () => rotateQuarterTurn(session),
              },
              { label: "Reset", icon: "refresh-outline", onPress: () => resetTransform(session) },
            ]}
          />
        </ModePanel>
      </FloatingFooter>
    </>
  );
}
