const CONTROL_SELECTOR = 'button, [role=checkbox], [role=radio], [role=switch], [role=tab]';

/**
 * Presses a control when the finger lifts, as a phone does. By default a browser first emulates a
 * mouse, which hovers and focuses the control and blurs the text input being edited.
 */
export function enableTouchPresses(): void {
  let isTap = false;
  window.addEventListener('touchstart', ({ touches }) => (isTap = touches.length === 1));
  // A browser sends no touchmove until the finger has left the area of a tap.
  window.addEventListener('touchmove', () => (isTap = false));
  window.addEventListener('touchend', (event) => {
    const control = (event.target as Element).closest<HTMLElement>(CONTROL_SELECTOR);
    if (!isTap || !control || !event.cancelable) return;
    event.preventDefault();
    control.click();
  });
}
