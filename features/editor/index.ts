export { EditorScreen } from "./components/editor-screen";
export { EDITOR_ACTIONS } from "./services/editor-actions";
export { scheduleEditorPreload } from "./services/preload-editor";
