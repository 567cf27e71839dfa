export { GuideOverlay } from "./components/guide-overlay";
export { GUIDES_TOOL } from "./services/guides-tool";
