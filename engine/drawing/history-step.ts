export interface StepLabel {
  /** Selects the icon in the History panel. */
  readonly category:
    "paint" | "erase" | "fill" | "restyle" | "transform" | "edit" | "layer" | "canvas";
  /** User-facing text, such as "Studio Ink stroke". */
  readonly title: string;
  /** User-facing text, usually the name of the changed layer. */
  readonly detail: string;
}
