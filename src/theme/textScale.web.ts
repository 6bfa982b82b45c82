// ─── Theme: the text size chosen in a browser ────────────────────────────────

import type { TextStyle } from 'react-native';

const USUAL_REM = 16;

export function textScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
}

/** react-native-web writes sizes in pixels, which ignore the browser's font size. */
export function scalable(style: TextStyle, mostScale: number): TextStyle {
  const inRem = (size?: number): unknown =>
    size && `clamp(${size}px, ${size / USUAL_REM}rem, ${size * mostScale}px)`;
  const sizes = { fontSize: inRem(style.fontSize), lineHeight: inRem(style.lineHeight) };
  return { ...style, ...(sizes as TextStyle) };
}
