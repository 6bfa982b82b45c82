// ─── History: what can follow from a call or a voicemail ─────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import type { Party } from '../../services/calling/machine/call';
import type { Envelope } from '../../services/chat/chat';
import { useIsCramped } from '../../theme/useIsCramped';
import { dateText } from '../../utils/timeText';
import { ChatPicker } from '../chat/ChatPicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { HistoryButton } from './HistoryButton';
import { NoteButton } from './NoteButton';

interface FollowUpProps extends Party {
  kind: 'call' | 'voicemail';
  at: number;
}

const SUBJECTS = { call: 'call with', voicemail: 'voicemail from' };

/** A task belongs to a chat, so it first asks which. */
function TaskButton({ kind, number, name, at }: FollowUpProps): ReactNode {
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const shownNumber = displayNumber(number, useAccount().company.country);
  const knownName = useKnownName(number, name);
  const party = knownName ? `${knownName} (${shownNumber})` : shownNumber;

  function startIn({ place: { conversationId } }: Envelope): void {
    setChoosing(false);
    const title = `Follow up the ${SUBJECTS[kind]} ${party} on ${dateText(at)}`;
    navigation.navigate('TaskEditor', { conversationId, title });
  }

  return (
    <>
      <Button
        look="glass"
        icon="checkbox-outline"
        label="Add a task"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet open tall title="Add the task to" onClose={() => setChoosing(false)}>
          <ChatPicker onPick={startIn} />
        </Sheet>
      )}
    </>
  );
}

export function FollowUp(subject: FollowUpProps): ReactNode {
  const { number, name } = subject;
  const sideBySide = !useIsCramped();
  if (!number.startsWith('+')) return <TaskButton {...subject} />;

  return (
    <Stack gap="row">
      <Stack across={sideBySide} gap="row">
        <Stack grow={sideBySide}>
          <NoteButton look="glass" number={number} name={name} />
        </Stack>
        <Stack grow={sideBySide}>
          <TaskButton {...subject} />
        </Stack>
      </Stack>
      <HistoryButton number={number} />
    </Stack>
  );
}
