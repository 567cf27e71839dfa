const PHONE_TOP_INSET_PX = 47;
const PHONE_BOTTOM_INSET_PX = 34;
const PHONE_LANDSCAPE_BOTTOM_INSET_PX = 21;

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
    @media (orientation: landscape) {
      padding: 0 ${PHONE_TOP_INSET_PX}px ${PHONE_LANDSCAPE_BOTTOM_INSET_PX}px !important;
    }
  }`;
  document.head.append(style);
}

/**
 * Cancels the browser's handling of a touch that moves where scrolling is off. A browser reads
 * `touch-action` only when a touch starts, so it would scroll during a drag that began with a long
 * press. It would also treat a fast stroke as a fling, and discard the tap that follows.
 */
export function applyScrollLocksImmediately(): void {
  addEventListener(
    "touchmove",
    (event) => {
      if (event.cancelable && isScrollLocked(event.target as Element)) event.preventDefault();
    },
    { passive: false },
  );
}

function isScrollLocked(element: Element | null): boolean {
  if (!element) return false;
  const { touchAction, overflow } = getComputedStyle(element);
  if (touchAction === "none") return true;
  return !/auto|scroll/.test(overflow) && isScrollLocked(element.parentElement);
}

/**
 * A browser scrolls even an `overflow: hidden` view to reveal a focused control, which displaces a
 * sheet that is sliding in. A phone never does. A locked ScrollView has `touch-action: none`.
 */
export function preventClippedViewScrolling(): void {
  addEventListener(
    "scroll",
    ({ target }) => {
      if (!(target instanceof HTMLDivElement)) return;
      const { overflow, touchAction } = getComputedStyle(target);
      if (overflow === "hidden" && touchAction !== "none") target.scrollTop = 0;
    },
    { capture: true },
  );
}
