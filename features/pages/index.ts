export { PageOverlay } from "./components/page-overlay";
export { PagesSheet } from "./components/pages-sheet";
export { ResizeSheet } from "./components/resize-sheet";
