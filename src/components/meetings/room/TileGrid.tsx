// ─── Meeting room: the video grid ────────────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridFor } from '../../../../domain/meetings/grid';
import { useAccount } from '../../../context/AccountContext';
import type { Visit } from '../../../stores/meetingStore';
import { SPACE } from '../../../theme/metrics';
import { otherFaces, ownFace } from './faces';
import { Tile } from './Tile';

const LARGEST_MONOGRAM = 96;
const MONOGRAM_SHARE = 0.42;

export function TileGrid({ visit }: { visit: Visit }): ReactNode {
  const faces = [...otherFaces(visit), ownFace(visit, useAccount().user.displayName)];
  const [stage, setStage] = useState({ width: 0, height: 0 });

  const { columns, rows } = gridFor(faces.length, stage.width, stage.height);
  const cell = {
    width: Math.floor(stage.width / columns),
    height: Math.floor(stage.height / rows),
  };
  const monogramSize = Math.min(
    LARGEST_MONOGRAM,
    Math.min(cell.width, cell.height) * MONOGRAM_SHARE,
  );

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.cells]}>
        {stage.width > 0 &&
          faces.map((face) => (
            <View key={face.id} style={[styles.cell, cell]}>
              <Tile face={face} monogramSize={monogramSize} />
            </View>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, margin: -SPACE.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, padding: SPACE.xs },
});
