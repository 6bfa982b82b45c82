// ─── UI: an icon on a small glass tile ───────────────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { Glyph } from './Glyph';

interface GlyphTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function GlyphTile({ name, tone, size = 40 }: GlyphTileProps): ReactNode {
  return (
    <View style={[useStyles().tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Glyph name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { ...bevelOf(palette), alignItems: 'center', justifyContent: 'center' },
}));
