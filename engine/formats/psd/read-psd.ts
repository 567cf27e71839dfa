import { initializeCanvas, type Layer as PsdLayer, type Psd, readPsd } from "ag-psd";

import { createDataView } from "@/engine/bytes";
import {
  checkCanvasSize,
  checkLimit,
  ImportError,
  type ImportErrorReason,
} from "@/engine/formats/import/import-error";
import type { LayerImport } from "@/engine/formats/import/layer-import";
import { CHANNEL_COUNT } from "@/engine/render/pixel-image";

/** From "File Header Section" in the Adobe Photoshop File Formats Specification. */
const HEADER_OFFSETS = { height: 14, width: 18, colorMode: 24 };
const UNSUPPORTED_COLOR_MODES: Partial<Record<number, ImportErrorReason>> = {
  7: "multichannelMode",
  8: "duotoneMode",
  9: "labMode",
};

export interface PsdImport extends LayerImport {
  readonly psd: Psd;
}

// By default, ag-psd allocates pixels through the DOM.
initializeCanvas(
  (width, height) => {
    throw new Error(`no canvas is available for width ${width}, height ${height}`);
  },
  (width, height) => ({
    width,
    height,
    colorSpace: "srgb",
    data: new Uint8ClampedArray(width * height * CHANNEL_COUNT),
  }),
);

function checkHeader(bytes: Uint8Array): void {
  const view = createDataView(bytes);
  const colorMode = view.getUint16(HEADER_OFFSETS.colorMode);
  const reason = UNSUPPORTED_COLOR_MODES[colorMode];
  if (reason) throw new ImportError(reason, `colorMode ${colorMode} is unsupported`);
  checkCanvasSize({
    width: view.getUint32(HEADER_OFFSETS.width),
    height: view.getUint32(HEADER_OFFSETS.height),
  });
}

function countLayers(layers: readonly PsdLayer[], nestingDepth: number): number {
  checkLimit("nestingDepth", nestingDepth);
  return layers.reduce(
    (count, { children }) => count + (children ? countLayers(children, nestingDepth + 1) : 0),
    layers.length,
  );
}

/** Parses the layer tree. The pixels stay compressed, as views of `bytes`. */
export function readPsdStructure(bytes: Uint8Array): Psd {
  checkHeader(bytes);
  const psd = readPsd(bytes, {
    useRawData: true,
    useRawThumbnail: true,
    useImageData: true,
    skipLinkedFilesData: true,
  });
  checkLimit("layerCount", countLayers(psd.children ?? [], 0));
  return psd;
}
