/** Each `list…` function runs in the page, and describes every problem of its kind. */

/** Text that its own box, or an ancestor that does not scroll, cuts off or fails to contain. */
export function listClippedTexts() {
  const TOLERANCE = 1.5;

  function isOutsideAncestor(element: Element) {
    // The grid scrolls its row labels itself.
    if (element.closest('[data-testid=map-grid]')) return false;
    const box = element.getBoundingClientRect();
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, borderLeftWidth } = getComputedStyle(ancestor);
      if (/auto|scroll/.test(overflowX + overflowY)) return false;
      if (overflowX === 'visible' && parseFloat(borderLeftWidth) === 0) continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      const excess = Math.max(
        left - box.left,
        box.right - right,
        top - box.top,
        box.bottom - bottom,
      );
      if (excess > TOLERANCE) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('[dir=auto], input')].flatMap((element) => {
    const text = element instanceof HTMLInputElement ? element.value : element.textContent;
    // The tour's names have the maximum length, and end in an ellipsis.
    const isExempt = text === '' || text.includes('WWW') || element.closest('[aria-hidden=true]');
    if (isExempt || !element.checkVisibility({ opacityProperty: true })) return [];
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    const isTruncated =
      element.scrollWidth > element.clientWidth + TOLERANCE ||
      (isClamped && element.scrollHeight > element.clientHeight + TOLERANCE);
    return isTruncated || isOutsideAncestor(element) ? `clipped text: "${text}"` : [];
  });
}

/** Record, Stop and each primary button have to be in view, and clear of the system bars. */
export function listHiddenMainActions({ insets, primaryColor }) {
  const colorProbe = new Option().style;
  colorProbe.color = primaryColor;

  function getVisibleRange(element: Element) {
    let [top, bottom] = [insets.top, innerHeight - insets.bottom];
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (ancestor === document.body || getComputedStyle(ancestor).overflowY === 'visible')
        continue;
      const box = ancestor.getBoundingClientRect();
      [top, bottom] = [Math.max(top, box.top), Math.min(bottom, box.bottom)];
    }
    return { top, bottom };
  }

  return [...document.querySelectorAll('[role=button]')].flatMap((button) => {
    const isMainAction =
      ['Record', 'Stop'].includes(button.ariaLabel) ||
      getComputedStyle(button).backgroundColor === colorProbe.color;
    if (!isMainAction || !button.checkVisibility() || button.closest('[aria-hidden=true]'))
      return [];
    const { top, bottom } = button.getBoundingClientRect();
    const range = getVisibleRange(button);
    const isInView = top >= range.top - 1 && bottom <= range.bottom + 1;
    return isInView ? [] : `main action out of view: ${button.ariaLabel}`;
  });
}
