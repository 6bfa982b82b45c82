// ─── Theme: the text size chosen on a phone ──────────────────────────────────

import { PixelRatio, type TextStyle } from 'react-native';

export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** A phone scales text by itself, up to the text's `maxFontSizeMultiplier`. */
export function scalable(style: TextStyle, _mostScale: number): TextStyle {
  return style;
}
