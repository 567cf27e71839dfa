import type { ReactElement } from "react";

import { FloatingLabel } from "@/components/floating-bars";
import { ModeHeader } from "@/components/mode-header";
import { formatHexColor } from "@/engine/color/color-conversion";
import type { ColorSample } from "@/engine/tools/eyedropper-tool";
import { useColorSample } from "@/features/color/store/color-sample-store";
import { useEditorUi } from "@/store/editor-store";

import { Magnifier } from "./magnifier";

function describeSample(sample: ColorSample | null): string {
  if (!sample) return "Touch a color to pick it";
  return sample.color ? formatHexColor(sample.color) : "No color here";
}

export function EyedropperControls(): ReactElement {
  const exitMode = useEditorUi((state) => state.exitMode);
  const sample = useColorSample((state) => state.sample);

  return (
    <>
      <ModeHeader onClose={exitMode} center={<FloatingLabel text={describeSample(sample)} />} />
      <Magnifier sample={sample} />
    </>
  );
}
