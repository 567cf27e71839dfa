import { test as baseTest, expect, type Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];

/** Fails a test whose page logs an error or throws. */
export const test = baseTest.extend<{ consoleErrorCheck: void }>({
  consoleErrorCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (message.type() === "error") errors.push(message.text());
      });
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Taps the topmost control with the accessible `name`. */
export async function tapControl(page: Page, name: string | RegExp, role: Role = "button") {
  await page.getByRole(role, { name, exact: true }).last().tap();
}
