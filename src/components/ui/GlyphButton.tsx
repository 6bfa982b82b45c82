// ─── Component: a bare icon to tap, inside a field or a chip ─────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/iconName';
import type { Tone } from '../../theme/palettes';
import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';

interface GlyphButtonProps extends Omit<TapProps, 'style'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function GlyphButton({ icon, label, tone, ...tap }: GlyphButtonProps): ReactNode {
  return (
    <Tap aria-label={label} {...tap} style={styles.centred}>
      <Glyph name={icon} tone={tone} size={22} />
    </Tap>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
