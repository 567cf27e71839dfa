import "@expo/metro-runtime";

import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device/device-services";

registerApp(createDeviceServices());
