// ─── Component: the files of a message or a task ─────────────────────────────

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { groupOfFile, kindOfFile } from '#domain/chat/sharedFiles';
import { idOfFile, type ShownFile } from '../../../services/chat/thread';
import type { Tone } from '../../../theme/palettes';
import { Stack } from '../../ui/Stack';
import { DocumentPreview } from './DocumentPreview';
import { PictureGrid } from './PictureGrid';
import { VoiceNote } from './VoiceNote';

interface AttachmentsProps {
  files: ShownFile[];
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  onLongPress?: () => void;
}

export function Attachments({ files, tone, style, onLongPress }: AttachmentsProps): ReactNode {
  const pictures = files.filter((file) => groupOfFile(file) === 'pictures');
  const others = files.filter((file) => !pictures.includes(file));
  return (
    <Stack gap="xs" style={style}>
      <PictureGrid files={pictures} onLongPress={onLongPress} />
      {others.map((file) =>
        kindOfFile(file) === 'voice' ? (
          <VoiceNote key={idOfFile(file)} file={file} />
        ) : (
          <DocumentPreview key={idOfFile(file)} file={file} tone={tone} onLongPress={onLongPress} />
        ),
      )}
    </Stack>
  );
}
