// ─── Call: the Active Call screen ────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/calls/useIsShortScreen';
import { useBackButton } from '../../hooks/overlays/useBackButton';
import {
  isBeingScreened,
  isConversation,
  isLive,
  type Call,
} from '../../services/calling/machine/call';
import { isFailure } from '../../services/calling/machine/ending';
import { setMinimised } from '../../stores/callStore';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { useIsWide } from '../../theme/useIsWide';
import { NoteButton } from '../history/NoteButton';
import { NavyStage } from '../overlays/NavyStage';
import { Scroller } from '../page/Scroller';
import { RecordingControl } from '../recording/RecordingControl';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { CallControls } from './CallControls';
import { CallFailure } from './CallFailure';
import { CallNotice, hasNotice } from './CallNotice';
import { CallerIdLine, CallStatus, OriginLines } from './CallStatus';
import { MoreButton } from './MoreButton';
import { OtherParties } from './OtherParties';
import { PartyHeading } from './PartyHeading';
import { QualityPill } from './QualityPill';
import { ScreeningChoices } from './ScreeningChoices';
import { WaitingCall } from './WaitingCall';

function minimise(): void {
  setMinimised(true);
}

function TopBar({ call }: { call: Call }): ReactNode {
  const link = call.mode === 'carrier' ? call.mode : call.link;
  useBackButton(minimise);

  return (
    <Stack across style={styles.bar}>
      <RoundButton icon="chevron-down" tone="ink" label="Minimise" onPress={minimise} />
      {link && isLive(call) && <QualityPill link={link} />}
      <View style={styles.corner}>
        {isConversation(call) && !isBeingScreened(call) && <MoreButton call={call} />}
      </View>
    </Stack>
  );
}

function Dock({ call }: { call: Call }): ReactNode {
  if (isFailure(call.ending)) return <CallFailure call={call} />;
  return isBeingScreened(call) ? <ScreeningChoices call={call} /> : <CallControls call={call} />;
}

function pictureSize(short: boolean, crowded: boolean): number | null {
  if (short) return crowded ? null : 76;
  return crowded ? 76 : 120;
}

export function ActiveCallScreen({ call, waiting }: { call: Call; waiting?: Call }): ReactNode {
  const short = useIsShortScreen();
  const failed = isFailure(call.ending);
  const crowded = Boolean(waiting ?? call.server?.others.length) || hasNotice(call);

  return (
    <NavyStage label="Call" docked={useIsWide()}>
      {!failed && <TopBar call={call} />}
      <Scroller centred>
        <PartyHeading
          number={call.number}
          name={call.name}
          size={pictureSize(short, crowded || Boolean(call.server?.recording))}
        />
        {!failed && (
          <Stack gap="xs">
            <CallStatus call={call} kind="bar" />
            {isLive(call) && call.server && <RecordingControl call={call.server} />}
            {!crowded && <OriginLines call={call} />}
            {!crowded && <CallerIdLine call={call} />}
          </Stack>
        )}
        <CallNotice call={call} />
        {isLive(call) && <OtherParties call={call} />}
        {isConversation(call) && !isBeingScreened(call) && (
          <NoteButton look="link" number={call.number} name={call.name} />
        )}
      </Scroller>
      <View style={styles.dock}>
        {waiting && <WaitingCall call={waiting} />}
        <Dock key={call.id} call={call} />
      </View>
    </NavyStage>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  corner: { width: TOUCH_TARGET },
  dock: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: SPACE.gutter,
    paddingTop: 0,
    gap: SPACE.gutter,
  },
});
