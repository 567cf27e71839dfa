import { EMPTY_WORKSPACE } from "@/engine/drawing/workspace";
import {
  compactSession,
  createSavedSession,
  openTestSession,
} from "@/test/support/drawing-session";

const guides = { ...EMPTY_WORKSPACE.guides, gridSpacingPx: 32 };

test("the workspace survives an undo and a reopen", async () => {
  const { file, session } = await createSavedSession(1);

  session.updateWorkspace({ guides });
  session.undo();
  await session.close();

  expect((await openTestSession(file)).getState().workspace.guides).toEqual(guides);
});

test("changing the workspace keeps the undone steps", async () => {
  const { session } = await createSavedSession(2);
  session.undo();

  session.updateWorkspace({ guides });

  expect(session.getState()).toMatchObject({ historyCursor: 1, stepCount: 2 });
});

test("compaction keeps the workspace", async () => {
  const { file, session } = await createSavedSession(1);
  session.updateWorkspace({ guides });

  await compactSession(session);

  expect((await openTestSession(file)).getState().workspace.guides).toEqual(guides);
});
