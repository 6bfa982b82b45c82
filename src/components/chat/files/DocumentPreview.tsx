// ─── Component: a document, which opens when tapped ──────────────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { SharedFile } from '#domain/model/chat';
import { useAction } from '../../../hooks/data/useAction';
import type { ShownFile } from '../../../services/chat/thread';
import { shareMedia } from '../../../services/media/shareMedia';
import { TOUCH_TARGET } from '../../../theme/metrics';
import type { Tone } from '../../../theme/palettes';
import { usePalette } from '../../../theme/usePalette';
import { sizeText } from '../../../utils/sizeText';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';
import { Thumbnail } from './Thumbnail';

interface DocumentPreviewProps {
  file: ShownFile;
  tone?: Tone;
  onLongPress?: () => void;
}

export function DocumentPreview({
  file,
  tone = 'ink',
  onLongPress,
}: DocumentPreviewProps): ReactNode {
  const color = usePalette()[tone];
  const open = useAction(({ key, name, mime }: SharedFile) => shareMedia(key, { name, mime }));

  const content = (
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
  );

  if ('id' in file) {
    return (
      <Stack role="img" aria-label={file.name}>
        {content}
      </Stack>
    );
  }
  return (
    <Tap aria-label={`Open ${file.name}`} onPress={() => open.run(file)} onLongPress={onLongPress}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({ tile: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
