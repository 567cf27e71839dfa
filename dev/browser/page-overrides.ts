const PHONE_TOP_INSET_PX = 47;
const PHONE_BOTTOM_INSET_PX = 34;

/**
 * Skia's web view renders sRGB pixels but sets `drawingBufferColorSpace` to "display-p3", which
 * oversaturates the raster pass relative to the vector pass. This ignores that assignment.
 */
export function forceSrgbDrawingBuffers(): void {
  Object.defineProperty(WebGL2RenderingContext.prototype, "drawingBufferColorSpace", {
    get: () => "srgb",
    set: () => undefined,
  });
}

/** Overrides the padding of the element from which react-native-safe-area-context reads insets. */
export function simulatePhoneInsets(): void {
  const style = document.createElement("style");
  style.textContent = `body > div[style*="safe-area-inset"] {
    padding: ${PHONE_TOP_INSET_PX}px 0 ${PHONE_BOTTOM_INSET_PX}px !important;
  }`;
  document.head.append(style);
}

/**
 * On a phone, `scrollEnabled={false}` applies to a touch that is already down. A browser reads
 * `touch-action` only when the touch starts, so it would cancel a drag that began with a long press.
 */
export function applyScrollLocksImmediately(): void {
  const isScrollLocked = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).touchAction === "none" || isScrollLocked(element.parentElement));
  addEventListener(
    "touchmove",
    (event) => {
      const scrollView = (event.target as Element).closest("[style*='touch-action: pan-y']");
      if (scrollView && event.cancelable && isScrollLocked(event.target as Element))
        event.preventDefault();
    },
    { passive: false },
  );
}
