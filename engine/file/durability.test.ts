import fc from "fast-check";

import { applyOperation } from "@/engine/drawing/apply-operation";
import { arbitraryOperationSeed, createSeededOperation } from "@/test/support/arbitrary-operation";
import {
  getLayerElements,
  serializeWithoutChunks,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import {
  commitFills,
  createSavedSession,
  createTestFile,
  openTestSession,
} from "@/test/support/drawing-session";
import { injectWriteFailures } from "@/test/support/failing-drawing-file";

import type { DrawingFile } from "./drawing-file";
import { writeDeletedAt } from "./drawing-metadata";
import { createMemoryDrawingFile } from "./memory-drawing-file";

async function countSavedElements(file: DrawingFile): Promise<number> {
  return getLayerElements((await openTestSession(file)).getState().drawing).length;
}

/** Returns a three-step file cut at every byte after its creation, with the count of whole steps. */
async function createTruncatedFiles() {
  const { file, session } = await createSavedSession(0);
  const truncatedFiles = [];
  for (let stepCount = 0; stepCount < 3; stepCount++) {
    const startByteCount = file.getBytes().length;
    commitFills(session, 1);
    await session.flush();
    for (let byteCount = startByteCount; byteCount < file.getBytes().length; byteCount++) {
      truncatedFiles.push({
        file: createMemoryDrawingFile(file.getBytes().slice(0, byteCount)),
        stepCount,
      });
    }
  }
  return truncatedFiles;
}

describe("a file cut at any byte", () => {
  test("opens at its last complete step", async () => {
    for (const { file, stepCount } of await createTruncatedFiles()) {
      expect(await countSavedElements(file)).toBe(stepCount);
    }
  });

  test("keeps a step that is committed afterward", async () => {
    for (const { file, stepCount } of await createTruncatedFiles()) {
      const session = await openTestSession(file);

      commitFills(session, 1);
      await session.flush();

      expect(await countSavedElements(file)).toBe(stepCount + 1);
    }
  });
});

describe("a failed write", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([0, 1, 2, 3, 4])("at index %i loses no earlier step", async (failureIndex) => {
    const file = createTestFile();
    const session = await openTestSession(
      injectWriteFailures(file, (index) => index >= failureIndex),
    );

    for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
      commitFills(session, 1);
      await session.flush();
    }

    expect(await countSavedElements(file)).toBe(failureIndex);
  });

  test("keeps the work in memory and reports that it is not saved", async () => {
    const session = await openTestSession(injectWriteFailures(createTestFile(), () => true));
    commitFills(session, 1);
    await session.flush();

    commitFills(session, 1);

    expect(session.getState()).toMatchObject({ saveStatus: "failed", historyCursor: 2 });
  });

  test("is retried until it succeeds", async () => {
    const file = createTestFile();
    const session = await openTestSession(injectWriteFailures(file, (index) => index < 3));
    commitFills(session, 1);

    await jest.runAllTimersAsync();

    expect(session.getState().saveStatus).toBe("saved");
    expect(await countSavedElements(file)).toBe(1);
  });

  test("is retried after delays that double", async () => {
    const startTimeMs = Date.now();
    const writeTimesMs: number[] = [];
    const recordAndFail = () => writeTimesMs.push(Date.now() - startTimeMs) > 0;
    commitFills(await openTestSession(injectWriteFailures(createTestFile(), recordAndFail)), 1);

    await jest.advanceTimersByTimeAsync(4000);

    expect(writeTimesMs).toEqual([0, 500, 1500, 3500]);
  });

  test("is not retried after the session closes", async () => {
    const session = await openTestSession(injectWriteFailures(createTestFile(), () => true));
    commitFills(session, 1);

    const isSaved = await session.close();

    expect(isSaved).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test("a session never overwrites the records of another writer", async () => {
  const { file, session } = await createSavedSession(1);
  await writeDeletedAt(file, 1);
  const bytes = file.getBytes();

  commitFills(session, 1);
  await session.close();

  expect(file.getBytes()).toBe(bytes);
});

test("random operations, undo, redo, jumps and reloads agree with a list of drawings", async () => {
  const arbitraryAction = fc.oneof(
    { weight: 3, arbitrary: arbitraryOperationSeed },
    { weight: 2, arbitrary: fc.record({ cursorDelta: fc.constantFrom(-9, -1, -1, 1, 1, 6) }) },
    { weight: 1, arbitrary: fc.constant("reload" as const) },
  );
  const arbitraryActions = fc.array(arbitraryAction, { minLength: 30, maxLength: 60 });

  await fc.assert(
    fc.asyncProperty(arbitraryActions, async (actions) => {
      const file = createTestFile();
      let session = await openTestSession(file);
      const expectedDrawings = [session.getState().drawing];
      let cursor = 0;

      for (const action of actions) {
        if (action === "reload") {
          await session.close();
          session = await openTestSession(file);
        } else if ("cursorDelta" in action) {
          session.jumpToStep(cursor + action.cursorDelta);
          cursor = Math.max(0, Math.min(expectedDrawings.length - 1, cursor + action.cursorDelta));
        } else {
          const operation = createSeededOperation(session.getState().drawing, action);
          session.commitOperation(operation, TEST_LABEL);
          const { drawing } = applyOperation(expectedDrawings[cursor], operation);
          expectedDrawings.splice(++cursor, Infinity, drawing);
        }

        expect(session.getState().stepCount).toBe(expectedDrawings.length - 1);
        expect(serializeWithoutChunks(session.getState().drawing)).toBe(
          serializeWithoutChunks(expectedDrawings[cursor]),
        );
      }
    }),
    { seed: 1, numRuns: 30 },
  );
}, 60_000);
