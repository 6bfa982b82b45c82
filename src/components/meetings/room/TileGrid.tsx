// ─── Meeting room: the video grid ────────────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridFor } from '#domain/meetings/grid';
import { SPACE } from '../../../theme/metrics';
import type { Face } from './faces';
import { Tile } from './Tile';

/** A browser rounds the stage's size, so a point is held back or the last tile could wrap. */
function shareOf(length: number, tiles: number): number {
  return Math.floor((length - 1 - SPACE.sm * (tiles - 1)) / tiles);
}

export function TileGrid({ faces }: { faces: Face[] }): ReactNode {
  const [stage, setStage] = useState({ width: 0, height: 0 });

  const { columns, rows } = gridFor(faces.length, stage.width, stage.height);
  // On a wide stage, a tall tile or a stretched last row would crop faces to a strip.
  const isWide = stage.width > stage.height;
  const width = shareOf(stage.width, columns);
  const cell = { width, height: Math.min(shareOf(stage.height, rows), isWide ? width : Infinity) };
  const flexGrow = isWide ? 0 : 1;

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.cells]}>
        {stage.width > 0 &&
          faces.map((face) => (
            <View key={face.id} style={[cell, { flexGrow }]}>
              <Tile face={face} {...cell} />
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    gap: SPACE.sm,
  },
});
