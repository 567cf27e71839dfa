// All lengths are in points.

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_TARGET_SIZE = 44;
/** A corner radius that rounds any control fully. */
export const PILL_RADIUS = 999;
/** Limits the width of lists and forms in a wide window. */
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_CONTROL_GAP = 8;
export const FLOATING_HEADER_HEIGHT = 40;
/** Clears the tab bar and the editor's two rows of controls. */
export const BOTTOM_CONTROLS_HEIGHT = 114;

/** From this window width, a side panel replaces the bottom sheet. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;
/** Applies at a compact height, where a bottom sheet would cover the whole canvas. */
export const COMPACT_WINDOW_WIDE_LAYOUT_MIN_WIDTH = 620;
export const SIDE_PANEL_WIDTH = 340;
/** Up to this window height, illustrations shrink to leave room for controls. */
export const SHORT_WINDOW_MAX_HEIGHT = 700;
/** Up to this window height, as on a phone in landscape, content sits side by side. */
export const COMPACT_WINDOW_MAX_HEIGHT = 480;
