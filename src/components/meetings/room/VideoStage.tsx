// ─── Meeting room: everybody’s tiles, or a shared screen beside them ────────

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { otherPresenter } from '../../../services/meetings/screenShare';
import type { Visit } from '../../../stores/meetingStore';
import { SPACE } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/useIsWide';
import { Stack } from '../../ui/Stack';
import { callerFaces, markedName, otherFaces, ownFace, videoOf } from './faces';
import { SharedScreen } from './SharedScreen';
import { Tile } from './Tile';
import { TileGrid } from './TileGrid';

const TILE_BESIDE = { width: 176, height: 116 };
const TILE_BELOW = { width: 104, height: 84 };

export function VideoStage({ visit, people }: { visit: Visit; people: number }): ReactNode {
  const isWide = useIsWide();
  const faces = [...otherFaces(visit), ...callerFaces(visit, people), ownFace(visit)];
  const presenter = otherPresenter(visit);
  if (!presenter) return <TileGrid faces={faces} />;

  const size = isWide ? TILE_BESIDE : TILE_BELOW;
  return (
    <Stack grow gap="sm" style={isWide && styles.sideBySide}>
      <SharedScreen
        key={presenter.id}
        name={markedName(presenter)}
        stream={videoOf(visit, presenter)}
      />
      <ScrollView
        horizontal={!isWide}
        tabIndex={0}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {faces.map((face) => (
          <Stack key={face.id} style={size}>
            <Tile face={face} {...size} />
          </Stack>
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { flexGrow: 1, justifyContent: 'center', gap: SPACE.sm },
});
