import { LONG_PRESS_DURATION_MS } from '../../src/constants/theme';

const BOARD_SELECTOR = '[data-testid=editor-board]';
const MAX_TAP_DISTANCE = 8;

/**
 * On a phone, a drag or long press on the editor's board cancels the tap and the scroll
 * beneath it. A browser cancels neither, so these listeners do.
 */
export function emulateBoardTouches(): void {
  let press: {
    board: Element;
    start: PointerEvent;
    firstMoveTimestamp: number | null;
  } | null = null;

  function isHeld(start: PointerEvent, event: Event): boolean {
    const timestamp = press?.firstMoveTimestamp ?? event.timeStamp;
    return timestamp - start.timeStamp >= LONG_PRESS_DURATION_MS;
  }

  function startPress(event: PointerEvent): void {
    const board = (event.target as Element).closest(BOARD_SELECTOR);
    press = board && { board, start: event, firstMoveTimestamp: null };
  }

  function recordFirstMove(event: PointerEvent): void {
    if (
      press &&
      Math.hypot(event.x - press.start.x, event.y - press.start.y) >=
        MAX_TAP_DISTANCE
    ) {
      press.firstMoveTimestamp ??= event.timeStamp;
    }
  }

  function cancelScroll(event: TouchEvent): void {
    if (press && event.cancelable) {
      const canScroll = press.board.scrollHeight > press.board.clientHeight;
      if (!canScroll || isHeld(press.start, event)) {
        event.preventDefault();
      }
    }
  }

  function cancelClick(event: MouseEvent): void {
    if (
      press &&
      (press.firstMoveTimestamp !== null || isHeld(press.start, event))
    ) {
      event.stopPropagation();
    }
    press = null;
  }

  const options = { capture: true, passive: false };
  window.addEventListener('pointerdown', startPress, options);
  window.addEventListener('pointermove', recordFirstMove, options);
  window.addEventListener('touchmove', cancelScroll, options);
  window.addEventListener('click', cancelClick, options);
}
