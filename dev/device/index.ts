import "@expo/metro-runtime";

import { createFakeDiagnostics } from "@/dev/fakes/fake-diagnostics";
import { createFakeEntitlements } from "@/dev/fakes/fake-entitlements";
import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device/device-services";

registerApp({
  ...createDeviceServices(),
  entitlements: createFakeEntitlements(),
  diagnostics: createFakeDiagnostics(),
});
