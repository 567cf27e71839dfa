import { TEST_LABEL } from "@/test/support/drawing-builders";
import {
  commitFills,
  createSavedSession,
  openTestSession,
  TEST_EDIT_TIME_MS,
  TEST_FILE_OPTIONS,
} from "@/test/support/drawing-session";

import { readDrawingMetadata, writeDeletedAt, writeThumbnail } from "./drawing-metadata";

const THUMBNAIL = Uint8Array.of(1, 2, 3);
const DELETED_AT_MS = Date.UTC(2026, 0, 3);

test("metadata has the id, dates, canvas settings and thumbnail", async () => {
  const { file } = await createSavedSession(1);

  await writeThumbnail(file, THUMBNAIL);

  expect(await readDrawingMetadata(file)).toEqual({
    checksum: [expect.any(Number), expect.any(Number)],
    ...TEST_FILE_OPTIONS,
    modifiedAtMs: TEST_EDIT_TIME_MS,
    durationMs: 0,
    deletedAtMs: null,
    width: 200,
    height: 200,
    dpi: 72,
    colorProfile: "srgb",
    thumbnail: THUMBNAIL,
    isThumbnailStale: false,
  });
});

test("reading metadata reads a small part of a long file", async () => {
  const { file } = await createSavedSession(200);
  const readBytes = jest.spyOn(file, "readBytes");

  await readDrawingMetadata(file);

  expect(readBytes.mock.calls.reduce((total, [, byteCount]) => total + byteCount, 0)).toBeLessThan(
    1000,
  );
});

test("a step after the thumbnail makes it stale", async () => {
  const { file } = await createSavedSession(0);
  await writeThumbnail(file, THUMBNAIL);
  const session = await openTestSession(file);

  commitFills(session, 1);
  await session.flush();

  expect(await readDrawingMetadata(file)).toMatchObject({
    thumbnail: THUMBNAIL,
    isThumbnailStale: true,
  });
});

test("metadata follows a canvas resize", async () => {
  const { file, session } = await createSavedSession(0);

  session.commitOperation({ kind: "updateDrawing", changes: { width: 640 } }, TEST_LABEL);
  await session.flush();

  expect((await readDrawingMetadata(file)).width).toBe(640);
});

test("deleting leaves the modification date unchanged", async () => {
  const { file } = await createSavedSession(1);

  await writeDeletedAt(file, DELETED_AT_MS);

  expect(await readDrawingMetadata(file)).toMatchObject({
    deletedAtMs: DELETED_AT_MS,
    modifiedAtMs: TEST_EDIT_TIME_MS,
  });
});

test("a file with a torn append can be deleted and restored with its history", async () => {
  const { file } = await createSavedSession(2);
  await file.appendBytes(Uint8Array.of(200, 0, 0, 0, 14));

  await writeDeletedAt(file, DELETED_AT_MS);
  await writeDeletedAt(file, null);

  expect((await readDrawingMetadata(file)).deletedAtMs).toBeNull();
  expect((await openTestSession(file)).getState().historyCursor).toBe(2);
});
