export { SELECT_TOOL, SELECTION_ACTIONS, transformLayer } from "./services/select-tool";
