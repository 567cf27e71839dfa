import type { Brush } from "@/engine/brush/brush";
import type { Color, ColorProfile } from "@/engine/color/color";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Layer } from "@/engine/drawing/layer";
import type { ZipArchive } from "@/engine/formats/zip/read-zip";
import type { Job } from "@/engine/jobs/job";
import type { RenderContext } from "@/engine/render/render-context";

export interface InputFile {
  readonly name: string;
  readonly bytes: Uint8Array;
  /** The material and image files that were picked together with an OBJ file. */
  readonly companions?: readonly InputFile[];
}

export interface ImportSource extends InputFile {
  /** `name` without its extension. */
  readonly baseName: string;
  /** Has no entries unless `bytes` is a ZIP file. */
  readonly archive: ZipArchive;
}

export interface ImportContext {
  readonly renderContext: RenderContext;
  /** Resolves with the primary image as an upright PNG. */
  readonly convertHeicToPng: (bytes: Uint8Array) => Promise<Uint8Array>;
  /** The profile to which an image is converted. The default is the nearest to its own. */
  readonly colorProfile?: ColorProfile;
}

/** User-facing text about something that an import could not reproduce. */
export interface ImportChange {
  /** The name of the layer, brush or file. */
  readonly subject: string;
  readonly description: string;
}

interface ImportedContentBase {
  readonly name: string;
  readonly changes: readonly ImportChange[];
}

export interface ImportedDrawing extends ImportedContentBase {
  readonly kind: "drawing";
  readonly drawing: Drawing;
  /** Defined if the file holds a flattened picture. The id of the layer is unused in `drawing`. */
  readonly readMergedLayer?: () => Job<Layer>;
}

/** `drawing` has the size of the image, and one paint layer. */
export interface ImportedImage extends ImportedContentBase {
  readonly kind: "image";
  readonly drawing: Drawing;
}

/** The bytes of a .filbert file. */
export interface ImportedDrawingFile extends ImportedContentBase {
  readonly kind: "drawingFile";
  readonly bytes: Uint8Array;
}

export type ImportedBrush = Omit<Brush, "id" | "category">;

export interface ImportedBrushes extends ImportedContentBase {
  readonly kind: "brushes";
  readonly brushes: readonly ImportedBrush[];
}

export interface ImportedPalette extends ImportedContentBase {
  readonly kind: "palette";
  readonly colors: readonly { readonly color: Color; readonly colorProfile: ColorProfile }[];
}

export type ImportedContent =
  ImportedDrawing | ImportedImage | ImportedDrawingFile | ImportedBrushes | ImportedPalette;

export type Importer = (source: ImportSource, context: ImportContext) => Job<ImportedContent>;
