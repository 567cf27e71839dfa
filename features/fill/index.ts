export { FILL_TOOL } from "./services/fill-tool";
