import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";

const STATIONARY_FRAME_COUNT = 8;
/** Chromium logs this for any WebGL canvas on a machine without a GPU. */
const EMULATED_GPU_WARNING = "GPU stall due to ReadPixels";

type Role = Parameters<Page["getByRole"]>[0];

/** Fails a test whose page logs an error or a warning, or throws. */
export const test = baseTest.extend<{ consoleErrorCheck: void }>({
  consoleErrorCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      page.on("console", (message) => {
        const isProblem = ["error", "warning"].includes(message.type());
        if (isProblem && !message.text().includes(EMULATED_GPU_WARNING))
          errors.push(message.text());
      });
      await runTest();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Playwright's own check spans two frames, which can both precede the entrance of a sheet. */
function waitUntilStationary(locator: Locator) {
  return locator.evaluate(async (element, requiredFrameCount) => {
    let previousTop = NaN;
    let stationaryFrameCount = 0;
    while (stationaryFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const top = Math.round(element.getBoundingClientRect().top);
      stationaryFrameCount = top === previousTop ? stationaryFrameCount + 1 : 0;
      previousTop = top;
    }
  }, STATIONARY_FRAME_COUNT);
}

/** Taps the topmost control with the accessible `name`. */
export async function tapControl(page: Page, name: string | RegExp, role: Role = "button") {
  const control = page.getByRole(role, { name, exact: true }).last();
  await waitUntilStationary(control);
  await control.tap();
}
