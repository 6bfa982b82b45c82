// ─── Component: an attachment, which opens when tapped ───────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { kindOfFile } from '#domain/chat/sharedFiles';
import type { SharedFile } from '#domain/model/chat';
import { useAction } from '../../../hooks/data/useAction';
import type { ShownFile } from '../../../services/chat/thread';
import { shareMedia } from '../../../services/media/shareMedia';
import { SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import type { Tone } from '../../../theme/palettes';
import { usePalette } from '../../../theme/usePalette';
import { sizeText } from '../../../utils/sizeText';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';
import { Thumbnail } from './Thumbnail';

interface FilePreviewProps {
  file: ShownFile;
  tone?: Tone;
  /** Fills its parent's width, as on a task's page. */
  wide?: boolean;
  onLongPress?: () => void;
}

const SHAPES = { tallest: 3 / 4, usual: 4 / 3, widest: 2 };
const VERBS = { photo: 'View', video: 'Play', document: 'Open' };

/** Known before the picture loads, so that nothing moves when it does. */
function shapeOf({ width, height }: ShownFile): number {
  if (!width || !height) return SHAPES.usual;
  return Math.min(SHAPES.widest, Math.max(SHAPES.tallest, width / height));
}

export function FilePreview({
  file,
  tone = 'ink',
  wide,
  onLongPress,
}: FilePreviewProps): ReactNode {
  const navigation = useNavigation();
  const color = usePalette()[tone];
  const kind = kindOfFile(file);
  const open = useAction(async ({ key, name, mime }: SharedFile) => {
    if (kind === 'document') await shareMedia(key, { name, mime });
    else navigation.navigate('SharedMedia', { mediaKey: key, name, mime });
  });

  const content =
    kind === 'document' ? (
      <Stack across gap="row">
        <Thumbnail file={file} style={styles.tile} />
        <Stack grow gap="hair">
          <Words kind="label" tone={tone} numberOfLines={2}>
            {file.name}
          </Words>
          <Words kind="caption" tone={tone}>
            {sizeText(file.sizeBytes)}
          </Words>
        </Stack>
        {open.busy && <ActivityIndicator color={color} aria-label="Downloading" />}
        {'key' in file && !open.busy && <Glyph name="download-outline" tone={tone} />}
      </Stack>
    ) : (
      <Thumbnail file={file} style={{ aspectRatio: shapeOf(file) }} />
    );

  const frame = !wide && styles.inBubble;
  if ('id' in file) {
    return (
      <Stack role="img" aria-label={file.name} style={frame}>
        {content}
      </Stack>
    );
  }
  return (
    <Tap
      aria-label={`${VERBS[kind]} ${file.name}`}
      onPress={() => open.run(file)}
      onLongPress={onLongPress}
      style={frame}
    >
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  inBubble: { width: 260, minWidth: '100%', maxWidth: '100%', marginTop: SPACE.xs },
  tile: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
