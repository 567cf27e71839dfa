import { getLayerElements } from "@/test/support/drawing-builders";
import { commitFills, createSavedSession } from "@/test/support/drawing-session";

import { guardSnapshots } from "./guard-snapshots";

/** Returns a session at step 1 of 5. */
async function createGuardedSession(snapshotCursor: number, isConfirmed: boolean) {
  const { session } = await createSavedSession(5);
  session.setSnapshot({ historyCursor: snapshotCursor, name: "Inked", thumbnail: null });
  session.jumpToStep(1);
  const confirmLoss = jest.fn(async () => isConfirmed);
  return { session, guarded: guardSnapshots(session, confirmLoss), confirmLoss };
}

test("a step that drops no snapshot commits without asking", async () => {
  const { guarded, confirmLoss } = await createGuardedSession(1, false);

  commitFills(guarded, 1);

  expect(confirmLoss).not.toHaveBeenCalled();
  expect(guarded.getState().stepCount).toBe(2);
});

test("an unconfirmed step shows but is not saved", async () => {
  const { session, guarded } = await createGuardedSession(4, true);

  commitFills(guarded, 1);

  expect(getLayerElements(guarded.getState().drawing)).toHaveLength(2);
  expect(session.getState()).toMatchObject({ stepCount: 5, historyCursor: 1 });
});

test("one confirmation commits all the steps that were waiting", async () => {
  const { guarded, confirmLoss } = await createGuardedSession(4, true);

  commitFills(guarded, 2);
  await guarded.flush();

  expect(confirmLoss).toHaveBeenCalledTimes(1);
  expect(guarded.getState()).toMatchObject({ stepCount: 3, snapshots: [] });
});

test("declining discards the step and keeps the snapshot", async () => {
  const { guarded } = await createGuardedSession(4, false);

  commitFills(guarded, 1);
  await guarded.flush();

  expect(getLayerElements(guarded.getState().drawing)).toHaveLength(1);
  expect(guarded.getState()).toMatchObject({ stepCount: 5, snapshots: [{ name: "Inked" }] });
});
