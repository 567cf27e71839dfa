import { useState } from "react";

import { useServices } from "@/context/services-context";
import { addSampleDrawings } from "@/features/gallery/services/sample-drawings";

import { useRunCommand } from "./use-run-command";

interface AddSamplesCommand {
  readonly isAdding: boolean;
  addSamples(): void;
}

/** A failure shows an error notice and does not call `onAdded`. */
export function useAddSamples(onAdded?: () => void): AddSamplesCommand {
  const services = useServices();
  const runCommand = useRunCommand();
  const [isAdding, setIsAdding] = useState(false);

  async function addSamples(): Promise<void> {
    setIsAdding(true);
    await addSampleDrawings(services).finally(() => setIsAdding(false));
    onAdded?.();
  }

  return { isAdding, addSamples: () => runCommand(addSamples) };
}
