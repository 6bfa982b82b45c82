// ─── Component: every photo and video shared in a conversation ───────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSharedFiles } from '../../../hooks/chat/useSharedFiles';
import { SPACE } from '../../../theme/metrics';
import { LiveList } from '../../list/LiveList';
import { PictureTile } from './PictureTile';

export function Gallery(): ReactNode {
  const pictures = useSharedFiles('pictures');
  const album = pictures.rows.map(({ file }) => file);
  return (
    <LiveList
      list={pictures}
      numColumns={3}
      ItemSeparatorComponent={null}
      renderRow={({ file }) => (
        <PictureTile file={file} album={album} shape={1} style={styles.tile} />
      )}
      empty={{
        icon: 'images-outline',
        title: 'No photos or videos yet',
        hint: 'Attach one to a message, and it will be kept here.',
      }}
    />
  );
}

const styles = StyleSheet.create({ tile: { padding: SPACE.hair } });
