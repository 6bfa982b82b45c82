// ─── History: one entry of the timeline ──────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { HistoryEntry } from '#domain/history/entries';
import type { CallLog } from '#domain/model/call';
import type { CallRecord, Returned } from '#domain/model/callRecord';
import type { Fax } from '#domain/model/fax';
import type { TextMessage } from '#domain/model/text';
import type { Voicemail } from '#domain/model/voicemail';
import { countText } from '../../utils/countText';
import { lengthInUnits, momentText } from '../../utils/timeText';
import { DIRECTIONS, outcomeText } from '../calls/callLogLooks';
import { statusLookOf } from '../fax/statusLooks';
import { ReturnedNote } from '../ringBack/ReturnedNote';
import { STATUS_LOOKS } from '../texts/statusLooks';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { recordOutcome, recordTitle, textTitle } from './historyText';
import { NoteRow } from './NoteRow';

function summary(at: number, ...facts: (string | false | null | undefined)[]): string {
  return [momentText(at), ...facts].filter(Boolean).join(' · ');
}

function CallSummary({ text, returned }: { text: string; returned?: Returned | null }): ReactNode {
  return (
    <>
      <Words kind="hint" tone="quiet">
        {text}
      </Words>
      <ReturnedNote returned={returned} />
    </>
  );
}

function CallEntry({ call }: { call: CallLog }): ReactNode {
  const navigation = useNavigation();
  const { label, icon } = DIRECTIONS[call.direction];
  return (
    <LinkRow
      icon={icon}
      tone={call.direction === 'missed' && !call.returned ? 'danger' : undefined}
      title={`${label} call`}
      detail={
        <CallSummary
          text={summary(call.startedAt, outcomeText(call) ?? lengthInUnits(call.durationSec))}
          returned={call.returned}
        />
      }
      onPress={() => navigation.navigate('CallDetail', { callLogId: call.id })}
    />
  );
}

function RecordEntry({ record }: { record: CallRecord }): ReactNode {
  const isIncoming = record.direction === 'in';
  const isMissed = isIncoming && record.outcome !== 'answered';
  return (
    <Row
      icon={isMissed ? DIRECTIONS.missed.icon : 'people-outline'}
      tone={isMissed && !record.returned ? 'danger' : undefined}
      title={recordTitle(record)}
      detail={
        <CallSummary
          text={summary(
            record.startedAt,
            recordOutcome(record),
            isIncoming && (record.queueName ?? record.lineName),
          )}
          returned={record.returned}
        />
      }
    />
  );
}

function VoicemailEntry({ voicemail }: { voicemail: Voicemail }): ReactNode {
  const navigation = useNavigation();
  const { id, receivedAt, durationSec, read, forwarded } = voicemail;
  return (
    <LinkRow
      icon="recording-outline"
      title={read ? 'Voicemail' : 'New voicemail'}
      highlighted={!read}
      detail={summary(
        receivedAt,
        lengthInUnits(durationSec),
        forwarded && `Forwarded by ${forwarded.by}`,
      )}
      onPress={() => navigation.navigate('Voicemail', { voicemailId: id })}
    />
  );
}

function FaxEntry({ fax }: { fax: Fax }): ReactNode {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="print-outline"
      title={fax.direction === 'in' ? 'Incoming fax' : 'Outgoing fax'}
      highlighted={!fax.read}
      detail={summary(
        fax.createdAt,
        statusLookOf(fax).label,
        fax.pages > 0 && countText(fax.pages, 'page'),
      )}
      onPress={() => navigation.navigate('Fax', { faxId: fax.id })}
    />
  );
}

function TextEntry({ text }: { text: TextMessage }): ReactNode {
  const navigation = useNavigation();
  const { at, body, direction, status, outsideNumber, businessE164 } = text;
  return (
    <LinkRow
      icon="chatbox-outline"
      title={textTitle(text)}
      detail={
        <>
          <Words numberOfLines={4}>{body}</Words>
          <Words kind="hint" tone={status === 'failed' ? 'danger' : 'quiet'}>
            {summary(at, direction === 'out' && STATUS_LOOKS[status].words)}
          </Words>
        </>
      }
      onPress={() =>
        navigation.navigate('TextThread', { number: outsideNumber, from: businessE164 })
      }
    />
  );
}

export function EntryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  switch (entry.kind) {
    case 'call':
      return <CallEntry call={entry.row} />;
    case 'record':
      return <RecordEntry record={entry.row} />;
    case 'voicemail':
      return <VoicemailEntry voicemail={entry.row} />;
    case 'fax':
      return <FaxEntry fax={entry.row} />;
    case 'text':
      return <TextEntry text={entry.row} />;
    case 'note':
      return <NoteRow note={entry.row} />;
  }
}
