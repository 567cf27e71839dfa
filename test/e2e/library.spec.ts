import type { Page } from "@playwright/test";

import { createLinePositions } from "@/test/support/line-positions";

import { dragFinger, waitForCanvas } from "./canvas";
import { expect, tapControl, test } from "./fixtures";

/** Leaves the drawing "Untitled", with one stroke, in the gallery. */
async function createDrawing(page: Page) {
  await tapControl(page, "New");
  await tapControl(page, "Create Drawing");
  await waitForCanvas(page);
  await dragFinger(page, createLinePositions([80, 380], [300, 460]));
  await tapControl(page, "Back");
  await expect(page.getByRole("button", { name: /^Untitled, / })).toBeVisible();
}

test("a deleted drawing has 30 days left, and is gone 31 days later", async ({ page }) => {
  await page.goto("/");
  await createDrawing(page);
  await tapControl(page, "Actions for Untitled");
  await tapControl(page, "Delete");
  await tapControl(page, "Deleted", "tab");
  await expect(page.getByText("30 days left")).toBeVisible();

  await page.goto("/?clockOffsetDays=31");
  await page.getByText("No drawings yet").waitFor();
  await tapControl(page, "Deleted", "tab");

  await expect(page.getByText("Nothing here")).toBeVisible();
});

test("a locked stack stays hidden when biometrics are denied", async ({ page }) => {
  await page.goto("/?biometrics=denied");
  await createDrawing(page);
  await tapControl(page, "Actions for Untitled");
  await tapControl(page, "Move");
  await tapControl(page, "New Stack");
  await page.getByRole("textbox", { name: "Name" }).fill("Journal");
  await tapControl(page, "Create Stack");
  await tapControl(page, "Actions for Journal");
  await tapControl(page, "Lock Stack");

  await tapControl(page, "Journal, Locked");

  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await expect(page.getByText("Untitled")).toHaveCount(0);
});

test("an offline cloud drawing keeps its edits and shows the badge", async ({ page }) => {
  await page.goto("/?cloud=offline");
  await tapControl(page, "Cloud Drive", "radio");
  await createDrawing(page);

  await page.goto("/?cloud=offline");

  await expect(page.getByText("Offline — changes will sync later")).toBeVisible();
  await tapControl(page, /^Untitled, /);
  await expect(page.getByRole("button", { name: "Undo" })).toBeEnabled();
});

test("sharing a drawing delivers a file under its name", async ({ page }) => {
  await page.goto("/?samples=1");
  const download = page.waitForEvent("download");

  await tapControl(page, "Actions for Still Water");
  await tapControl(page, "Share");
  await tapControl(page, /^Drawing Only/);

  expect((await download).suggestedFilename()).toBe("Still Water.filbert");
});

test("the app requests nothing but its own files", async ({ page, baseURL }) => {
  const requests: string[] = [];
  page.on("request", (request) => requests.push(`${request.method()} ${request.url()}`));

  await page.goto("/");
  await createDrawing(page);

  const ownRequest = new RegExp(`^GET (${baseURL}/|blob:|data:)`);
  expect(requests.filter((request) => !ownRequest.test(request))).toEqual([]);
});
