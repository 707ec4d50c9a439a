/**
 * On a phone, keyboardDismissMode="on-drag" reacts only to the user's drag. react-native-web also
 * blurs the field when the app scrolls a list itself, in the scroll event and again from a timer.
 * Those blurs are ignored unless the user has scrolled since the field gained the focus.
 */
export function emulateDragDismissal(): void {
  let hasUserScrolled = false;
  const options = { capture: true, passive: true };
  addEventListener('focusin', () => (hasUserScrolled = false), options);
  addEventListener('wheel', () => (hasUserScrolled = true), options);
  addEventListener('touchmove', () => (hasUserScrolled = true), options);

  HTMLInputElement.prototype.blur = function blurUnlessScrolledByApp() {
    const isScrollReport =
      window.event === undefined || window.event.type === 'scroll';
    if (hasUserScrolled || !isScrollReport) {
      HTMLElement.prototype.blur.call(this);
    }
  };
}
