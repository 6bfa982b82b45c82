// ─── Calls: the call log ─────────────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { searchedCalls } from '#domain/history/searchedLists';
import type { CallLog } from '#domain/model/call';
import { useAccount } from '../../context/AccountContext';
import { useRecentCalls } from '../../hooks/calls/useRecentCalls';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { placeCall } from '../../services/calling/placeCall';
import { lengthInUnits, momentText } from '../../utils/timeText';
import { LiveList } from '../list/LiveList';
import { PartyList } from '../list/PartyList';
import { ReturnedNote } from '../ringBack/ReturnedNote';
import { returnedText } from '../ringBack/ringBackText';
import type { BlankProps } from '../ui/Blank';
import { Glyph } from '../ui/Glyph';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { CallerMark } from './CallerMark';
import { DIRECTIONS, outcomeText } from './callLogLooks';

const NO_CALLS: BlankProps = {
  icon: 'time-outline',
  title: 'No calls yet',
  hint: 'Dial a number, and it will be here to call again with one tap.',
};
const NONE_MISSED: BlankProps = {
  icon: 'checkmark-done-outline',
  title: 'No missed calls',
  hint: 'Any that you miss will wait here, even while your phone is off.',
};

function CallLogRow({ call }: { call: CallLog }): ReactNode {
  const navigation = useNavigation();
  const name = usePartyName(call.remoteE164, call.remoteName);
  const { label, icon, tone } = DIRECTIONS[call.direction];
  // Spaces that do not break, so that a narrow row wraps before the outcome and not inside it.
  const outcome = outcomeText(call)?.replace(/ /g, '\u00a0');
  const summary = `${momentText(call.startedAt)} · ${outcome ?? lengthInUnits(call.durationSec)}`;
  const isWithheld = call.remoteE164 === '';
  const returned = call.returned ? `. ${returnedText(call.returned)}` : '';
  const openDetail = (): void => navigation.navigate('CallDetail', { callLogId: call.id });

  return (
    <Row
      aria-label={`${isWithheld ? name : `Call ${name}`}. ${label}, ${summary}${returned}`}
      title={name}
      tone={call.direction === 'missed' && !returned ? 'danger' : undefined}
      leading={<CallerMark name={name} number={call.remoteE164} size={42} />}
      detail={
        <>
          <Stack across gap="xs">
            <Glyph
              name={icon}
              tone={returned || (outcome && call.direction === 'out') ? 'quiet' : tone}
              size={14}
            />
            <Words kind="hint" tone="quiet" style={styles.summary}>
              {summary}
            </Words>
          </Stack>
          <ReturnedNote returned={call.returned} />
        </>
      }
      opens={call.id}
      onPress={isWithheld ? openDetail : () => placeCall(call.remoteE164)}
      actions={
        <RoundButton
          icon="information-circle-outline"
          label={`Details of the call with ${name}`}
          onPress={openDetail}
        />
      }
    />
  );
}

export function RecentCalls({ missedOnly }: { missedOnly: boolean }): ReactNode {
  const { user } = useAccount();
  const calls = {
    list: useRecentCalls(missedOnly),
    renderRow: (call: CallLog): ReactElement => <CallLogRow call={call} />,
  };
  return missedOnly ? (
    <LiveList {...calls} empty={NONE_MISSED} />
  ) : (
    <PartyList {...calls} searched={searchedCalls(user)} empty={NO_CALLS} />
  );
}

const styles = StyleSheet.create({ summary: { flexShrink: 1 } });
