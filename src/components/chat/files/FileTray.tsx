// ─── Component: the files attached so far, each removable ────────────────────

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { idOfFile, type ShownFile } from '../../../services/chat/thread';
import { CORNER, SPACE } from '../../../theme/metrics';
import { bevelOf, themedStyles } from '../../../theme/usePalette';
import { sizeText } from '../../../utils/sizeText';
import { lengthInUnits } from '../../../utils/timeText';
import { GlyphButton } from '../../ui/GlyphButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { Thumbnail } from './Thumbnail';

interface FileTrayProps<File> {
  files: File[];
  onRemove(file: File): void;
}

export function FileTray<File extends ShownFile>({
  files,
  onRemove,
}: FileTrayProps<File>): ReactNode {
  const styles = useStyles();
  if (files.length === 0) return null;

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tray}>
      {files.map((file) => (
        <View key={idOfFile(file)} style={styles.chip}>
          <Thumbnail file={file} style={styles.picture} />
          <Stack gap="hair" style={styles.words}>
            <Words kind="label" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </Words>
            <Words kind="caption" tone="quiet">
              {file.durationSec ? lengthInUnits(file.durationSec) : sizeText(file.sizeBytes)}
            </Words>
          </Stack>
          <GlyphButton
            icon="close-circle"
            tone="quiet"
            label={`Remove ${file.name}`}
            onPress={() => onRemove(file)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  tray: { gap: SPACE.sm },
  chip: {
    ...bevelOf(palette),
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.control,
  },
  picture: { width: 52, height: 52, margin: SPACE.xs },
  words: { maxWidth: 120, marginLeft: SPACE.xs },
}));
