// ─── Component: a voice note's player, or its length until it is sent ────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { unpackWaveform, VOICE_NOTE } from '#domain/chat/voiceNotes';
import type { ShownFile } from '../../../services/chat/thread';
import { CORNER, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { lengthInUnits } from '../../../utils/timeText';
import { ClipPlayer } from '../../audio/ClipPlayer';
import { Glyph } from '../../ui/Glyph';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export function VoiceNote({ file }: { file: ShownFile }): ReactNode {
  const styles = useStyles();
  const { durationSec = 0 } = file;
  return (
    <View style={styles.inset}>
      {'key' in file ? (
        <ClipPlayer
          name="voice note"
          clip={{ mediaKey: file.key, durationSec, waveform: unpackWaveform(file.waveform ?? '') }}
        />
      ) : (
        <Stack across gap="sm" style={styles.unsent}>
          <Glyph name="mic" />
          <Words kind="label" style={styles.length}>
            {VOICE_NOTE} · {lengthInUnits(durationSec)}
          </Words>
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  inset: {
    padding: SPACE.xs,
    paddingRight: SPACE.md,
    borderRadius: CORNER.sheet,
    backgroundColor: raised,
  },
  unsent: { padding: SPACE.md },
  length: { flexShrink: 1 },
}));
