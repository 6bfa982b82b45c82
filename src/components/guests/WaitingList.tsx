// ─── Guests: who is waiting, for a colleague to admit or deny ────────────────

import { useEffect, useState, type ReactNode } from 'react';

import type { Guest } from '#domain/model/guest';
import type { MeetingOutline } from '#domain/model/meeting';
import { useAction, type Action } from '../../hooks/data/useAction';
import { useWaitingGuests } from '../../hooks/guests/useWaitingGuests';
import { perform } from '../../services/server';
import { showToast } from '../../stores/toastStore';
import { countText } from '../../utils/countText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

function useAnswer(meetingId: string, answer: 'admitted' | 'denied'): Action<Guest[]> {
  return useAction((guests: Guest[]) =>
    perform('answerGuests', { meetingId, guestIds: guests.map(({ id }) => id), answer }),
  );
}

function WaitingRow({ guest }: { guest: Guest }): ReactNode {
  const { meetingId, name, via } = guest;
  const admit = useAnswer(meetingId, 'admitted');
  const deny = useAnswer(meetingId, 'denied');
  return (
    <Row
      highlighted
      title={name}
      detail={`${via === 'phone' ? 'Dialled in' : 'Guest'} · Wants to join`}
      actions={
        <>
          <RoundButton
            icon="close"
            tone="danger"
            label={`Deny ${name}`}
            busy={deny.busy}
            onPress={() => deny.run([guest])}
          />
          <Button
            label="Admit"
            aria-label={`Admit ${name}`}
            busy={admit.busy}
            onPress={() => admit.run([guest])}
          />
        </>
      }
    />
  );
}

/** One person is answered on the spot, and several in a sheet. */
export function WaitingList({ meeting }: { meeting: MeetingOutline }): ReactNode {
  const guests = useWaitingGuests(meeting);
  const admitAll = useAnswer(meeting.id, 'admitted');
  const [open, setOpen] = useState(false);
  if (open && guests.length === 0) setOpen(false);

  const rows = guests.map((guest) => <WaitingRow key={guest.id} guest={guest} />);
  if (guests.length < 2 && !open) return rows;
  return (
    <>
      <Notice
        icon="person-add"
        text={`${countText(guests.length, 'person wants', 'people want')} to join.`}
        action={{ label: 'See who', run: () => setOpen(true) }}
      />
      <Sheet open={open} title="Waiting to join" onClose={() => setOpen(false)}>
        <Button
          look="glass"
          label="Admit all"
          busy={admitAll.busy}
          onPress={() => admitAll.run(guests)}
        />
        {rows}
      </Sheet>
    </>
  );
}

/** For a colleague whose room is minimised. */
export function WaitingToast({ meeting }: { meeting: MeetingOutline }): ReactNode {
  const name = useWaitingGuests(meeting).at(-1)?.name;
  useEffect(() => {
    if (!name) return;
    const detail = 'Return to the meeting to let them in.';
    showToast({ icon: 'person-add', title: `${name} wants to join`, detail });
  }, [name]);
  return null;
}
