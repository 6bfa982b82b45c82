// ─── Meeting room: one person's tile ─────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '../../../theme/metrics';
import { NAVY } from '../../../theme/palettes';
import { Glyph } from '../../ui/Glyph';
import { Monogram } from '../../ui/Monogram';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import type { Face } from './faces';
import { VideoPicture } from './VideoPicture';

export function Tile({ face, monogramSize }: { face: Face; monogramSize: number }): ReactNode {
  const { name, isOwn, track, mirrored, muted, speaking } = face;
  const shownName = isOwn ? 'You' : name;
  const label = [shownName, muted && 'muted', speaking && 'speaking'].filter(Boolean).join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <Monogram name={name} size={monogramSize} />
      {track && <VideoPicture track={track} mirrored={mirrored} />}
      <Stack across gap="xs" style={styles.pill}>
        {muted && <Glyph name="mic-off" tone="danger" size={13} />}
        {speaking && <Glyph name="volume-high" tone="success" size={13} />}
        <Words kind="tag" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {shownName}
        </Words>
      </Stack>
      <View style={[StyleSheet.absoluteFill, styles.rim, speaking && styles.speaking]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CORNER.card,
    backgroundColor: NAVY.fieldFill,
  },
  rim: { borderRadius: CORNER.card, borderWidth: 1, borderColor: NAVY.hairline },
  speaking: { borderWidth: 3, borderColor: NAVY.success },
  pill: {
    position: 'absolute',
    left: SPACE.sm,
    bottom: SPACE.sm,
    maxWidth: '84%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.round,
    backgroundColor: NAVY.raised,
  },
  name: { flexShrink: 1 },
});
