const MAX_CLICK_DISTANCE = 8;

/** A phone cancels a press once a drag begins. A mouse would still click at the end of it. */
export function cancelDraggedClicks(container: HTMLElement): void {
  let start = { x: 0, y: 0 };
  container.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), {
    capture: true,
  });
  container.addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      // Keyboard and scripted clicks have a click count of 0, and no position.
      if (event.detail > 0 && distance > MAX_CLICK_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
