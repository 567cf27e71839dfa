import { fireEvent, screen } from "@testing-library/react-native";

import { corruptHeader } from "@/dev/fakes/unreadable-files";
import { readDrawingMetadata } from "@/engine/file/drawing-metadata";
import { redirectFileUrl } from "@/features/gallery";
import { SLOW_LOAD_THRESHOLD_MS } from "@/features/gallery/hooks/use-is-slow-load";
import { getLibrary } from "@/services/library/library";
import {
  chooseCardAction,
  getCardPattern,
  launchWithDrawings,
  prepareServices,
  submitName,
} from "@/test/support/gallery";
import {
  advanceTime,
  createTestServices,
  launchApp,
  pressControl,
} from "@/test/support/launch-app";
import { addTestDrawing, createFileBytes, listPaths } from "@/test/support/library";

function listCardNames() {
  return screen
    .getAllByRole("button", { name: /, Today/ })
    .map((card) => card.props.accessibilityLabel.split(",")[0]);
}

test("a first launch shows the empty state", async () => {
  await launchApp();

  expect(await screen.findByText("No drawings yet")).toBeOnTheScreen();
});

test.each([
  { elapsedMs: 0, hasPlaceholders: false },
  { elapsedMs: SLOW_LOAD_THRESHOLD_MS, hasPlaceholders: true },
])(
  "a load shows placeholders after $elapsedMs ms: $hasPlaceholders",
  async ({ elapsedMs, hasPlaceholders }) => {
    const services = createTestServices();
    services.fileSystem.condition = "slow";
    await launchApp(services);

    await advanceTime(elapsedMs);

    expect(screen.queryAllByLabelText("Loading").length > 0).toBe(hasPlaceholders);
  },
);

test("a gallery that failed to load recovers with Try Again", async () => {
  const services = await prepareServices((library) => addTestDrawing(library, "Sketch"));
  services.fileSystem.condition = "unreadable";
  await launchApp(services);
  services.fileSystem.condition = "available";

  await pressControl("Try Again");

  expect(await screen.findByText("Sketch")).toBeOnTheScreen();
});

test("a new drawing has the chosen size, resolution and color profile", async () => {
  const services = await launchApp();

  await pressControl("New");
  await pressControl(/^A4/, "radio");
  fireEvent.changeText(screen.getByLabelText("Resolution"), "600");
  await pressControl("Display P3", "radio");
  await pressControl("Create Drawing");
  await screen.findByRole("button", { name: "Undo" });

  const file = getLibrary(services).catalogs.device.files.openFile("Untitled.filbert");
  expect(await readDrawingMetadata(file)).toMatchObject({
    width: 2480,
    height: 3508,
    dpi: 600,
    colorProfile: "p3",
  });
});

test.each(["", "0", "1.5", "32769"])("a width of %j is rejected beside its field", async (text) => {
  await launchApp();
  await pressControl("New");

  fireEvent.changeText(await screen.findByLabelText("Width"), text);

  expect(screen.getByText("Use 1 to 32,768")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create Drawing" })).toBeDisabled();
});

test("renaming a drawing renames its file", async () => {
  const services = await launchWithDrawings("Sketch");

  await chooseCardAction("Sketch", "Rename");
  await submitName("Harbor", "Rename");

  expect(await services.fileSystem.listFiles("documents")).toMatchObject([
    { path: "Harbor.filbert" },
  ]);
});

test("a drawing whose name looks like a URL escape opens", async () => {
  await launchWithDrawings("50%20 & #1");

  await pressControl(getCardPattern("50%20 & #1"));

  expect(await screen.findByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

test("selected drawings move into a new stack", async () => {
  await launchWithDrawings("Rome", "Paris");

  await pressControl("Select");
  await pressControl("Select All");
  await pressControl("Move");
  await pressControl("New Stack");
  await submitName("Travel", "Create Stack");

  expect(await screen.findByRole("button", { name: "Travel, 2 drawings" })).toBeOnTheScreen();
});

test("sorting by name orders numbers by value", async () => {
  await launchWithDrawings("Page 10", "Page 9", "Cover");

  await pressControl("Organize");
  await pressControl("Sort by Name", "radio");

  expect(listCardNames()).toEqual(["Cover", "Page 9", "Page 10"]);
});

test("search ignores case and accents", async () => {
  await launchWithDrawings("Café Terrace", "Harbor");

  await pressControl("Search");
  fireEvent.changeText(screen.getByLabelText("Search by name"), "CAFE");
  await advanceTime(0);

  expect(listCardNames()).toEqual(["Café Terrace"]);
});

test("a damaged drawing opens as a recovered copy", async () => {
  const services = await prepareServices((library) =>
    library.catalogs.device.files.write("Harbor.filbert", corruptHeader(createFileBytes(library))),
  );
  await launchApp(services);

  await pressControl("Harbor, Damaged");
  await pressControl("Recover a Copy");

  expect(await screen.findByRole("button", { name: "Undo" })).toBeOnTheScreen();
  expect(listPaths(getLibrary(services))).toEqual(["Harbor (recovered).filbert", "Harbor.filbert"]);
});

describe("a file opened from the system file browser", () => {
  const FILE_URL = "file:///Downloads/Old%20Harbor.filbert";
  const FILE_NAME = "Old Harbor.filbert";

  test.each([false, true])(
    "opens and is in the library once, if it was there before: %s",
    async (isInLibrary) => {
      const services = createTestServices();
      const library = getLibrary(services);
      const bytes = createFileBytes(library);
      if (isInLibrary) await library.catalogs.device.files.write(FILE_NAME, bytes);
      jest
        .spyOn(services.fileExchange, "readIncomingFile")
        .mockResolvedValue({ name: FILE_NAME, bytes });

      await launchApp(services, redirectFileUrl({ path: FILE_URL }));

      expect(await screen.findByRole("button", { name: "Undo" })).toBeOnTheScreen();
      expect(listPaths(library)).toEqual([FILE_NAME]);
    },
  );

  test("is read from its unchanged URL", async () => {
    const services = createTestServices();
    const readIncomingFile = jest.spyOn(services.fileExchange, "readIncomingFile");

    await launchApp(services, redirectFileUrl({ path: FILE_URL }));

    expect(readIncomingFile).toHaveBeenCalledWith(FILE_URL);
  });

  test("is named in the error if it is not a drawing", async () => {
    const services = createTestServices();
    jest
      .spyOn(services.fileExchange, "readIncomingFile")
      .mockResolvedValue({ name: FILE_NAME, bytes: new Uint8Array(9) });

    await launchApp(services, redirectFileUrl({ path: FILE_URL }));

    expect(await screen.findByText(`“${FILE_NAME}” couldn’t be read`)).toBeOnTheScreen();
  });
});
