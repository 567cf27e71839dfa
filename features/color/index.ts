export { ColorPanel } from "./components/color-panel";
export { ColorPickerSheet } from "./components/color-picker-sheet";
export { ColorSwatch } from "./components/color-swatch";
export { EYEDROPPER_TOOL } from "./services/eyedropper-tool";
export { addPalette } from "./store/palette-store";
export { HUE_TRACK_COLORS } from "./components/hsb-sliders";
