/** One choice of a single-selection control. */
export interface SelectOption<Value> {
  readonly value: Value;
  readonly label: string;
}

export interface SelectProps<Value> {
  readonly accessibilityLabel: string;
  readonly options: readonly SelectOption<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}
