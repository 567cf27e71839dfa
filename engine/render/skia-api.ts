import type { Skia } from "@shopify/react-native-skia";

// The package root imports React Native. This subpath holds only types and enums, so it also loads in Node.
export {
  AlphaType,
  BlendMode as SkiaBlendMode,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PathOp,
  PathVerb,
  SaveLayerFlag,
  TileMode,
  VertexMode,
} from "@shopify/react-native-skia/lib/commonjs/skia/types";

/** `Recorder` belongs to the React renderer of the package, which the engine does not use. */
export type SkiaApi = Omit<typeof Skia, "Recorder">;
