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

const LARGEST_MONOGRAM = 96;
const MONOGRAM_SHARE = 0.46;
/** A narrower tile has room for a first name alone. */
const NARROW_WIDTH = 130;

const SIGNS = {
  connecting: { name: 'sync', tone: 'warning' },
  muted: { name: 'mic-off', tone: 'danger' },
  speaking: { name: 'volume-high', tone: 'success' },
} as const;

interface TileProps {
  face: Face;
  width?: number;
  height?: number;
}

export function Tile({ face, width = Infinity, height = Infinity }: TileProps): ReactNode {
  const { name, shortName, icon, isOwn, isGuest, handRaised, picture, mirrored, state } = face;
  const shownName = isOwn ? 'You' : name;
  const isNarrow = width < NARROW_WIDTH;
  const corners = { borderRadius: isNarrow ? CORNER.control : CORNER.card };
  const facts = [shownName, isGuest && 'guest', state, handRaised && 'hand raised'];
  const sign = state && <Glyph {...SIGNS[state]} size={13} />;

  return (
    <View
      accessible
      role="img"
      aria-label={facts.filter(Boolean).join(', ')}
      style={[styles.tile, corners, isNarrow && styles.narrowTile]}
    >
      <Monogram
        name={name}
        icon={icon}
        size={Math.min(LARGEST_MONOGRAM, Math.min(width, height) * MONOGRAM_SHARE)}
      />
      {picture && <VideoPicture stream={picture} mirrored={mirrored} />}
      <View style={[StyleSheet.absoluteFill, styles.labels, isNarrow && styles.narrowLabels]}>
        <Stack across gap="xs" style={styles.pill}>
          {!isNarrow && sign}
          <Words kind="tag" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
            {isNarrow ? (shortName ?? shownName.split(' ')[0]) : shownName}
          </Words>
        </Stack>
        <Stack across gap="hair" style={styles.marks}>
          {handRaised && (
            <View style={styles.badge}>
              <Glyph name="hand-left" tone="warning" size={isNarrow ? 13 : 20} />
            </View>
          )}
          {isNarrow && sign && <View style={styles.badge}>{sign}</View>}
          {isGuest && (
            <Words kind="tag" tone="warning" maxFontSizeMultiplier={1.4} style={styles.pill}>
              Guest
            </Words>
          )}
        </Stack>
      </View>
      <View
        style={[
          StyleSheet.absoluteFill,
          corners,
          styles.rim,
          state === 'speaking' && styles.speaking,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: NAVY.fieldFill,
  },
  narrowTile: { paddingBottom: SPACE.md },
  rim: { borderWidth: 1, borderColor: NAVY.hairline },
  speaking: { borderWidth: 3, borderColor: NAVY.success },
  labels: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: SPACE.sm,
  },
  narrowLabels: { padding: SPACE.xs },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.round,
    backgroundColor: NAVY.raised,
  },
  badge: { padding: SPACE.xs, borderRadius: CORNER.round, backgroundColor: NAVY.raised },
  marks: { flexWrap: 'wrap', maxWidth: '100%' },
  name: { flexShrink: 1 },
});
