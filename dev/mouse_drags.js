const MIN_DRAG_DISTANCE = 6;

/**
 * On a phone, a gesture cancels the press under it. A browser ends a mouse drag
 * with a click, which would press the tile or tray item where the drag began.
 */
export function suppressClicksAfterDrags() {
  let downEvent = null;
  let hasDragged = false;

  const listeners = {
    pointerdown(event) {
      downEvent = event;
      hasDragged = false;
    },
    pointermove({buttons, x, y}) {
      if (buttons !== 0 && downEvent) {
        hasDragged ||=
          Math.hypot(x - downEvent.x, y - downEvent.y) >= MIN_DRAG_DISTANCE;
      }
    },
    click(event) {
      // `detail` is 0 for a click made with the keyboard.
      if (hasDragged && event.detail > 0) {
        event.stopPropagation();
      }
    },
  };
  Object.entries(listeners).forEach(([type, listener]) =>
    window.addEventListener(type, listener, {capture: true}),
  );
}
