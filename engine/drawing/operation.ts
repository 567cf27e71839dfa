import type { Drawing } from "./drawing";
import type { DrawingElement, ElementId } from "./element";
import type { Layer, LayerId, MaskLayer } from "./layer";

type EditableFields<Target> = Target extends unknown
  ? Partial<Omit<Target, "id" | "kind" | "elements" | "children" | "mask">>
  : never;

export type LayerChanges = EditableFields<Layer | MaskLayer>;

export interface LayerPosition {
  /** Null for the root of the layer tree. */
  readonly parentId: LayerId | null;
  /** The index among the siblings after the operation, bottom first. */
  readonly index: number;
}

/** The primitives from which every change to a drawing is composed. */
export type Operation =
  | {
      readonly kind: "addElements";
      readonly layerId: LayerId;
      readonly elements: readonly DrawingElement[];
    }
  | {
      readonly kind: "removeElements";
      readonly layerId: LayerId;
      readonly elementIds: readonly ElementId[];
    }
  /** Each element replaces the one with the same id. */
  | {
      readonly kind: "replaceElements";
      readonly layerId: LayerId;
      readonly elements: readonly DrawingElement[];
    }
  | { readonly kind: "insertLayer"; readonly layer: Layer; readonly position: LayerPosition }
  | { readonly kind: "removeLayer"; readonly layerId: LayerId }
  | { readonly kind: "moveLayer"; readonly layerId: LayerId; readonly position: LayerPosition }
  | { readonly kind: "updateLayer"; readonly layerId: LayerId; readonly changes: LayerChanges }
  | { readonly kind: "setMask"; readonly layerId: LayerId; readonly mask: MaskLayer | null }
  | { readonly kind: "updateDrawing"; readonly changes: Partial<Omit<Drawing, "layers">> }
  | { readonly kind: "replaceDrawing"; readonly drawing: Drawing }
  | { readonly kind: "batch"; readonly operations: readonly Operation[] };
