import { expect, test } from "./fixtures";

test("the app opens on the gallery", async ({ page }) => {
  await page.goto("/");

  await expect(page.getByText("Filbert", { exact: true })).toBeVisible();
});
