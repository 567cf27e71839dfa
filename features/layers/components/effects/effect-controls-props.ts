import type { EffectParams } from "@/engine/drawing/layer-effect";

export interface EffectListeners {
  /** Previews `params` on the canvas. */
  readonly onChange: (params: EffectParams) => void;
  /** Records `params` as one history step. */
  readonly onCommit: (params: EffectParams) => void;
}

export interface EffectControlsProps<Params extends EffectParams> extends EffectListeners {
  readonly params: Params;
}

/** Returns the listeners of a control whose value `createParams` turns into effect parameters. */
export function bindControl<Value = number>(
  { onChange, onCommit }: EffectListeners,
  createParams: (value: Value) => EffectParams,
): Record<keyof EffectListeners, (value: Value) => void> {
  return {
    onChange: (value) => onChange(createParams(value)),
    onCommit: (value) => onCommit(createParams(value)),
  };
}
