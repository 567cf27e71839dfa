import { createContentBlob } from "@/engine/content-blob";
import type { Operation } from "@/engine/drawing/operation";
import { runJobSync } from "@/engine/jobs/job";
import {
  createDrawingWithElements,
  createRectangleFill,
  getLayerElements,
  TEST_LABEL,
} from "@/test/support/drawing-builders";
import {
  commitFills,
  createSavedSession,
  createTestFile,
  openTestSession,
  TEST_EDIT_TIME_MS,
} from "@/test/support/drawing-session";

const thumbnail = createContentBlob(Uint8Array.of(1, 2, 3));

test("a new file opens with its content and no history", async () => {
  const drawing = createDrawingWithElements([createRectangleFill(1)]);

  const session = await openTestSession(createTestFile(drawing));

  expect(session.getState()).toMatchObject({
    drawing,
    stepCount: 0,
    historyCursor: 0,
    snapshots: [],
    saveStatus: "saved",
  });
});

test("viewing a drawing writes nothing", async () => {
  const { file } = await createSavedSession(3);
  const bytes = file.getBytes();

  const session = await openTestSession(file);
  session.getDrawingAtStep(1);
  await session.close();

  expect(file.getBytes()).toBe(bytes);
});

test("undo works after reopening", async () => {
  const { file } = await createSavedSession(3);
  const session = await openTestSession(file);

  session.undo();

  expect(getLayerElements(session.getState().drawing)).toHaveLength(2);
});

test("redo works after reopening", async () => {
  const { file, session } = await createSavedSession(3);
  session.jumpToStep(1);
  await session.flush();
  const reopened = await openTestSession(file);

  reopened.redo();

  expect(getLayerElements(reopened.getState().drawing)).toHaveLength(2);
});

test("undo with no applied step changes nothing", async () => {
  const session = await openTestSession();
  const state = session.getState();

  session.undo();

  expect(session.getState()).toBe(state);
});

test("a step after a jump replaces the undone steps", async () => {
  const { session } = await createSavedSession(5);
  session.jumpToStep(2);

  commitFills(session, 1);

  expect(session.getState()).toMatchObject({ stepCount: 3, historyCursor: 3 });
});

test.each([0, 100, 256, 300, 600])("a jump across checkpoints reaches step %i", async (cursor) => {
  const { file } = await createSavedSession(601);
  const session = await openTestSession(file);

  session.jumpToStep(cursor);

  expect(getLayerElements(session.getState().drawing)).toHaveLength(cursor);
});

test("a step keeps its label and time after reopening", async () => {
  const { file } = await createSavedSession(1);

  const session = await openTestSession(file);

  expect(session.getStep(0)).toMatchObject({ label: TEST_LABEL, createdAtMs: TEST_EDIT_TIME_MS });
});

test("an operation that cannot be encoded leaves the file usable", async () => {
  const { file, session } = await createSavedSession(0);
  const fill = createRectangleFill(1);
  const elements = [fill, { ...createRectangleFill(2), cache: new Map() }];
  const invalidOperation: Operation = { kind: "addElements", layerId: 1, elements };
  expect(() => session.commitOperation(invalidOperation, TEST_LABEL)).toThrow(TypeError);

  session.commitOperation({ kind: "addElements", layerId: 1, elements: [fill] }, TEST_LABEL);
  await session.flush();

  expect(getLayerElements((await openTestSession(file)).getState().drawing)).toEqual([fill]);
});

describe("snapshots", () => {
  test("survive reopening, in history order", async () => {
    const { file, session } = await createSavedSession(3);
    const inked = { historyCursor: 3, name: "Inked", thumbnail };
    const sketch = { historyCursor: 1, name: "Sketch", thumbnail };

    session.setSnapshot(inked);
    session.setSnapshot(sketch);
    await session.flush();

    expect((await openTestSession(file)).getState().snapshots).toEqual([sketch, inked]);
  });

  test("are dropped with the undone steps that a new step replaces", async () => {
    const { file, session } = await createSavedSession(3);
    session.setSnapshot({ historyCursor: 2, name: "Sketch", thumbnail });
    session.setSnapshot({ historyCursor: 3, name: "Inked", thumbnail });
    session.undo();

    commitFills(session, 1);
    await session.flush();

    expect((await openTestSession(file)).getState().snapshots).toMatchObject([{ name: "Sketch" }]);
  });

  test("can be removed", async () => {
    const { session } = await createSavedSession(1);
    session.setSnapshot({ historyCursor: 1, name: "Sketch", thumbnail });

    session.removeSnapshot(1);

    expect(session.getState().snapshots).toEqual([]);
  });
});

test("a step reopens with the elements that were saved ahead of it", async () => {
  const file = createTestFile(createDrawingWithElements([]));
  const session = await openTestSession(file);
  const elements = Array.from({ length: 300 }, (_, index) => createRectangleFill(index + 1));
  runJobSync(session.appendElements(elements));
  session.commitOperation({ kind: "addElements", layerId: 1, elements }, TEST_LABEL);
  await session.close();

  const reopenedSession = await openTestSession(file);

  expect(getLayerElements(reopenedSession.getState().drawing)).toEqual(elements);
});
