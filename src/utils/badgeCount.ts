// ─── Utility: how far a badge counts ─────────────────────────────────────────

/** From here on it says "99+", so no more rows need to be read for it. */
export const MOST_COUNTED = 100;

export function badgeText(count: number): string {
  return count < MOST_COUNTED ? String(count) : `${MOST_COUNTED - 1}+`;
}
