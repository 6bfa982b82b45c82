// ─── Call: who to transfer to, or to add ─────────────────────────────────────

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { CallCommand } from '#domain/api/callControl';
import { numbersMatching } from '#domain/customers/customerSearch';
import { namedNumbers, type NamedNumber } from '#domain/customers/customerText';
import { readDialString } from '#domain/dialling';
import type { Extension } from '#domain/model/extension';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useSharedLines, type SharedLine } from '../../hooks/calls/useSharedLines';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import { useCustomers } from '../../hooks/customers/useCustomers';
import { useDirectory } from '../../hooks/directory/useDirectory';
import { commandCall } from '../../services/calling/callCommands';
import type { Call } from '../../services/calling/machine/call';
import { failureMessage } from '../../utils/failure';
import { keysText } from '../../utils/postDial';
import { PresenceLine } from '../contacts/Presence';
import { LiveList } from '../list/LiveList';
import { SearchBox } from '../list/SearchBox';
import { Gutters } from '../ui/Gutters';
import { Monogram } from '../ui/Monogram';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';

type Way = Extract<CallCommand, { to: string }>['kind'];

type Target = Extension | SharedLine | NamedNumber;

interface DestinationSheetProps {
  call: Call;
  purpose: 'transfer' | 'add';
  onClose(): void;
}

const TRANSFER_WAYS: { value: Way; label: string }[] = [
  { value: 'transfer', label: 'Now' },
  { value: 'attendedTransfer', label: 'Ask first' },
  { value: 'transferToVoicemail', label: 'To voicemail' },
];

/** Only a person can be asked first or added. */
const LINES_OFFERED: Partial<Record<Way, SharedLine['kind'][]>> = {
  transfer: ['queue', 'rota', 'receptionist', 'voicemailBox'],
  transferToVoicemail: ['voicemailBox'],
};

const LINE_ROWS = {
  queue: { icon: 'people-outline', detail: 'Queue' },
  rota: { icon: 'calendar-outline', detail: 'Whoever is on call' },
  receptionist: { icon: 'keypad-outline', detail: 'Menu' },
  voicemailBox: { icon: 'recording-outline', detail: 'Shared voicemail box' },
} as const;

export function DestinationSheet({ call, purpose, onClose }: DestinationSheetProps): ReactNode {
  const { company, user } = useAccount();
  const [way, setWay] = useState<Way>(purpose === 'add' ? 'addParty' : 'transfer');
  const [search, setSearch] = useState('');
  const directory = useDirectory(search);
  const lines = useSharedLines(search).filter(({ kind }) => LINES_OFFERED[way]?.includes(kind));

  const toVoicemail = way === 'transferToVoicemail';
  const typed = readDialString(search, company.country);
  const outside = typed.kind === 'external' && !toVoicemail ? typed : null;
  const pendingKeys = outside?.postDial ? { number: outside.e164, keys: outside.postDial } : null;
  // The keys are sent from this phone, which a transfer made at once takes off the call.
  const losesKeys = pendingKeys !== null && way === 'transfer';
  const colleagues = directory.rows.filter(
    ({ id, number }) => number !== call.number && (toVoicemail || id !== user.extensionId),
  );
  const outsideName = useKnownName(outside?.e164 ?? '') ?? 'Outside number';
  const customers = useCustomers(search.trim() && !toVoicemail ? search : null)
    .rows.flatMap((each) => namedNumbers(each, numbersMatching(each, search), company.country))
    .filter(({ number }) => number !== call.number);
  // People come first. While there are more of them to page through, a search finds the lines.
  const rows = directory.hasMore && !search ? colleagues : [...colleagues, ...lines, ...customers];

  // A toast would be hidden behind this sheet, so a refusal shows inside it.
  const send = useMutation({
    mutationFn: (command: CallCommand) => commandCall(call, command, pendingKeys),
    onSuccess: onClose,
  });

  function renderRow(row: Target): ReactElement {
    const common = { title: row.name, disabled: send.isPending };
    return 'kind' in row ? (
      <Row
        {...common}
        {...LINE_ROWS[row.kind]}
        onPress={() =>
          send.mutate({ kind: 'transferToLine', to: { kind: row.kind, target: row.id } })
        }
      />
    ) : (
      <Row
        {...common}
        detail={'detail' in row ? `Customer · ${row.detail}` : <PresenceLine extension={row} />}
        leading={<Monogram name={row.name} size={40} />}
        onPress={() => send.mutate({ kind: way, to: row.number })}
      />
    );
  }

  return (
    <Sheet
      tall
      open
      title={purpose === 'add' ? 'Add a person' : 'Transfer the call'}
      onClose={onClose}
    >
      <Gutters>
        {purpose === 'transfer' && (
          <Segments<Way>
            as="radio"
            label="How to transfer"
            segments={TRANSFER_WAYS}
            value={way}
            onChange={setWay}
          />
        )}
        <SearchBox
          label={toVoicemail ? 'Name or extension' : 'Name, extension or number'}
          value={search}
          onChange={setSearch}
        />
        {send.isError && <Notice tone="danger" text={failureMessage(send.error)} />}
        {losesKeys && <Notice text="To reach an extension behind this number, choose Ask first." />}
        {outside && !losesKeys && (
          <Row
            icon="call-outline"
            title={displayNumber(outside.e164, company.country)}
            detail={`${outsideName}${pendingKeys ? `, then ${keysText(pendingKeys.keys)}` : ''}`}
            disabled={send.isPending}
            onPress={() => send.mutate({ kind: way, to: outside.e164 })}
          />
        )}
      </Gutters>
      {!outside && (
        <LiveList<Target>
          list={{ ...directory, rows }}
          renderRow={renderRow}
          empty={{
            icon: 'people-outline',
            title: 'Nobody found',
            hint: toVoicemail ? 'Try another name.' : 'Try another name, or type a full number.',
          }}
        />
      )}
    </Sheet>
  );
}
