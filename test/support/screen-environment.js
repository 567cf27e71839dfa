const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/** Adds the CanvasKit global from which Skia's Jest mock renders real pixels. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
