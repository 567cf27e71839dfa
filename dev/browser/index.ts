import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitModuleId from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

import {
  applyScrollLocksImmediately,
  forceSrgbDrawingBuffers,
  preventClippedViewScrolling,
  simulatePhoneInsets,
} from "./page-overrides";
import { parsePreviewOptions } from "./preview-options";

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  forceSrgbDrawingBuffers();
  applyScrollLocksImmediately();
  preventClippedViewScrolling();
  if (options.insets) simulatePhoneInsets();
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitModuleId).uri });

  // Skia's package reads the CanvasKit global when it is evaluated, so app code must load later.
  const { launchPreview }: typeof import("./launch-preview") = require("./launch-preview");
  await launchPreview(options);
}

void startPreview();
