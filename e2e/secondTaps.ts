// Runs in the page.

/**
 * Repeats each tap on a control of the app at the same point, alternately 60 and 300 ms later.
 * `window.secondTaps` lists each control and what its second tap changed.
 */
export function installSecondTaps({ storageKey, repeatablePattern }) {
  const DELAYS_MS = [60, 300];
  const EVENT_TYPES = [
    'pointerdown',
    'mousedown',
    'pointerup',
    'mouseup',
    'click',
  ];
  const describeControl = control =>
    `${control.role} ${control.ariaLabel ?? control.textContent}`;
  const readState = () =>
    document.querySelector('.app').innerHTML + localStorage.getItem(storageKey);
  let tapCount = 0;
  window.secondTaps = [];

  async function sendSecondTap(name, { clientX, clientY }) {
    const target = document.elementFromPoint(clientX, clientY);
    const initialState = readState();
    for (const type of EVENT_TYPES) {
      const options = { bubbles: true, clientX, clientY };
      target.dispatchEvent(new PointerEvent(type, options));
    }
    // React commits the result of a click in a microtask.
    await Promise.resolve();
    // A synthetic event would not focus a field or move a slider, so reaching one counts too.
    const reachedControl = target.closest(
      'input, [role=slider], [tabindex="0"]',
    );
    window.secondTaps.push({
      name,
      reachedName: reachedControl && describeControl(reachedControl),
      hasChangedState: readState() !== initialState,
    });
  }

  function scheduleSecondTap(event) {
    const control = event.target.closest('.app [tabindex="0"]');
    const name = control && describeControl(control);
    if (!event.isTrusted || !name || new RegExp(repeatablePattern).test(name)) {
      return;
    }
    // Playwright waits with its next action while this element covers the page.
    const cover = document.createElement('div');
    cover.id = 'second-tap-pending';
    cover.style.cssText = 'position: fixed; inset: 0; z-index: 1000';
    document.body.append(cover);
    setTimeout(() => {
      cover.remove();
      sendSecondTap(name, event);
    }, DELAYS_MS[tapCount++ % DELAYS_MS.length]);
  }

  document.addEventListener('click', scheduleSecondTap, { capture: true });
}
