// ─── Theme: colours for light, dark and calls ────────────────────────────────

type Gradient = readonly [string, string, ...string[]];

export type Tone = 'ink' | 'quiet' | 'accent' | 'danger' | 'success' | 'warning' | 'onFill';

export interface Palette extends Record<Tone, string> {
  isDark: boolean;
  sky: Gradient;
  /** The faint fill of a bevelled card. */
  glass: string;
  bevel: { top: string; left: string; bottom: string; right: string };
  fieldFill: string;
  fieldRim: string;
  hairline: string;
  selected: string;
  /** Behind the message whose actions are open. */
  marked: string;
  /** An opaque surface that floats over a page. */
  raised: string;
  scrim: string;
}

/** Fills that carry white text, the same in every palette. */
export const FILLS = {
  brand: ['#1879BD', '#095FA8'],
  danger: ['#D13A3A', '#B32A2A'],
  success: ['#23863C', '#1A7030'],
} as const satisfies Record<string, Gradient>;

export type Fill = keyof typeof FILLS;

/** Marks the words that a search found, on any ground. */
export const HIGHLIGHTER = { backgroundColor: '#FFE08A', color: '#1A2840' } as const;

export const AVATAR_FILLS = [
  '#C2410C',
  '#7C3AED',
  '#BE185D',
  '#0E7490',
  '#047857',
  '#A16207',
  '#4F46E5',
  '#BE123C',
] as const;

export const DAY: Palette = {
  isDark: false,
  sky: ['#87CEEB', '#C5E8F7', '#E8F6FF'],
  ink: '#1A2840',
  quiet: '#384F64',
  accent: '#074E88',
  danger: '#8F2626',
  success: '#0F592B',
  warning: '#6B4405',
  onFill: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.2)',
  bevel: {
    top: 'rgba(255, 255, 255, 0.85)',
    left: 'rgba(255, 255, 255, 0.55)',
    bottom: 'rgba(10, 77, 122, 0.3)',
    right: 'rgba(10, 77, 122, 0.2)',
  },
  fieldFill: 'rgba(255, 255, 255, 0.5)',
  fieldRim: 'rgba(10, 77, 122, 0.4)',
  hairline: 'rgba(10, 77, 122, 0.16)',
  selected: 'rgba(255, 255, 255, 0.62)',
  marked: 'rgba(10, 77, 122, 0.16)',
  raised: '#F1F9FF',
  scrim: 'rgba(6, 18, 36, 0.45)',
};

export const MIDNIGHT: Palette = {
  isDark: true,
  sky: ['#0F0C29', '#302B63', '#24243E'],
  ink: '#FFFFFF',
  quiet: '#C3CAE0',
  accent: '#86CFFF',
  danger: '#FFB0B0',
  success: '#6EE7A0',
  warning: '#FCD077',
  onFill: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.05)',
  bevel: {
    top: 'rgba(255, 255, 255, 0.42)',
    left: 'rgba(255, 255, 255, 0.28)',
    bottom: 'rgba(255, 255, 255, 0.12)',
    right: 'rgba(255, 255, 255, 0.17)',
  },
  fieldFill: 'rgba(255, 255, 255, 0.1)',
  fieldRim: 'rgba(255, 255, 255, 0.36)',
  hairline: 'rgba(255, 255, 255, 0.16)',
  selected: 'rgba(255, 255, 255, 0.14)',
  marked: 'rgba(9, 95, 168, 0.3)',
  raised: '#2E2B58',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Calls and meetings, whatever the appearance. */
export const NAVY: Palette = {
  ...MIDNIGHT,
  sky: ['#0A1628', '#0D2244', '#11325F'],
  raised: '#0D2040',
};
