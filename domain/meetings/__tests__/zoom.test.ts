// ─── Tests: zooming and moving a shared screen ──────────────────────────────

import { FITTED, keptInFrame, MOST_ZOOM, zoomed } from '../zoom';

const SCREEN = { width: 1600, height: 900 };
const PHONE = { width: 400, height: 600 };

test('the spot under the fingers stays under them', () => {
  const doubled = zoomed(FITTED, 2, { x: 100, y: 50 });
  expect(doubled).toEqual({ scale: 2, x: -100, y: -50 });
  expect(zoomed(doubled, 1, { x: 0, y: 0 }, { x: 30, y: 10 })).toEqual({
    scale: 2,
    x: -70,
    y: -40,
  });
});

test('it is never smaller than its frame, nor larger than the most', () => {
  expect(zoomed(FITTED, 0.5, FITTED).scale).toBe(1);
  expect(zoomed(FITTED, 100, FITTED).scale).toBe(MOST_ZOOM);
});

test('it stops at its edges, and stays centred where it fits', () => {
  expect(keptInFrame({ scale: 2, x: 999, y: 999 }, SCREEN, PHONE)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
  expect(keptInFrame({ scale: 4, x: -999, y: 999 }, SCREEN, PHONE)).toEqual({
    scale: 4,
    x: -600,
    y: 150,
  });
});
