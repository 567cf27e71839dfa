export { LayerStepper } from "./components/layer-stepper";
export { LayerThumbnail } from "./components/layer-thumbnail";
export { LayersPanel } from "./components/layers-panel";
export { ThumbnailStepper } from "./components/thumbnail-stepper";
export { usePreviewCleanup } from "./hooks/use-preview-cleanup";
export { addLayerAboveActive, commitLayerEdit, previewLayerEdit } from "./services/layer-commands";
