export { LayerStepper } from "./components/layer-stepper";
export { LayerThumbnail } from "./components/layer-thumbnail";
export { LayersPanel } from "./components/layers-panel";
export { addLayerAboveActive, commitLayerEdit } from "./services/layer-commands";
