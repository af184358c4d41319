const DRAG_THRESHOLD_PX = 10;

/** A mouse drag ends in a click, which would press a swiped row. A finger's drag does not. */
export function suppressClickAfterDrag(): void {
  let pressEvent: MouseEvent | null = null;
  window.addEventListener('mousedown', event => (pressEvent = event), { capture: true });
  window.addEventListener(
    'click',
    event => {
      const distance = pressEvent ? Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y) : 0;
      pressEvent = null;
      if (distance > DRAG_THRESHOLD_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
