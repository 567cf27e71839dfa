import {
  commitFills,
  compactSession,
  createSavedSession,
  openTestSession,
} from "@/test/support/drawing-session";

import { compareDrawingFiles } from "./compare-files";
import { createMemoryDrawingFile } from "./memory-drawing-file";

async function createCopies() {
  const { file, session } = await createSavedSession(2);
  return { file, session, copy: createMemoryDrawingFile(file.getBytes()) };
}

test("a torn append does not make a copy differ", async () => {
  const { file, copy } = await createCopies();

  await copy.appendBytes(new Uint8Array(50));

  expect(await compareDrawingFiles(file, copy)).toBe("same");
});

test("a continued file is ahead of its copy", async () => {
  const { file, session, copy } = await createCopies();

  commitFills(session, 1);
  await session.flush();

  expect(await compareDrawingFiles(file, copy)).toBe("ahead");
  expect(await compareDrawingFiles(copy, file)).toBe("behind");
});

test("copies with different steps have diverged", async () => {
  const { file, session, copy } = await createCopies();
  const copySession = await openTestSession(copy);

  commitFills(session, 1);
  copySession.undo();
  await Promise.all([session.flush(), copySession.flush()]);

  expect(await compareDrawingFiles(file, copy)).toBe("diverged");
});

test("a compacted file is ahead of its source", async () => {
  const { file, session, copy } = await createCopies();

  await compactSession(session);

  expect(await compareDrawingFiles(file, copy)).toBe("ahead");
});

test("a compacted file has diverged from a source that was continued", async () => {
  const { file, session, copy } = await createCopies();
  const copySession = await openTestSession(copy);

  await compactSession(session);
  commitFills(copySession, 1);
  await copySession.flush();

  expect(await compareDrawingFiles(file, copy)).toBe("diverged");
});
