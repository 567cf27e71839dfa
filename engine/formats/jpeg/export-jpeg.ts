import { concatenateBytes } from "@/engine/bytes";
import type { ByteSink } from "@/engine/formats/export/byte-sink";
import {
  type ExportSource,
  fitsNativeEncoder,
  getOutputDpi,
  getOutputSize,
  QUALITY_PERCENTAGES,
} from "@/engine/formats/export/export-source";
import { loadOutputProfile, type OutputProfile } from "@/engine/formats/export/output-profile";
import { processStrips } from "@/engine/formats/export/render-strips";
import type { Job } from "@/engine/jobs/job";
import { encodeJpeg } from "@/engine/render/pixel-image";

import {
  encodeAdobeSegment,
  encodeExifSegment,
  encodeFrameSegments,
  encodeIccSegments,
  encodeJfifSegment,
  END_OF_IMAGE,
  skipMetadataSegments,
  START_OF_IMAGE,
} from "./jpeg-segments";
import { computeQuantizationSteps } from "./jpeg-tables";
import { createScanEncoder, INVERTED_CMYK_COMPONENTS, YCBCR_COMPONENTS } from "./scan-encoder";

function* writeSkiaFrame(source: ExportSource, profile: OutputProfile, sink: ByteSink): Job {
  const image = yield* profile.renderSamples(source);
  const jpeg = encodeJpeg(source.context.skia, image, QUALITY_PERCENTAGES[source.quality]);
  yield* sink.write(skipMetadataSegments(jpeg));
}

function* writeStreamedFrame(source: ExportSource, profile: OutputProfile, sink: ByteSink): Job {
  const isCmyk = source.colorSpace === "cmyk";
  const components = isCmyk ? INVERTED_CMYK_COMPONENTS : YCBCR_COMPONENTS;
  const quantizationSteps = computeQuantizationSteps(QUALITY_PERCENTAGES[source.quality]);
  const scanEncoder = createScanEncoder(components, quantizationSteps, sink);
  if (isCmyk) yield* sink.write(encodeAdobeSegment());
  yield* sink.write(
    encodeFrameSegments(getOutputSize(source), components.length, quantizationSteps),
  );
  yield* processStrips(source, profile.renderSamples, scanEncoder.writeStrip);
  yield* scanEncoder.finishScan();
  yield* sink.write(END_OF_IMAGE);
}

/** Skia's encoder is much faster, but it always subsamples chroma and cannot write CMYK. */
export function* writeJpeg(
  source: ExportSource,
  profile: OutputProfile,
  metadataSegments: readonly Uint8Array[],
  sink: ByteSink,
): Job {
  const canUseSkia =
    source.colorSpace !== "cmyk" && source.quality !== "maximum" && fitsNativeEncoder(source);
  const writeFrame = canUseSkia ? writeSkiaFrame : writeStreamedFrame;
  yield* sink.write(concatenateBytes([START_OF_IMAGE, ...metadataSegments]));
  yield* writeFrame(source, profile, sink);
}

export function* exportJpeg(source: ExportSource, sink: ByteSink): Job {
  const profile = yield* loadOutputProfile(source);
  const encodeResolution = source.colorSpace === "cmyk" ? encodeExifSegment : encodeJfifSegment;
  const metadataSegments = [
    encodeResolution(getOutputDpi(source)),
    ...encodeIccSegments(profile.iccProfile),
  ];
  yield* writeJpeg(source, profile, metadataSegments, sink);
}
