import { defineConfig } from "@playwright/test";

import { findChromium } from "./dev/find-chromium";

const STATIC_SERVER_PORT = 8089;
/** The address of a running preview. Without it, the tests export and serve a static build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    // SwiftShader provides WebGL on a machine without a GPU.
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview -- --no-minify && sirv dev/browser/dist --single --quiet --port ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
        timeout: 600_000,
      },
});
