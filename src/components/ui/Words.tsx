// ─── UI: text in one of the theme's styles and tones ─────────────────────────

import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { TEXT_STYLES, type TextKind } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

interface WordsProps extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centred?: boolean;
}

export function Words({
  kind = 'body',
  tone = 'ink',
  centred,
  style,
  ...text
}: WordsProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[TEXT_STYLES[kind], { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}
