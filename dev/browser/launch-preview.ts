import { registerApp } from "@/register-app";

import { createBrowserServices } from "./browser-services";
import type { PreviewOptions } from "./preview-options";

export async function launchPreview(options: PreviewOptions): Promise<void> {
  registerApp(createBrowserServices(options));
}
