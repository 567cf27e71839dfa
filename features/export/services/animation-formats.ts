import { isAnimated } from "@/engine/animation/timeline";
import { FrameRangeSliders } from "@/features/export/components/frame-range-sliders";

import { createAnimationPlan } from "./animation-plan";
import {
  APNG_ENCODER,
  createProresEncoder,
  GIF_ENCODER,
  HEVC_ENCODER,
  IMAGE_SEQUENCE_ENCODER,
} from "./clip-encoders";
import type { ExportFormat, ExportPlan, ExportRequest } from "./export-format";
import { createChoices } from "./still-options";

function createProresPlan(request: ExportRequest): ExportPlan {
  const { proresProfile } = request.settings;
  const plan = createAnimationPlan(createProresEncoder(proresProfile), request);
  const choices = createChoices("proresProfile", ["422", "4444"], proresProfile, (profile) => ({
    label: profile,
    description: profile === "422" ? "For video editing" : "Full color, with transparency",
  }));
  return { ...plan, options: [{ kind: "list", label: "Profile", choices }, ...plan.options] };
}

const SHARED_FIELDS = {
  category: "Animation",
  isAvailable: isAnimated,
  Controls: FrameRangeSliders,
};

export const ANIMATION_FORMATS: readonly ExportFormat[] = [
  {
    ...SHARED_FIELDS,
    id: "hevc",
    label: "HEVC",
    mimeType: "video/mp4",
    canSaveToPhotos: true,
    createPlan: (request) => createAnimationPlan(HEVC_ENCODER, request),
  },
  {
    ...SHARED_FIELDS,
    id: "gif",
    label: "GIF",
    mimeType: "image/gif",
    canSaveToPhotos: true,
    createPlan: (request) => createAnimationPlan(GIF_ENCODER, request),
  },
  {
    ...SHARED_FIELDS,
    id: "apng",
    label: "APNG",
    mimeType: "image/png",
    canSaveToPhotos: false,
    createPlan: (request) => createAnimationPlan(APNG_ENCODER, request),
  },
  {
    ...SHARED_FIELDS,
    id: "prores",
    label: "ProRes",
    mimeType: "video/quicktime",
    canSaveToPhotos: false,
    createPlan: createProresPlan,
  },
  {
    ...SHARED_FIELDS,
    id: "frames",
    label: "Frames",
    mimeType: "image/png",
    canSaveToPhotos: false,
    createPlan: (request) => createAnimationPlan(IMAGE_SEQUENCE_ENCODER, request),
  },
];
