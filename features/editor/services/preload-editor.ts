import { awaitPromise, type Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import { getBrushLibraryStore, openHiddenPad, warmUpPaintTool } from "@/features/brushes";
import type { Services } from "@/services/services";

import { createEditorScope } from "./editor-scope";

/** Lets the gallery list its drawings and show their thumbnails first. */
const PRELOAD_DELAY_MS = 800;

function* preloadEditor(services: Services): Job {
  getBrushLibraryStore(services);
  yield;
  const { session } = yield* awaitPromise(openHiddenPad(services));
  yield;
  const scope = createEditorScope(services, session, "");
  yield;
  yield* warmUpPaintTool("brush", scope);
}

/**
 * Loads the editor's modules, stores and brushes in the background after a launch, so that opening the
 * first drawing does not wait for them. Returns a function that cancels it.
 */
export function scheduleEditorPreload(services: Services): () => void {
  const preloadJob = createRestartableJob(services.scheduler);
  const timeoutId = setTimeout(() => preloadJob.start(preloadEditor(services)), PRELOAD_DELAY_MS);
  return () => {
    clearTimeout(timeoutId);
    preloadJob.cancel();
  };
}
