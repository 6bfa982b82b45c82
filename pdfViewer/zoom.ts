// ─── PDF viewer: zoom by pinch, double tap or the app's buttons ──────────────

import { LEAST_ZOOM, MOST_ZOOM } from './messages';

const READING_ZOOM = 2.5;

interface Point {
  x: number;
  y: number;
}

function pinchOf({ touches }: TouchEvent): { spread: number; middle: Point } | undefined {
  const [first, second] = touches;
  if (!first || !second) return undefined;
  return {
    spread: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    middle: { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 },
  };
}

/** Returns a function that zooms about the top middle. `onSettled` hears where each zoom ends. */
export function makeZoomable(
  scroller: HTMLElement,
  content: HTMLElement,
  onSettled: (zoom: number) => void,
): (zoom: number) => void {
  let zoom = LEAST_ZOOM;
  let zoomPerSpread = 0;

  function zoomAbout({ x, y }: Point, wanted: number): void {
    const next = Math.min(MOST_ZOOM, Math.max(LEAST_ZOOM, wanted));
    const left = ((scroller.scrollLeft + x) * next) / zoom - x;
    const top = ((scroller.scrollTop + y) * next) / zoom - y;
    zoom = next;
    content.style.width = `${zoom * 100}%`;
    scroller.scrollTo(left, top);
  }

  scroller.addEventListener('touchstart', (event) => {
    const pinch = pinchOf(event);
    if (pinch) zoomPerSpread = zoom / pinch.spread;
  });
  scroller.addEventListener('touchmove', (event) => {
    const pinch = pinchOf(event);
    if (!pinch) return;
    if (event.cancelable) event.preventDefault();
    zoomAbout(pinch.middle, pinch.spread * zoomPerSpread);
  });
  scroller.addEventListener('touchend', () => onSettled(zoom));
  scroller.addEventListener('dblclick', (event) => {
    zoomAbout(event, zoom > LEAST_ZOOM ? LEAST_ZOOM : READING_ZOOM);
    onSettled(zoom);
  });

  return (wanted) => {
    zoomAbout({ x: scroller.clientWidth / 2, y: 0 }, wanted);
    onSettled(zoom);
  };
}
