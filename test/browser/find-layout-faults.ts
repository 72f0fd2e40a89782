/**
 * Runs inside the page, so it refers to nothing outside itself. Returns a
 * description of each clipped or overlapping text and each small touch target.
 */
export function findLayoutFaults() {
  const MIN_TOUCH_SIZE = 44;
  const TOLERANCE = 1;
  const faults = [];
  const phone = document.getElementById('phone');
  const root = phone.querySelector('[data-testid="modal-surface"]') ?? phone;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');

  const listAncestors = (element) =>
    element === phone
      ? [phone]
      : [element, ...listAncestors(element.parentElement)];
  const listClippingAncestors = (element) =>
    listAncestors(element).filter(
      (ancestor) => getComputedStyle(ancestor).overflow !== 'visible',
    );

  /** `rect` without the parts that are scrolled out of view. */
  function clipRect(rect, element) {
    return listClippingAncestors(element).reduce((clipped, ancestor) => {
      const bounds = ancestor.getBoundingClientRect();
      return {
        ...clipped,
        top: Math.max(clipped.top, bounds.top),
        bottom: Math.min(clipped.bottom, bounds.bottom),
      };
    }, rect);
  }

  function isClipped(rect, element) {
    let canScroll = false;
    return listClippingAncestors(element).some((ancestor) => {
      const bounds = ancestor.getBoundingClientRect();
      canScroll ||= /auto|scroll/.test(getComputedStyle(ancestor).overflowY);
      const overflowsX =
        rect.left < bounds.left - TOLERANCE ||
        rect.right > bounds.right + TOLERANCE;
      const overflowsY =
        rect.top < bounds.top - TOLERANCE ||
        rect.bottom > bounds.bottom + TOLERANCE;
      return overflowsX || (overflowsY && !canScroll);
    });
  }

  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: text } = walker.currentNode;
    if (!text.trim() || !isShown(element) || element.closest('svg')) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    for (const { left, right, top, bottom, height } of range.getClientRects()) {
      // A line box is much taller than Jost's glyphs.
      const rect = {
        left,
        right,
        top: top + height / 4,
        bottom: bottom - height / 4,
      };
      if (isClipped(rect, element)) faults.push(`"${text}" is clipped`);
      // Toasts and snackbars cover the sheet by design.
      if (!element.closest('[data-testid="message-bar"]'))
        lines.push({ text, ...clipRect(rect, element) });
    }
  }

  lines.forEach((a, index) => {
    for (const b of lines.slice(index + 1)) {
      const overlapX = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const overlapY = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (overlapX > TOLERANCE && overlapY > TOLERANCE)
        faults.push(`"${a.text}" overlaps "${b.text}"`);
    }
  });

  const controls = root.querySelectorAll(
    '[role="button"], [role="radio"], [role="switch"], [role="slider"]',
  );
  for (const control of [...controls].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE) {
      faults.push(`"${control.ariaLabel}" measures ${width} × ${height}`);
    }
  }
  return faults;
}
