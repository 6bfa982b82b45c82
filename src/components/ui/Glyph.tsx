// ─── UI: a decorative icon ───────────────────────────────────────────────────

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

interface GlyphProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Glyph({ name, size = 20, tone = 'accent' }: GlyphProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
