// ─── Call: somebody is ringing, in a wide window ─────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShownParty } from '../../hooks/calls/useShownParty';
import { currentCall, ringingCall, type Call } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { useCallStore } from '../../stores/callStore';
import { COLUMN, CORNER, LIFT, SPACE } from '../../theme/metrics';
import { NAVY } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { PaletteOverride } from '../../theme/usePalette';
import { CallerMark } from '../calls/CallerMark';
import { CallerBrief } from '../history/CallerBrief';
import { LEAVES_FOCUS } from '../ui/keyboardProps';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { CallerIdLine, originsOf } from './CallStatus';
import { AnswerWarning } from './IncomingCallScreen';
import { Pulse } from './Pulse';
import { HangUpButton } from './RoundControl';

const DISC_SIZE = 52;

function Caller({ call }: { call: Call }): ReactNode {
  const { title, subtitle } = useShownParty(call.number, call.name);
  const facts = [subtitle ?? 'Incoming business call', ...originsOf(call.server ?? {})];

  return (
    <Stack across grow role="alert">
      <View>
        <Pulse />
        <CallerMark name={title} number={call.number} size={DISC_SIZE} />
      </View>
      <Stack grow gap="hair" style={styles.lines}>
        <Words kind="bar" numberOfLines={2} maxFontSizeMultiplier={MOST_SCALE.frame}>
          {title}
        </Words>
        <Words kind="label" tone="accent" maxFontSizeMultiplier={MOST_SCALE.frame}>
          {facts.join(' · ')}
        </Words>
        <CallerIdLine call={call} />
      </Stack>
    </Stack>
  );
}

/** It takes neither the focus nor the keyboard, so the user can go on typing. */
export function RingingBanner(): ReactNode {
  const { top } = useSafeAreaInsets();
  const calls = useCallStore((state) => state.calls);
  const call = ringingCall({ calls });
  const current = currentCall({ calls });
  if (!call) return null;

  const { id, number } = call;
  return (
    <PaletteOverride value={NAVY}>
      <View style={[styles.layer, { top: top + SPACE.sm }]}>
        <Stack
          role="region"
          aria-label="Incoming call"
          gap="row"
          style={styles.banner}
          {...LEAVES_FOCUS}
        >
          <Stack across>
            <Caller call={call} />
            <HangUpButton
              label="Decline"
              size={DISC_SIZE}
              onPress={() => dispatch({ type: 'hangUp', id })}
            />
            <RoundButton
              fill="success"
              icon="call"
              label="Answer"
              size={DISC_SIZE}
              onPress={() => dispatch({ type: 'answer', id })}
            />
          </Stack>
          {current ? (
            <AnswerWarning call={current} />
          ) : (
            number.startsWith('+') && <CallerBrief number={number} />
          )}
        </Stack>
      </View>
    </PaletteOverride>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banner: {
    ...COLUMN,
    maxWidth: 520,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderColor: NAVY.bevel.left,
    borderRadius: CORNER.sheet,
    backgroundColor: NAVY.raised,
    boxShadow: LIFT.glow,
  },
  lines: { alignItems: 'flex-start' },
});
