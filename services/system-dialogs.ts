import { defineAppSingleton } from "./app-singleton";
import type { Services } from "./services";

const getDialogState = defineAppSingleton(() => ({ openDialogCount: 0 }));

/**
 * Runs `showDialog`, which presents a system picker, share sheet or permission prompt. Android runs
 * each as another activity, so the app enters the background although the user has not left it.
 */
export async function runSystemDialog<Result>(
  services: Services,
  showDialog: () => Promise<Result>,
): Promise<Result> {
  const state = getDialogState(services);
  state.openDialogCount++;
  try {
    return await showDialog();
  } finally {
    state.openDialogCount--;
  }
}

export function isSystemDialogOpen(services: Services): boolean {
  return getDialogState(services).openDialogCount > 0;
}
