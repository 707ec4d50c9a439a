/** react-native-web reports a scroll again 100 ms after its last event. */
const SCROLL_REPORT_DURATION_MS = 150;
const GESTURE_DURATION_MS = 1000;

/**
 * On a phone, keyboardDismissMode="on-drag" reacts only to the user's drag. react-native-web also
 * blurs the field when the app scrolls a list itself, so that blur is ignored here.
 */
export function emulateDragDismissal(): void {
  let scrollTimestamp = -Infinity;
  let gestureTimestamp = -Infinity;
  const options = { capture: true, passive: true };
  const recordGesture = (event: Event) => (gestureTimestamp = event.timeStamp);
  addEventListener('wheel', recordGesture, options);
  addEventListener('touchmove', recordGesture, options);
  addEventListener(
    'scroll',
    event => (scrollTimestamp = event.timeStamp),
    options,
  );

  HTMLInputElement.prototype.blur = function blurUnlessScrolledByApp() {
    const timestamp = performance.now();
    const isScrolledByApp =
      timestamp - scrollTimestamp < SCROLL_REPORT_DURATION_MS &&
      timestamp - gestureTimestamp > GESTURE_DURATION_MS;
    if (!isScrolledByApp) {
      HTMLElement.prototype.blur.call(this);
    }
  };
}
