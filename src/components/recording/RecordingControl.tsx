// ─── Recording: shows whether a call is recorded, and starts or pauses it ────

import type { ReactNode } from 'react';

import type { CallCommand } from '#domain/api/callControl';
import type { ActiveCall } from '#domain/model/call';
import type { RecordingStatus } from '#domain/model/callRecording';
import { useAction } from '../../hooks/data/useAction';
import { perform } from '../../services/server';
import type { IconName } from '../../theme/iconName';
import { CORNER, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { themedStyles } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface Offer {
  kind: Extract<CallCommand['kind'], 'record' | 'pauseRecording'>;
  label: string;
}

const START: Offer = { kind: 'record', label: 'Start' };
const RESUME: Offer = { kind: 'record', label: 'Resume' };
const PAUSE: Offer = { kind: 'pauseRecording', label: 'Pause' };

const LOOKS: Record<RecordingStatus, { text: string; icon: IconName; tone: Tone; offer: Offer }> = {
  available: { text: 'Not recording', icon: 'radio-button-off', tone: 'quiet', offer: START },
  announcing: { text: 'About to record', icon: 'megaphone', tone: 'warning', offer: PAUSE },
  on: { text: 'Recording', icon: 'radio-button-on', tone: 'danger', offer: PAUSE },
  standby: { text: 'Recording waits', icon: 'radio-button-on', tone: 'quiet', offer: PAUSE },
  paused: { text: 'Recording paused', icon: 'pause-circle', tone: 'warning', offer: RESUME },
};

/** It shows only what the server has confirmed, since card details are read out on its word. */
export function RecordingControl({ call }: { call: ActiveCall }): ReactNode {
  const styles = useStyles();
  const command = useAction(({ kind }: Offer) =>
    perform('controlCall', { callId: call.providerCallId, command: { kind } }),
  );
  if (!call.recording) return null;

  const { text, icon, tone, offer } = LOOKS[call.recording];
  return (
    <Stack across gap="sm" style={styles.pill}>
      <Glyph name={icon} tone={tone} size={18} />
      <Words
        kind="label"
        aria-live="polite"
        maxFontSizeMultiplier={MOST_SCALE.frame}
        style={styles.text}
      >
        {text}
      </Words>
      <Button
        look="link"
        label={offer.label}
        aria-label={`${offer.label} recording`}
        busy={command.busy}
        onPress={() => command.run(offer)}
      />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingLeft: SPACE.gutter,
    borderRadius: CORNER.round,
    backgroundColor: palette.fieldFill,
  },
  text: { flexShrink: 1 },
}));
