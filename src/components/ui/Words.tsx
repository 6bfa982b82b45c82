// ─── UI: text in one of the theme's styles and tones ─────────────────────────

import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { scalable } from '../../theme/textScale';
import { mostScaleOf, TEXT_STYLES, type TextKind } from '../../theme/typography';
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
  maxFontSizeMultiplier,
  style,
  ...text
}: WordsProps): ReactNode {
  const color = usePalette()[tone];
  const mostScale = maxFontSizeMultiplier ?? mostScaleOf(kind);
  const type = TEXT_STYLES[kind];
  return (
    <Text
      maxFontSizeMultiplier={mostScale}
      {...text}
      style={[
        text.allowFontScaling === false ? type : scalable(type, mostScale),
        { color },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
