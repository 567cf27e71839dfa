import { screen } from "@testing-library/react-native";

import type { FakeEntitlements } from "@/dev/fakes/fake-entitlements";
import { launchWithDrawings } from "@/test/support/gallery";
import { advanceTime, launchApp, pressControl, relaunchApp } from "@/test/support/launch-app";

const LIMIT_TEXT = "The free version holds 10 drawings.";
const UNLOCKED_TEXT = "Filbert is unlocked. Thank you!";

function launchWithDrawingCount(drawingCount: number) {
  return launchWithDrawings(...Array.from({ length: drawingCount }, (_, index) => `Page ${index}`));
}

async function chooseActionOfAnyDrawing(actionLabel: string) {
  await pressControl(/^Actions for/);
  await pressControl(actionLabel);
}

async function openUnlockScreen(condition: FakeEntitlements["condition"]) {
  const services = await launchApp(undefined, "/settings");
  services.entitlements.condition = condition;
  await pressControl("Unlock Filbert");
  return services;
}

test.each([
  ["New", () => pressControl("New")],
  ["Duplicate", () => chooseActionOfAnyDrawing("Duplicate")],
])("%s opens the Unlock screen at the limit", async (_, addDrawing) => {
  await launchWithDrawingCount(10);

  await addDrawing();

  expect(await screen.findByText(LIMIT_TEXT)).toBeOnTheScreen();
});

test("the limit does not block a restore", async () => {
  await launchWithDrawingCount(11);
  await chooseActionOfAnyDrawing("Delete");

  await pressControl("Deleted", "tab");
  await pressControl(/^Restore Page/);

  expect(await screen.findByText("Restored to On Device")).toBeOnTheScreen();
});

test("the purchase lifts the limit", async () => {
  await launchWithDrawingCount(10);
  await pressControl("New");

  await pressControl("Unlock Filbert");
  await pressControl("Done");
  await pressControl("New");

  expect(await screen.findByRole("button", { name: "Create Drawing" })).toBeOnTheScreen();
});

test("a past unlock holds when the store no longer reports it", async () => {
  const services = await openUnlockScreen("available");
  await pressControl("Unlock Filbert");
  services.entitlements.isOwned = false;

  await relaunchApp(services, "/unlock");

  expect(screen.getByText(UNLOCKED_TEXT)).toBeOnTheScreen();
});

test.each([
  ["unreachable", "The store can’t be reached right now.", "Try Again"],
  ["refused", "The store declined the request.", "Try Again"],
  ["cancelled", "Cancelled. You weren’t charged.", "Unlock Filbert"],
] as const)(
  "a purchase that ends as %s can be retried",
  async (condition, expectedText, expectedLabel) => {
    await openUnlockScreen(condition);

    await pressControl("Unlock Filbert");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: expectedLabel })).toBeEnabled();
  },
);

test("a slow store shows a spinner", async () => {
  await openUnlockScreen("slow");

  await pressControl("Unlock Filbert");

  expect(screen.getByRole("button", { name: "Unlock Filbert" })).toBeBusy();
});

test("a slow purchase completes after the user leaves the screen", async () => {
  await openUnlockScreen("slow");
  await pressControl("Unlock Filbert");

  await pressControl("Close");
  await advanceTime(10_000);

  expect(screen.getByRole("button", { name: "Filbert is unlocked" })).toBeOnTheScreen();
});

test.each([
  ["restorable", UNLOCKED_TEXT],
  ["available", "No purchase was found for this store account."],
] as const)(
  "Restore Purchase reports the result for a store that is %s",
  async (condition, expectedText) => {
    await openUnlockScreen(condition);

    await pressControl("Restore Purchase");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
