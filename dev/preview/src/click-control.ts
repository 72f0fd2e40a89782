const POLL_INTERVAL_MS = 25;
const ATTACH_DELAY_MS = 300;
const TIMEOUT_MS = 10_000;

function findControl(name: string): HTMLElement | undefined {
  // The last match wins: dialogs come after the pages.
  return [
    ...document.querySelectorAll<HTMLElement>('#phone [aria-label]'),
  ].findLast(
    (element) =>
      element.ariaLabel === name && !element.closest('[aria-hidden="true"]'),
  );
}

async function waitForControl(name: string): Promise<HTMLElement> {
  for (
    let elapsedMs = 0;
    elapsedMs < TIMEOUT_MS;
    elapsedMs += POLL_INTERVAL_MS
  ) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const control = findControl(name);
    if (control) return control;
  }
  throw new Error(
    `No control named "${name}" appeared within ${TIMEOUT_MS} ms`,
  );
}

/** Clicks the control with the accessible name `name`, once it is on screen. */
export async function clickControl(name: string): Promise<void> {
  (await waitForControl(name)).click();
}

/** Taps a control at `relativeY` of its height. Gesture handlers need pointer events. */
export async function tapControl(
  name: string,
  relativeY: number,
): Promise<void> {
  const control = await waitForControl(name);
  // A gesture handler attaches in an effect, after its view has appeared.
  await new Promise((resolve) => setTimeout(resolve, ATTACH_DELAY_MS));
  const { left, top, width, height } = control.getBoundingClientRect();
  const clientX = left + width / 2;
  const clientY = top + height * relativeY;
  const pointer = {
    bubbles: true,
    pointerId: 1,
    pointerType: 'mouse',
    clientX,
    clientY,
  };
  const target = document.elementFromPoint(clientX, clientY) ?? control;
  target.dispatchEvent(
    new PointerEvent('pointerdown', { ...pointer, buttons: 1 }),
  );
  target.dispatchEvent(new PointerEvent('pointerup', pointer));
  target.dispatchEvent(new MouseEvent('click', pointer));
}
