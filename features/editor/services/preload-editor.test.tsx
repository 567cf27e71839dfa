import { advanceTime, createTestServices } from "@/test/support/launch-app";

import { scheduleEditorPreload } from "./preload-editor";

let services;
let renderCalls;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  renderCalls = jest.spyOn(services.renderContext.surfaces, "runWithSurface").mock.calls;
});
afterEach(() => jest.restoreAllMocks());

test("a preload renders a hidden stroke", async () => {
  scheduleEditorPreload(services);

  await advanceTime(2000);

  expect(renderCalls.length).toBeGreaterThan(0);
});

test("a preload writes no file", async () => {
  const writeFile = jest.spyOn(services.fileSystem, "writeFile");
  scheduleEditorPreload(services);

  await advanceTime(2000);

  expect(writeFile).not.toHaveBeenCalled();
});

test("a cancelled preload renders nothing", async () => {
  const cancelPreload = scheduleEditorPreload(services);

  cancelPreload();
  await advanceTime(2000);

  expect(renderCalls).toEqual([]);
});
