import type { ContentBlob } from "@/engine/content-blob";
import type { Point, Size } from "@/engine/geometry/point";

export interface Symmetry {
  /** "vertical" and "horizontal" name the direction of the mirror axis. */
  readonly kind: "vertical" | "horizontal" | "radial";
  readonly center: Point;
  /** The count of rotated copies of a radial symmetry. */
  readonly segmentCount: number;
}

/** In canvas coordinates. */
export interface Guides {
  /** 0 to 3 points. The first two define the horizon. */
  readonly vanishingPoints: readonly Point[];
  readonly symmetry: Symmetry | null;
  readonly gridSpacingPx: number | null;
  /** If true, strokes follow the nearest direction of the perspective or the grid. */
  readonly snapsStrokes: boolean;
  readonly opacity: number;
}

export type ReferenceContent =
  | { readonly kind: "canvas" }
  | { readonly kind: "pose"; readonly poseName: string; readonly mirrored: boolean }
  | ({ readonly kind: "image"; readonly image: ContentBlob } & Size);

export interface ReferenceWindow {
  readonly id: number;
  readonly content: ReferenceContent;
  /** Fractions of the distance that the window can travel, so that it fits any screen. */
  readonly position: Point;
  /** In screen points. */
  readonly size: Size;
}

/** Drawing aids. They are saved in the drawing file, but are neither undone nor exported. */
export interface Workspace {
  readonly guides: Guides;
  /** Back to front. */
  readonly referenceWindows: readonly ReferenceWindow[];
}

export const EMPTY_WORKSPACE: Workspace = {
  guides: {
    vanishingPoints: [],
    symmetry: null,
    gridSpacingPx: null,
    snapsStrokes: false,
    opacity: 0.6,
  },
  referenceWindows: [],
};
