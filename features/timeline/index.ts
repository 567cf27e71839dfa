export { FrameCounter } from "./components/frame-counter";
export { FrameStepper } from "./components/frame-stepper";
export { PlaybackOverlay } from "./components/playback-overlay";
export { TIMELINE_ACTIONS } from "./services/timeline-actions";
