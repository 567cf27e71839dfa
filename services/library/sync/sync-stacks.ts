import { parseStackMetadataPath } from "@/services/library/library-path";
import { encodeStackMetadata, readStackOrder } from "@/services/library/stack-metadata";

import type { SyncPass } from "./sync-pass";

/** Lists deleted stacks first: on a case-insensitive volume, a renamed stack's path is the same file. */
export function listStackMetadataPaths({ catalog, state, auxiliaryPaths }: SyncPass): string[] {
  const localOrders = catalog.getStackOrders();
  const knownPaths = new Set([
    ...state.stackOrders.keys(),
    ...auxiliaryPaths.filter(parseStackMetadataPath),
  ]);
  return [...[...knownPaths].filter((path) => !localOrders.has(path)), ...localOrders.keys()];
}

/** An undefined order stands for a missing file. If both sides changed, the local one prevails. */
export async function syncStackMetadata(pass: SyncPass, path: string): Promise<void> {
  const { catalog, remoteStore, state, auxiliaryPaths } = pass;
  const localOrder = catalog.getStackOrders().get(path);
  const remoteOrder = auxiliaryPaths.includes(path)
    ? await readStackOrder(remoteStore, path)
    : undefined;
  const isLocalChanged = localOrder !== state.stackOrders.get(path);
  const order = isLocalChanged || remoteOrder === null ? localOrder : remoteOrder;

  if (order !== localOrder) await catalog.writeStackOrder(path, order);
  if (order === undefined) {
    if (remoteOrder !== undefined) await remoteStore.delete(path);
    state.stackOrders.delete(path);
  } else {
    if (order !== remoteOrder) await remoteStore.write(path, encodeStackMetadata(order));
    state.stackOrders.set(path, order);
  }
}
