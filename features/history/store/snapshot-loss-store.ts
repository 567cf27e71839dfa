import { createStore } from "zustand";

import type { Snapshot } from "@/engine/drawing/history-step";
import type { DrawingSession } from "@/engine/file/drawing-session";
import { guardSnapshots } from "@/engine/file/guard-snapshots";
import type { Services } from "@/services/services";
import { defineAppStore } from "@/store/define-store";

interface SnapshotLossRequest {
  readonly snapshots: readonly Snapshot[];
  readonly respond: (isConfirmed: boolean) => void;
}

const { getStore, useSelector } = defineAppStore(() =>
  createStore<{ readonly request: SnapshotLossRequest | null }>(() => ({ request: null })),
);

export function useSnapshotLossRequest(): SnapshotLossRequest | null {
  return useSelector((state) => state.request);
}

/** Returns `session` changed to ask through `SnapshotLossDialog` before a step drops a snapshot. */
export function addSnapshotLossPrompt(services: Services, session: DrawingSession): DrawingSession {
  const store = getStore(services);
  return guardSnapshots(session, async (snapshots) => {
    const isConfirmed = await new Promise<boolean>((respond) =>
      store.setState({ request: { snapshots, respond } }),
    );
    store.setState({ request: null });
    return isConfirmed;
  });
}
