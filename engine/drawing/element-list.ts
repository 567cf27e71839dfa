import type { DrawingElement } from "./element";

/** Holds 1 to 256 elements in ascending id order. */
export type ElementChunk = readonly DrawingElement[];

/** Elements in ascending id order. A change replaces only the chunks that it touches. */
export type ElementList = readonly ElementChunk[];
