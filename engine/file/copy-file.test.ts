import { runJobSync } from "@/engine/jobs/job";
import { TEST_LABEL } from "@/test/support/drawing-builders";
import { createSavedSession, openTestSession } from "@/test/support/drawing-session";

import { copyFileWithId, copyFileWithoutHistory } from "./copy-file";
import { decodeDrawingFile } from "./decode-file";
import { writeThumbnail } from "./drawing-metadata";

test("a copy with a new id keeps the history", async () => {
  const { file } = await createSavedSession(3);

  const { log } = decodeDrawingFile(copyFileWithId(file.getBytes(), "copy"));

  expect(log.header.id).toBe("copy");
  expect(log.stepOffsets).toHaveLength(3);
});

test("a copy without history keeps the drawing", async () => {
  const { file, session } = await createSavedSession(3);

  const { log, drawing } = decodeDrawingFile(
    runJobSync(copyFileWithoutHistory(file.getBytes(), "copy")),
  );

  expect(drawing).toEqual(session.getState().drawing);
  expect(log.stepOffsets).toEqual([]);
});

test("a copy without history has no replaced content, even in its thumbnail", async () => {
  const { file, session } = await createSavedSession(0);
  session.commitOperation(
    { kind: "updateLayer", layerId: 1, changes: { name: "Private" } },
    TEST_LABEL,
  );
  await session.close();
  await writeThumbnail(file, Uint8Array.from(Buffer.from("Private")));
  const reopened = await openTestSession(file);
  reopened.undo();
  await reopened.close();

  const bytes = runJobSync(copyFileWithoutHistory(file.getBytes(), "copy"));

  expect(Buffer.from(bytes).includes("Private")).toBe(false);
});
