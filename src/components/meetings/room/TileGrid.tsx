// ─── Meeting room: the video grid ────────────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridFor } from '#domain/meetings/grid';
import { SPACE } from '../../../theme/metrics';
import type { Face } from './faces';
import { Tile } from './Tile';

export function TileGrid({ faces }: { faces: Face[] }): ReactNode {
  const [stage, setStage] = useState({ width: 0, height: 0 });

  const { columns, rows } = gridFor(faces.length, stage.width, stage.height);
  const cell = {
    width: Math.floor(stage.width / columns),
    height: Math.floor(stage.height / rows),
  };
  // Stretched across a wide stage, the tiles of a short last row would crop faces to a strip.
  const flexGrow = stage.width > stage.height ? 0 : 1;

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.cells]}>
        {stage.width > 0 &&
          faces.map((face) => (
            <View key={face.id} style={[styles.cell, cell, { flexGrow }]}>
              <Tile face={face} {...cell} />
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, margin: -SPACE.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { padding: SPACE.xs },
});
