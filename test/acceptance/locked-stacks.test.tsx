import { act, screen } from "@testing-library/react-native";

import { getLibrary } from "@/services/library/library";
import { createStack, renameStack } from "@/services/library/stack-commands";
import { SYSTEM_DIALOG_TIMEOUT_MS } from "@/services/library/start-library";
import {
  changeLifecycle,
  chooseCardAction,
  getCardPattern,
  prepareServices,
} from "@/test/support/gallery";
import { advanceTime, launchApp, pressControl } from "@/test/support/launch-app";
import { addLockedStack, addTestDrawing } from "@/test/support/library";

const SECRET_URL = "/drawing?location=device&path=.locked/Journal/Secret.filbert";

/** Also searches the screens beneath the current one. */
function expectSecretToBeHidden() {
  const options = { includeHiddenElements: true };
  expect(screen.queryAllByText(/Secret/, options)).toHaveLength(0);
  expect(screen.queryAllByTestId(/^drawing-(thumbnail|surface)$/, options)).toHaveLength(0);
}

async function launchWithVisibleStack() {
  return launchApp(
    await prepareServices(async (library) =>
      addTestDrawing(library, "Secret", await createStack(library, "device", "Journal")),
    ),
  );
}

async function launchAndUnlockStack() {
  const services = await launchApp(await prepareServices(addLockedStack));
  await pressControl("Journal, Locked");
  await screen.findByText("Secret");
  return services;
}

test("check 11: a locked stack stays hidden when biometrics are denied", async () => {
  const services = await launchWithVisibleStack();
  await chooseCardAction("Journal", "Lock Stack");
  services.biometrics.condition = "denied";

  await pressControl("Journal, Locked");

  expect(await screen.findByText("This stack is locked")).toBeOnTheScreen();
  expectSecretToBeHidden();
});

test("a denial links to the system settings", async () => {
  const services = await prepareServices(addLockedStack);
  services.biometrics.condition = "denied";
  const openAppSettings = jest.spyOn(services.systemUi, "openAppSettings");
  await launchApp(services);

  await pressControl("Journal, Locked");
  await pressControl("Open Settings");

  expect(openAppSettings).toHaveBeenCalled();
});

test("a stack cannot be locked on a device without biometrics", async () => {
  const services = await launchWithVisibleStack();
  services.biometrics.condition = "notEnrolled";

  await chooseCardAction("Journal", "Lock Stack");

  expect(screen.getByText("Biometric unlock is off")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Journal, 1 drawing" })).toBeOnTheScreen();
});

test.each([SECRET_URL, "/stack?location=device&name=Journal", "/search"])(
  "%s reveals nothing without authentication",
  async (url) => {
    const services = await prepareServices(addLockedStack);
    services.biometrics.condition = "cancelled";

    await launchApp(services, url);
    await advanceTime(1000);

    expectSecretToBeHidden();
  },
);

test.each([
  ["the stack", async () => undefined],
  ["the editor", () => pressControl(getCardPattern("Secret"))],
  ["a menu", () => pressControl("Actions for Secret")],
  ["a notice", () => chooseCardAction("Secret", "Delete")],
])("leaving the foreground hides %s", async (_, showContent) => {
  const services = await launchAndUnlockStack();
  await showContent();

  await changeLifecycle(services, "background", "active");

  expectSecretToBeHidden();
});

test("an open, unlocked stack stays open through a rename", async () => {
  const library = getLibrary(await launchAndUnlockStack());
  const [stack] = library.catalogs.device.listStacks();

  await act(() => renameStack(library, stack, "Diary"));

  expect(screen.getByRole("heading", { name: "Diary" })).toBeOnTheScreen();
  expect(screen.getByText("Secret")).toBeOnTheScreen();
});

test("unlocking a stack turns on the system's snapshot protection", async () => {
  const services = await launchApp(await prepareServices(addLockedStack));
  const setSnapshotProtection = jest.spyOn(services.systemUi, "setSnapshotProtection");

  await pressControl("Journal, Locked");

  expect(setSnapshotProtection).toHaveBeenLastCalledWith(true);
});

test("the app switcher shows a cover over an unlocked stack", async () => {
  const services = await launchAndUnlockStack();

  await changeLifecycle(services, "inactive");

  expect(screen.getByTestId("privacy-cover")).toBeOnTheScreen();
});

test("Recently Deleted shows a locked stack's drawing only after authentication", async () => {
  const services = await launchAndUnlockStack();
  await chooseCardAction("Secret", "Delete");
  await changeLifecycle(services, "background", "active");
  await pressControl("Back");
  await pressControl("Deleted", "tab");
  expectSecretToBeHidden();

  await pressControl("Show Locked Drawings");

  expect(await screen.findByText("Secret")).toBeOnTheScreen();
});

describe("a locked drawing behind a system picker", () => {
  async function openPicker() {
    const services = await prepareServices(addLockedStack);
    jest.spyOn(services.imagePicker, "pickImage").mockReturnValue(new Promise(() => undefined));
    await launchApp(services, SECRET_URL);
    for (const name of ["Actions", "Reference", "Image"]) await pressControl(name);
    await changeLifecycle(services, "background");
    return services;
  }

  test("stays open", async () => {
    const services = await openPicker();

    await changeLifecycle(services, "active");

    expect(screen.getByLabelText("Canvas")).toBeOnTheScreen();
  });

  test("relocks after the timeout", async () => {
    const services = await openPicker();
    jest.setSystemTime(Date.now() + SYSTEM_DIALOG_TIMEOUT_MS);

    await changeLifecycle(services, "active");

    expect(screen.getByText("This stack is locked")).toBeOnTheScreen();
  });
});
