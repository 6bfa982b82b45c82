// ─── Call: somebody is ringing ───────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { isConversation, type Call } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { SPACE } from '../../theme/metrics';
import { CallerBrief } from '../history/CallerBrief';
import { NavyStage } from '../overlays/NavyStage';
import { Scroller } from '../page/Scroller';
import { Gutters } from '../ui/Gutters';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { CallerIdLine, OriginLines } from './CallStatus';
import { PartyHeading } from './PartyHeading';
import { Pulse } from './Pulse';
import { HangUpButton } from './RoundControl';

const BUTTON_SIZE = 72;

export function AnswerWarning({ call }: { call: Call }): ReactNode {
  const name = usePartyName(call.number, call.name);
  return isConversation(call) ? (
    <Notice icon="pause-circle" text={`Answering puts ${name} on hold.`} />
  ) : (
    <Notice tone="warning" text={`Answering cancels your call to ${name}.`} />
  );
}

export function IncomingCallScreen({ call, current }: { call: Call; current?: Call }): ReactNode {
  const { id, number, name } = call;
  const short = useIsShortScreen();

  return (
    <NavyStage label="Incoming call">
      <Scroller centred>
        <PartyHeading number={number} name={name} size={short ? 76 : 120} halo={<Pulse />} />
        <Stack gap="xs">
          <Words kind="strong" tone="accent" centred>
            Incoming business call
          </Words>
          <OriginLines call={call} />
          <CallerIdLine call={call} />
        </Stack>
        {number.startsWith('+') && <CallerBrief number={number} />}
      </Scroller>
      {current && (
        <Gutters>
          <AnswerWarning call={current} />
        </Gutters>
      )}
      <Stack across style={styles.choices}>
        <HangUpButton
          captioned
          label="Decline"
          size={BUTTON_SIZE}
          onPress={() => dispatch({ type: 'hangUp', id })}
        />
        <RoundButton
          captioned
          fill="success"
          icon="call"
          label="Answer"
          size={BUTTON_SIZE}
          onPress={() => dispatch({ type: 'answer', id })}
        />
      </Stack>
    </NavyStage>
  );
}

const styles = StyleSheet.create({
  choices: { justifyContent: 'space-around', padding: SPACE.lg, paddingBottom: 48 },
});
