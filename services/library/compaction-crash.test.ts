import { createMemoryFileSystem } from "@/dev/fakes/memory-file-system";
import { RETAINED_STEP_COUNT } from "@/engine/file/compaction";
import type { FileSystem } from "@/services/file-system";
import { createCrashInjector } from "@/test/support/crash-injector";
import {
  compactSession,
  createSavedSession,
  openTestSession,
} from "@/test/support/drawing-session";

import { createLocalStore } from "./local-store";

const PATH = "Harbor.filbert";
const STEP_COUNT = RETAINED_STEP_COUNT + 50;

function createStore(fileSystem: FileSystem) {
  return createLocalStore({ fileSystem, ids: { createUuid: () => "staged" } }, "device");
}

test.each([
  [0, STEP_COUNT],
  [1, STEP_COUNT],
  [2, RETAINED_STEP_COUNT],
  [3, RETAINED_STEP_COUNT],
])(
  "a crash at write %i of a compaction leaves a whole file of %i steps",
  async (crashIndex, stepCount) => {
    const source = await createSavedSession(STEP_COUNT);
    const fileSystem = createMemoryFileSystem();
    await createStore(fileSystem).write(PATH, source.file.getBytes());
    const session = await openTestSession(createStore(fileSystem).openFile(PATH));
    const crashInjector = createCrashInjector();
    crashInjector.attachTo(fileSystem);
    crashInjector.scheduleCrash(crashIndex, 0.5);

    await Promise.allSettled([compactSession(session)]);

    const reopened = await openTestSession(createStore(fileSystem).openFile(PATH));
    expect(reopened.getState().drawing).toEqual(source.session.getState().drawing);
    expect(reopened.getState().stepCount).toBe(stepCount);
  },
);
