// ─── Call: who to transfer to, or to add ─────────────────────────────────────

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { CallCommand } from '#domain/api/callControl';
import { readDialString } from '#domain/dialling';
import type { Extension } from '#domain/model/extension';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useDirectory } from '../../hooks/directory/useDirectory';
import { commandCall } from '../../services/calling/callCommands';
import type { Call } from '../../services/calling/machine/call';
import { failureMessage } from '../../utils/failure';
import { LiveList } from '../list/LiveList';
import { SearchBox } from '../list/SearchBox';
import { Gutters } from '../ui/Gutters';
import { Monogram } from '../ui/Monogram';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';

type Way = Extract<CallCommand, { to: string }>['kind'];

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

function describe({ number, doNotDisturb, liveCallIds }: Extension): string {
  if (doNotDisturb) return `Ext. ${number} · Do Not Disturb`;
  return liveCallIds.length > 0 ? `Ext. ${number} · On a call` : `Ext. ${number}`;
}

export function DestinationSheet({ call, purpose, onClose }: DestinationSheetProps): ReactNode {
  const { company, user } = useAccount();
  const [way, setWay] = useState<Way>(purpose === 'add' ? 'addParty' : 'transfer');
  const [search, setSearch] = useState('');
  const directory = useDirectory(search);
  // A toast would be hidden behind this sheet, so a refusal shows inside it.
  const send = useMutation({
    mutationFn: (to: string) => commandCall(call, { kind: way, to }),
    onSuccess: onClose,
  });

  const toVoicemail = way === 'transferToVoicemail';
  const typed = readDialString(search, company.country);
  const outside = typed.kind === 'external' && !toVoicemail ? typed.e164 : null;
  const colleagues = directory.rows.filter(
    ({ id, number }) => number !== call.number && (toVoicemail || id !== user.extensionId),
  );

  function renderColleague(extension: Extension): ReactElement {
    return (
      <Row
        title={extension.name}
        detail={describe(extension)}
        leading={<Monogram name={extension.name} size={40} />}
        disabled={send.isPending}
        onPress={() => send.mutate(extension.number)}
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
        {outside && (
          <Row
            icon="call-outline"
            title={displayNumber(outside, company.country)}
            detail="Outside number"
            disabled={send.isPending}
            onPress={() => send.mutate(outside)}
          />
        )}
      </Gutters>
      {!outside && (
        <LiveList
          list={{ ...directory, rows: colleagues }}
          renderRow={renderColleague}
          empty={{
            icon: 'people-outline',
            title: 'No colleague found',
            hint: toVoicemail ? 'Try another name.' : 'Try another name, or type a full number.',
          }}
        />
      )}
    </Sheet>
  );
}
