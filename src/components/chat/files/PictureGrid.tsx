// ─── Component: one picture in its own shape, or several as a grid ───────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gridRows } from '#domain/chat/sharedFiles';
import { idOfFile, type ShownFile } from '../../../services/chat/thread';
import { Stack } from '../../ui/Stack';
import { PictureTile } from './PictureTile';

const SHAPES = { tallest: 3 / 4, square: 1, usual: 4 / 3, widest: 2 };

/** Known before the picture loads, so that nothing moves when it does. */
function shapeOf({ width, height }: ShownFile): number {
  if (!width || !height) return SHAPES.usual;
  return Math.min(SHAPES.widest, Math.max(SHAPES.tallest, width / height));
}

export function PictureGrid({
  files,
  onLongPress,
}: {
  files: ShownFile[];
  onLongPress?: () => void;
}): ReactNode {
  function shapeIn(row: ShownFile[], file: ShownFile): number {
    if (files.length === 1) return shapeOf(file);
    return row.length === 1 ? SHAPES.widest : SHAPES.square;
  }

  return gridRows(files).map((row, place) => (
    <Stack key={place} across gap="xs">
      {row.map((file) => (
        <PictureTile
          key={idOfFile(file)}
          file={file}
          album={files}
          shape={shapeIn(row, file)}
          onLongPress={onLongPress}
          style={styles.tile}
        />
      ))}
    </Stack>
  ));
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
