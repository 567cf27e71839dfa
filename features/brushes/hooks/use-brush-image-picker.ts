import { useState } from "react";

import { useServices } from "@/context/services-context";
import type { ContentBlob } from "@/engine/content-blob";
import { type BrushImageKind, createBrushImage } from "@/engine/render/brush-image";
import { runSystemDialog } from "@/services/system-dialogs";
import { useShowNotice } from "@/store/notice-store";

const FAILURE_NOTICE = {
  title: "This picture couldn’t be read",
  message: "Choose a PNG or JPEG picture.",
  isError: true,
};

interface BrushImagePicker {
  readonly isConverting: boolean;
  readonly pickImage: () => Promise<void>;
}

export function useBrushImagePicker(
  kind: BrushImageKind,
  onPicked: (image: ContentBlob) => void,
): BrushImagePicker {
  const services = useServices();
  const { imagePicker, renderContext, scheduler } = services;
  const showNotice = useShowNotice();
  const [isConverting, setIsConverting] = useState(false);

  async function pickImage(): Promise<void> {
    try {
      const picked = await runSystemDialog(services, () => imagePicker.pickImage());
      if (!picked) return;
      setIsConverting(true);
      const image = await scheduler.runJob(createBrushImage(renderContext, picked.bytes, kind));
      if (image) onPicked(image);
      else showNotice(FAILURE_NOTICE);
    } catch {
      showNotice(FAILURE_NOTICE);
    } finally {
      setIsConverting(false);
    }
  }

  return { isConverting, pickImage };
}
