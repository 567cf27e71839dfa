import { shallow } from "zustand/vanilla/shallow";

import { previewOperation } from "@/engine/drawing/apply-operation";
import type { DrawingElement } from "@/engine/drawing/element";
import type { StepLabel } from "@/engine/drawing/history-step";
import type { Operation } from "@/engine/drawing/operation";
import { restyleElement, type StyleChanges } from "@/engine/drawing/restyle";
import {
  createSelectionLabel,
  type LayerSelection,
  refreshSelection,
  type Selection,
} from "@/engine/drawing/selection";
import { createReplaceOperation } from "@/engine/drawing/selection-operations";
import type { Job } from "@/engine/jobs/job";
import { createRestartableJob } from "@/engine/jobs/restartable-job";
import type { ToolHost } from "@/engine/tools/tool";

import { remixWetStrokes } from "./remix-wet-strokes";

/** Restyles the selection in sliced jobs, because new geometry and wet mixing can take long. */
export interface Restyler {
  /** Replaces the previous preview. */
  previewStyle(changes: StyleChanges): void;
  cancelPreview(): void;
  /** Commits one history step, which includes the wet strokes that remix. */
  commitStyle(changes: StyleChanges): Promise<void>;
}

function* restyleSelection(selection: Selection, changes: StyleChanges): Job<Selection> {
  const restyled: LayerSelection[] = [];
  for (const { layerId, elements } of selection) {
    const restyledElements: DrawingElement[] = [];
    for (const element of elements) {
      restyledElements.push(restyleElement(element, changes));
      yield;
    }
    restyled.push({ layerId, elements: restyledElements });
  }
  return restyled;
}

export function createRestyler(host: ToolHost, getSelection: () => Selection): Restyler {
  const previewJob = createRestartableJob(host.scheduler);
  let lastPreview: { inputs: object; operation: Operation } | null = null;

  /** Shows the restyled elements before the slower remix. Restarts if the drawing changes. */
  function* buildOperation(selection: Selection, changes: StyleChanges): Job<Operation> {
    for (;;) {
      const drawing = host.getDrawing();
      const restyled = yield* restyleSelection(refreshSelection(drawing, selection), changes);
      if (host.getDrawing() !== drawing) continue;
      const operation = createReplaceOperation(restyled);
      const restyledDrawing = previewOperation(drawing, operation);
      host.setPreviewDrawing(restyledDrawing);
      const remixed = yield* remixWetStrokes(host.renderContext, restyledDrawing, restyled);
      if (host.getDrawing() !== drawing) continue;
      return remixed.length > 0 ? createReplaceOperation([...restyled, ...remixed]) : operation;
    }
  }

  /** Two restyles with shallowly equal inputs give the same operation. */
  function getInputs(selection: Selection, changes: StyleChanges): object {
    return { drawing: host.getDrawing(), selection, ...changes };
  }

  function* showPreview(selection: Selection, changes: StyleChanges): Job {
    const operation = yield* buildOperation(selection, changes);
    lastPreview = { inputs: getInputs(selection, changes), operation };
    host.setPreviewDrawing(previewOperation(host.getDrawing(), operation));
  }

  function* commitChanges(selection: Selection, changes: StyleChanges, label: StepLabel): Job {
    const operation =
      lastPreview && shallow(lastPreview.inputs, getInputs(selection, changes))
        ? lastPreview.operation
        : yield* buildOperation(selection, changes);
    host.commitOperation(operation, label);
  }

  return {
    previewStyle: (changes) =>
      previewJob.start(showPreview(getSelection(), changes), "interactive"),
    cancelPreview() {
      previewJob.cancel();
      host.setPreviewDrawing(null);
    },
    async commitStyle(changes) {
      previewJob.cancel();
      const selection = getSelection();
      if (selection.length === 0) return;
      const verb = changes.color ? "Recolor" : "Restyle";
      const label = createSelectionLabel(host.getDrawing(), selection, "restyle", verb);
      await host.scheduler.runJob(commitChanges(selection, changes, label), {
        priority: "interactive",
      });
    },
  };
}
