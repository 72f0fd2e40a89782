const POLL_INTERVAL_MS = 25;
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

/** Clicks the control with the accessible name `name`, once it is on screen. */
export async function clickControl(name: string): Promise<void> {
  for (
    let elapsedMs = 0;
    elapsedMs < TIMEOUT_MS;
    elapsedMs += POLL_INTERVAL_MS
  ) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const control = findControl(name);
    if (control) return control.click();
  }
  throw new Error(
    `No control named "${name}" appeared within ${TIMEOUT_MS} ms`,
  );
}
