export { TimelapseScreen } from "./components/timelapse-screen";
