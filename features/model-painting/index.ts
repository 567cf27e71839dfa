export { ModelToolbar, OrbitToggle } from "./components/model-controls";
export { ModelSurface } from "./components/model-surface";
export { SeamOverlay } from "./components/seam-overlay";
export { createModelTool } from "./services/model-tools";
export { getModelViewStore, useShowsModel } from "./store/model-view-store";
