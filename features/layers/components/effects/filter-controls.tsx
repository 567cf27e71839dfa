import type { ReactElement } from "react";

import { LabeledSlider } from "@/components/labeled-slider";
import type { FilterParams } from "@/engine/drawing/layer-effect";

import { bindControl, type EffectControlsProps } from "./effect-controls-props";

const MAX_RADIUS_PX = { blur: 250, sharpen: 50 };
const MAX_AMOUNT = { sharpen: 5, noise: 1 };
const LENGTH_SLIDER_PROPS = {
  min: 0.5,
  step: 0.5,
  exponent: 2.5,
  formatValue: (lengthPx: number) => `${lengthPx} px`,
};

export function FilterControls({
  params,
  ...listeners
}: EffectControlsProps<FilterParams>): ReactElement {
  return (
    <>
      {params.kind !== "blur" && (
        <LabeledSlider
          label="Amount"
          min={0}
          max={MAX_AMOUNT[params.kind]}
          step={0.01}
          value={params.amount}
          {...bindControl(listeners, (amount) => ({ ...params, amount }))}
        />
      )}
      {params.kind === "noise" ? (
        <LabeledSlider
          label="Grain size"
          {...LENGTH_SLIDER_PROPS}
          max={32}
          value={params.sizePx}
          {...bindControl(listeners, (sizePx) => ({ ...params, sizePx }))}
        />
      ) : (
        <LabeledSlider
          label="Radius"
          {...LENGTH_SLIDER_PROPS}
          max={MAX_RADIUS_PX[params.kind]}
          value={params.radiusPx}
          {...bindControl(listeners, (radiusPx) => ({ ...params, radiusPx }))}
        />
      )}
    </>
  );
}
