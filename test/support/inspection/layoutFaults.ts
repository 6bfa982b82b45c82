// ─── Test support: what spills, clips or is too small to tap ─────────────────

/** Runs in the page, so it can use nothing from outside itself. */
export function layoutFaults() {
  const SMALLEST_TARGET = 44;
  const SMALLEST_SCROLLER = 60;
  const ROUNDING = 2;
  const TARGETS = ['button', 'tab', 'switch', 'radio', 'checkbox', 'slider', 'menuitem'];

  function faultOf(element: HTMLElement) {
    const { offsetLeft, offsetTop, offsetWidth, offsetHeight, offsetParent: parent } = element;
    const style = getComputedStyle(element);
    if (!(parent instanceof HTMLElement) || style.display === 'inline') return undefined;

    const isTarget = TARGETS.includes(element.role ?? '');
    if (isTarget && Math.min(offsetWidth, offsetHeight) < SMALLEST_TARGET) return 'is too small';

    const scrolls = style.overflowY === 'auto' && element.scrollHeight > offsetHeight + ROUNDING;
    if (scrolls && offsetHeight < SMALLEST_SCROLLER) return 'has no room to scroll';

    if (style.position === 'absolute') return undefined;
    const { overflowX, overflowY } = getComputedStyle(parent);
    const right = offsetLeft + offsetWidth;
    const bottom = offsetTop + offsetHeight + Math.min(0, parseFloat(style.marginBottom));
    if (overflowX !== 'auto' && right > parent.offsetWidth + ROUNDING) return 'spills sideways';
    if (overflowY !== 'auto' && bottom > parent.offsetHeight + ROUNDING) return 'spills down';
    return undefined;
  }

  const front = document.querySelector('[aria-modal]') ?? document.body;
  return [...front.querySelectorAll<HTMLElement>('*')].flatMap((element) => {
    const fault = !element.closest('[aria-hidden="true"]') && faultOf(element);
    return fault ? `“${element.ariaLabel ?? element.textContent.slice(0, 40)}” ${fault}` : [];
  });
}
