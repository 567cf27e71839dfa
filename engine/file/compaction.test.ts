import { createContentBlob } from "@/engine/content-blob";
import { getLayerElements } from "@/test/support/drawing-builders";
import {
  commitFills,
  compactSession,
  createSavedSession,
  openTestSession,
} from "@/test/support/drawing-session";
import { injectWriteFailures } from "@/test/support/failing-drawing-file";

import { RETAINED_STEP_COUNT } from "./compaction";

const STEP_COUNT = RETAINED_STEP_COUNT + 300;
const thumbnail = createContentBlob(Uint8Array.of(1));

test("compaction keeps the drawing in a smaller file", async () => {
  const { file, session } = await createSavedSession(STEP_COUNT);
  const { drawing } = session.getState();
  const byteCount = await file.getByteCount();

  await compactSession(session);

  expect((await openTestSession(file)).getState().drawing).toEqual(drawing);
  expect(await file.getByteCount()).toBeLessThan(byteCount);
});

test("compaction keeps the recent and the undone steps", async () => {
  const { file, session } = await createSavedSession(STEP_COUNT);
  session.jumpToStep(STEP_COUNT - 10);

  await compactSession(session);

  const { historyCursor, stepCount } = (await openTestSession(file)).getState();
  expect([historyCursor, stepCount]).toEqual([RETAINED_STEP_COUNT, RETAINED_STEP_COUNT + 10]);
});

test("each snapshot shows the same drawing after compaction", async () => {
  const { file, session } = await createSavedSession(STEP_COUNT);
  const cursors = [7, 120, 900];
  cursors.forEach((historyCursor) =>
    session.setSnapshot({ historyCursor, name: "Draft", thumbnail }),
  );

  await compactSession(session);

  const reopened = await openTestSession(file);
  const drawings = reopened
    .getState()
    .snapshots.map((snapshot) => reopened.getDrawingAtStep(snapshot.historyCursor));
  expect(drawings.map((drawing) => getLayerElements(drawing).length)).toEqual(cursors);
});

test("steps committed during and after compaction are saved", async () => {
  const { file } = await createSavedSession(5);
  const session = await openTestSession({
    ...file,
    replaceBytes(bytes) {
      commitFills(session, 2);
      return file.replaceBytes(bytes);
    },
  });

  await compactSession(session);
  commitFills(session, 1);
  await session.flush();

  expect(getLayerElements((await openTestSession(file)).getState().drawing)).toHaveLength(8);
});

test("a session continues in the old file after a failed compaction", async () => {
  const { file } = await createSavedSession(STEP_COUNT);
  const session = await openTestSession(
    injectWriteFailures(file, (writeIndex) => writeIndex === 0),
  );
  await expect(compactSession(session)).rejects.toThrow("injected failure");

  commitFills(session, 1);
  await session.flush();

  expect((await openTestSession(file)).getState().stepCount).toBe(STEP_COUNT + 1);
});

test("a session continues in the new file if only the cleanup of the replacement fails", async () => {
  const { file } = await createSavedSession(STEP_COUNT);
  const replaceBytes = (bytes: Uint8Array) =>
    file.replaceBytes(bytes).then(() => Promise.reject(new Error("cleanup")));
  const session = await openTestSession({ ...file, replaceBytes });
  await compactSession(session);

  commitFills(session, 1);
  await session.close();

  expect((await openTestSession(file)).getState().stepCount).toBe(RETAINED_STEP_COUNT + 1);
});
