import {
  type ExportSource,
  fitsNativeEncoder,
  getOutputDpi,
  getRenderProfile,
  QUALITY_PERCENTAGES,
} from "@/engine/formats/export/export-source";
import { renderOpaquePixels } from "@/engine/formats/export/render-opaque-pixels";
import { STILL_FORMATS } from "@/engine/formats/export/still-formats";
import { awaitPromise, type Job } from "@/engine/jobs/job";
import { runPart } from "@/engine/jobs/progress";
import type { HeicEncoder } from "@/services/heic-encoder";

import type { ExportPlan, ExportRequest } from "./export-format";
import { createStillPlan } from "./still-plan";

function* encodeWithSystem(encoder: HeicEncoder, source: ExportSource, path: string): Job<boolean> {
  const image = yield* renderOpaquePixels(source);
  const options = {
    colorProfile: getRenderProfile(source),
    dpi: getOutputDpi(source),
    qualityPercent: QUALITY_PERCENTAGES[source.quality],
  };
  return yield* awaitPromise(encoder.encodeToFile(image, options, path));
}

/** Prefers the system's encoder, which compresses but subsamples chroma, to the software one. */
export function createHeicPlan(request: ExportRequest): ExportPlan {
  const plan = createStillPlan(STILL_FORMATS.heic, request, "heicQuality");
  const { source, fileName } = plan;
  if (source.quality === "maximum")
    return {
      ...plan,
      note: "At Maximum, a HEIC file is very large, and some phones can’t open it.",
    };
  if (!fitsNativeEncoder(source))
    return { ...plan, note: "At this size, a HEIC file isn’t compressed. JPEG is much smaller." };
  return {
    ...plan,
    *writeFiles(outputDirectory) {
      const systemJob = encodeWithSystem(
        request.scope.services.heicEncoder,
        source,
        outputDirectory.getPath(fileName),
      );
      if (yield* runPart(systemJob, 0, 2)) return;
      yield* runPart(plan.writeFiles(outputDirectory), 1, 2);
      return "This device couldn’t compress the HEIC file, so it is large.";
    },
  };
}
