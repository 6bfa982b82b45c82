// ─── Theme: sizes, corners and shadows ───────────────────────────────────────

export const SPACE = {
  hair: 2,
  xs: 4,
  sm: 8,
  row: 10,
  md: 12,
  gutter: 14,
  lg: 20,
  xl: 28,
} as const;

export const CORNER = { small: 10, control: 14, card: 18, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;

/** What floats over a page starts this far down, clear of the bar and its buttons. */
export const BELOW_BAR = 72;

/** Until the window is wide enough for panes, the app keeps to one centred column. */
export const COLUMN = { width: '100%', maxWidth: 620, alignSelf: 'center' } as const;

/** The widths of the wide layout. */
export const WIDE = { from: 900, rail: 92, list: 372, leastDetail: 436, mostDetail: 820 } as const;

export const LIFT = {
  card: '2px 4px 10px rgba(14, 110, 168, 0.18)',
  button: '0px 4px 12px rgba(24, 124, 190, 0.4)',
  glow: '0px 2px 20px rgba(30, 156, 240, 0.45)',
} as const;
