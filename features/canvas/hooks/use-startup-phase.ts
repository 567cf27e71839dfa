import { useEffect, useState } from "react";

import { useServices } from "@/context/services-context";

const SURFACE_STARTUP_DURATION_MS = 400;

/**
 * The first frame has only the controls and the pointer input, so that starting the GPU surface does
 * not delay them. Until "started", the thumbnail beneath the editor shows through.
 */
type StartupPhase = "controls" | "surface" | "started";

/** Also suspends background jobs until the phase is "started". */
export function useStartupPhase(): StartupPhase {
  const { scheduler } = useServices();
  const [phase, setPhase] = useState<StartupPhase>("controls");

  useEffect(() => {
    const resumeBackgroundJobs = scheduler.suspendBackgroundJobs();
    // The second callback runs after the first frame.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(startSurface);
    });
    let timer: ReturnType<typeof setTimeout> | undefined;

    function startSurface(): void {
      setPhase("surface");
      timer = setTimeout(() => {
        setPhase("started");
        resumeBackgroundJobs();
      }, SURFACE_STARTUP_DURATION_MS);
    }

    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timer);
      resumeBackgroundJobs();
    };
  }, [scheduler]);

  return phase;
}
