/** Checks the native configuration that app.json and its plugins generate. */
import { execFileSync } from "node:child_process";

import type { AndroidConfig, InfoPlist } from "expo/config-plugins";

interface NativeConfig {
  readonly ios: { readonly infoPlist: InfoPlist };
  readonly android: { readonly manifest: AndroidConfig.Manifest.AndroidManifest };
}

function introspectConfig(): NativeConfig {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  return JSON.parse(json)._internal.modResults;
}

const { ios, android } = introspectConfig();
const { manifest } = android.manifest;

test("iOS adopts the scene life cycle, without which a build from Xcode 27 cannot launch", () => {
  expect(ios.infoPlist).toHaveProperty("UIApplicationSceneManifest");
});

test("Android keeps the activity when a keyboard or a controller connects", () => {
  const configChanges = manifest.application?.[0].activity?.[0].$["android:configChanges"];

  expect(configChanges?.split("|")).toEqual(
    expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]),
  );
});
