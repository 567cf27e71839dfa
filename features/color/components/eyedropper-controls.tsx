import type { ReactElement } from "react";

import { FloatingHeader, FloatingLabel } from "@/components/floating-bars";
import { IconButton } from "@/components/icon-button";
import { useBackButton } from "@/components/use-back-button";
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
  useBackButton(exitMode);

  return (
    <>
      <FloatingHeader
        leading={
          <IconButton
            variant="floating"
            icon="close"
            accessibilityLabel="Cancel"
            onPress={exitMode}
          />
        }
        center={<FloatingLabel text={describeSample(sample)} />}
      />
      <Magnifier sample={sample} />
    </>
  );
}
