// ─── Meetings: the ID, dial-in number, access code and count ─────────────────

import type { ReactNode } from 'react';

import { CLOSURES } from '#domain/meetings/admission';
import { displayCode, joiningInstructions } from '#domain/meetings/joining';
import { CONFERENCE_SEATS } from '#domain/meetings/limits';
import type { Meeting } from '#domain/model/meeting';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useDialInNumbers } from '../../hooks/meetings/useDialInNumbers';
import { useParticipantCount } from '../../hooks/meetings/useParticipantCount';
import { PASS_ON, passOn } from '../../services/meetings/passOn';
import { GuestLink } from '../guests/GuestAccess';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { Pane } from '../ui/Pane';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Words } from '../ui/Words';

export function ConferenceFacts({ meeting }: { meeting: Meeting }): ReactNode {
  const { country } = useAccount().company;
  const numbers = useDialInNumbers();
  const count = useParticipantCount(meeting);

  return (
    <Pane>
      {numbers.rows.map(({ e164 }) => (
        <Fact key={e164} name="Dial-in number" value={displayNumber(e164, country)} />
      ))}
      <Fact name="Access code" value={displayCode(meeting.audioBridgeCode)} />
      <Fact
        name="Participants"
        value={`${count?.toLocaleString() ?? '…'} of ${CONFERENCE_SEATS.toLocaleString()}`}
      />
      {numbers.rows.length === 0 && !numbers.loading && (
        <Words kind="hint" tone="quiet">
          For people to join from any phone, ask your admin to add a conference dial-in number.
        </Words>
      )}
    </Pane>
  );
}

export function JoiningDetails({ meeting }: { meeting: Meeting }): ReactNode {
  const numbers = useDialInNumbers().rows.map(({ e164 }) => e164);
  const share = useAction(() =>
    passOn(`${meeting.title}\n\n${joiningInstructions(meeting, numbers)}`, 'Invitation'),
  );

  return (
    <>
      <Row
        icon={PASS_ON.icon}
        title={`${PASS_ON.verb} invitation`}
        detail={`Meeting ID ${displayCode(meeting.audioBridgeCode)}, for colleagues`}
        onPress={share.run}
      />
      <GuestLink meeting={meeting} />
      <Section title="Audio conference">
        {meeting.e2eeOn ? (
          <Notice icon="lock-closed" text={CLOSURES.encrypted} />
        ) : (
          <ConferenceFacts meeting={meeting} />
        )}
      </Section>
    </>
  );
}
