import { applyOperation } from "@/engine/drawing/apply-operation";
import type { Drawing } from "@/engine/drawing/drawing";
import type { Snapshot, StepLabel } from "@/engine/drawing/history-step";
import type { Operation } from "@/engine/drawing/operation";

import type { DrawingSession } from "./drawing-session";

interface UnconfirmedStep {
  readonly operation: Operation;
  readonly label: StepLabel;
  /** The result of `operation`. */
  readonly drawing: Drawing;
}

/**
 * Returns `session` changed so that a step that would drop snapshots is saved only if `confirmLoss`
 * resolves with true. Until then the state shows its drawing, so that tools need not wait.
 */
export function guardSnapshots(
  session: DrawingSession,
  confirmLoss: (snapshots: readonly Snapshot[]) => Promise<boolean>,
): DrawingSession {
  const listeners = new Set<() => void>();
  let unconfirmedSteps: UnconfirmedStep[] = [];
  let state = session.getState();
  session.subscribe(publishState);

  function publishState(): void {
    const sessionState = session.getState();
    state = { ...sessionState, drawing: unconfirmedSteps.at(-1)?.drawing ?? sessionState.drawing };
    for (const listener of [...listeners]) listener();
  }

  function settleSteps(isConfirmed: boolean): void {
    if (isConfirmed)
      unconfirmedSteps.forEach((step) => session.commitOperation(step.operation, step.label));
    unconfirmedSteps = [];
    publishState();
  }

  function ignoreWhileUnconfirmed<Args extends unknown[]>(
    action: (...args: Args) => void,
  ): (...args: Args) => void {
    return (...args) => {
      if (unconfirmedSteps.length === 0) action(...args);
    };
  }

  return {
    ...session,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    commitOperation(operation, label) {
      const lostSnapshots = state.snapshots.filter(
        ({ historyCursor }) => historyCursor > state.historyCursor,
      );
      if (lostSnapshots.length === 0 && unconfirmedSteps.length === 0)
        return session.commitOperation(operation, label);
      unconfirmedSteps.push({
        operation,
        label,
        drawing: applyOperation(state.drawing, operation).drawing,
      });
      publishState();
      if (unconfirmedSteps.length === 1) void confirmLoss(lostSnapshots).then(settleSteps);
    },
    undo: ignoreWhileUnconfirmed(session.undo),
    redo: ignoreWhileUnconfirmed(session.redo),
    jumpToStep: ignoreWhileUnconfirmed(session.jumpToStep),
  };
}
