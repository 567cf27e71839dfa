import { z } from "zod";

import { decodeJson, encodeJson } from "@/services/library/json-bytes";
import type { LocalStore } from "@/services/library/local-store";
import { stackMetadataSchema, type StackMetadata } from "@/services/library/stack-metadata";

export const SYNC_STATE_PATH = ".sync-state.json";

const syncedDrawingSchema = z.object({
  path: z.string(),
  version: z.string(),
  /** The move markers that other drawings had left at `path` before this one was synced. */
  earlierMarkers: z.array(z.string()).default([]),
});
const syncStateSchema = z.object({
  drawings: z.array(z.tuple([z.string(), syncedDrawingSchema])),
  stacks: z.array(z.tuple([z.string(), stackMetadataSchema])),
});

/** What both sides held after the last sync: the base of each three-way comparison. */
export interface SyncState {
  /** Keyed by drawing id. */
  readonly drawings: Map<string, z.infer<typeof syncedDrawingSchema>>;
  /** Keyed by the path of the stack's metadata file. */
  readonly stacks: Map<string, StackMetadata>;
}

export async function loadSyncState(files: LocalStore): Promise<SyncState> {
  const isSaved = (await files.getInfo(SYNC_STATE_PATH)) !== null;
  const saved = isSaved ? decodeJson(await files.read(SYNC_STATE_PATH), syncStateSchema) : null;
  return { drawings: new Map(saved?.drawings), stacks: new Map(saved?.stacks) };
}

/** Runs `task` and saves its changes to the state, also if it rejects. */
export async function updateSyncState<Result>(
  files: LocalStore,
  task: (state: SyncState) => Promise<Result>,
): Promise<Result> {
  const state = await loadSyncState(files);
  const initialJson = JSON.stringify(serializeState(state));
  try {
    return await task(state);
  } finally {
    const serializedState = serializeState(state);
    if (JSON.stringify(serializedState) !== initialJson) {
      await files.replace(SYNC_STATE_PATH, encodeJson(serializedState));
    }
  }
}

function serializeState({ drawings, stacks }: SyncState): z.infer<typeof syncStateSchema> {
  return { drawings: [...drawings], stacks: [...stacks] };
}
