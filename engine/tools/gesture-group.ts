import { applyOperation } from "@/engine/drawing/apply-operation";
import type { StepLabel } from "@/engine/drawing/history-step";
import type { Operation } from "@/engine/drawing/operation";
import { EMPTY_BOUNDS, uniteBounds } from "@/engine/geometry/bounds";
import type { LiveMark, MarkSegment } from "@/engine/render/live-mark";

import type { ToolHost } from "./tool";

/** Makes several strokes of one style show as one live mark and commit as one history step. */
export interface GestureGroup {
  /** Returns the host for the tool of one stroke. */
  createMemberHost(): ToolHost;
  /** Call after finishing the gesture of every member. */
  commitMembers(): void;
  /** Call after cancelling the gestures that have not finished. */
  discardMembers(): void;
}

function combineLiveMarks(marks: readonly LiveMark[]): LiveMark {
  const finishedSegments: MarkSegment[] = [];
  const collectedCounts = marks.map(() => 0);
  return {
    ...marks[0],
    getFinishedSegments() {
      marks.forEach((mark, index) => {
        const segments = mark.getFinishedSegments();
        finishedSegments.push(...segments.slice(collectedCounts[index]));
        collectedCounts[index] = segments.length;
      });
      return finishedSegments;
    },
    getTailSegment() {
      const tails = marks.flatMap((mark) => mark.getTailSegment() ?? []);
      return {
        bounds: tails.map((tail) => tail.bounds).reduce(uniteBounds, EMPTY_BOUNDS),
        getSvgPath: () => tails.map((tail) => tail.getSvgPath?.()).join(""),
        draw: (canvas) => tails.forEach((tail) => tail.draw(canvas)),
      };
    },
  };
}

export function createGestureGroup(host: ToolHost): GestureGroup {
  const memberMarks: (LiveMark | null)[] = [];
  const steps: { operation: Operation; label: StepLabel }[] = [];
  let drawing = host.getDrawing();
  let combinedMark: LiveMark | null = null;

  function setMemberMark(memberIndex: number, liveMark: LiveMark | null): void {
    if (memberMarks[memberIndex] !== liveMark) {
      memberMarks[memberIndex] = liveMark;
      const marks = memberMarks.filter((mark) => mark !== null);
      combinedMark = marks.length > 0 ? combineLiveMarks(marks) : null;
    }
    host.setLiveMark(combinedMark);
  }

  function commitSteps(): void {
    if (steps.length === 0) return;
    host.commitOperation(
      { kind: "batch", operations: steps.map((step) => step.operation) },
      steps[0].label,
    );
  }

  return {
    createMemberHost() {
      const memberIndex = memberMarks.push(null) - 1;
      return {
        ...host,
        getDrawing: () => drawing,
        setLiveMark: (liveMark) => setMemberMark(memberIndex, liveMark),
        commitOperation(operation, label) {
          drawing = applyOperation(drawing, operation).drawing;
          steps.push({ operation, label });
          host.setPreviewDrawing(drawing);
        },
      };
    },
    commitMembers: () => host.gestureQueue.addAction(commitSteps),
    discardMembers: () => host.gestureQueue.addAction(() => host.setPreviewDrawing(null)),
  };
}
