// ─── Outside phone: the app's palettes as CSS variables ──────────────────────

import { DAY, FILLS, MIDNIGHT, NAVY, type Palette } from '#src/theme/palettes';
import { element } from './dom';

function paint(target: HTMLElement, { bevel, ...colours }: Palette): void {
  const rim = [bevel.top, bevel.right, bevel.bottom, bevel.left].join(' ');
  for (const [name, value] of Object.entries({ ...colours, rim })) {
    target.style.setProperty(`--${name}`, String(value));
  }
  for (const [name, stops] of Object.entries(FILLS)) {
    target.style.setProperty(`--${name}Fill`, `linear-gradient(${stops})`);
  }
}

export function applyLook(): void {
  const darkMode = matchMedia('(prefers-color-scheme: dark)');
  const paintPage = (): void => paint(document.documentElement, darkMode.matches ? MIDNIGHT : DAY);
  darkMode.addEventListener('change', paintPage);
  paintPage();
  paint(element('call'), NAVY);
}
