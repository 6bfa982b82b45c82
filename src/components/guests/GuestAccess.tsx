// ─── Guests: a meeting’s guest link, and its lock ────────────────────────────

import { useState, type ReactNode } from 'react';

import type { Meeting } from '#domain/model/meeting';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { replaceGuestLink } from '../../services/meetings/hostActions';
import { PASS_ON, passOn } from '../../services/meetings/passOn';
import { perform } from '../../services/server';
import { Button } from '../ui/Button';
import { Pane } from '../ui/Pane';
import { Row } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';
import { Words } from '../ui/Words';

/** It takes two taps, since a browser lets a page copy only straight after one. */
export function GuestLink({ meeting }: { meeting: Meeting }): ReactNode {
  const isHost = useAccount().user.id === meeting.hostId;
  const [link, setLink] = useState<string>();
  const show = useAction(async () =>
    setLink((await perform('getGuestLink', { meetingId: meeting.id })).link),
  );
  const share = useAction((text: string) => passOn(text, 'Guest link'));
  const replace = useAction(async () => setLink((await replaceGuestLink(meeting)) ?? link));

  if (!link) {
    return (
      <Row
        icon="link-outline"
        title="Guest link"
        detail={show.busy ? 'Getting the link…' : 'For people outside your company'}
        disabled={show.busy}
        onPress={() => show.run()}
      />
    );
  }
  return (
    <Pane>
      <Words kind="strong">Guest link</Words>
      <Words selectable kind="hint" tone="accent">
        {link}
      </Words>
      <Words kind="hint" tone="quiet">
        It opens in a browser, with no account. Guests wait until you or a colleague admits them.
      </Words>
      <Button
        icon={PASS_ON.icon}
        label={`${PASS_ON.verb} guest link`}
        onPress={() => share.run(link)}
      />
      {isHost && (
        <Button
          look="link"
          label="Replace link"
          busy={replace.busy}
          onPress={() => replace.run()}
        />
      )}
    </Pane>
  );
}

export function LockToggle({ meeting }: { meeting: Meeting }): ReactNode {
  const lock = useAction((locked: boolean) =>
    perform('lockMeeting', { meetingId: meeting.id, locked }),
  );
  if (meeting.state !== 'live' && !meeting.lockedInIds) return null;
  return (
    <SwitchRow
      icon="key-outline"
      title="Lock meeting"
      detail="Nobody new can join, dial in or ask to join"
      on={Boolean(meeting.lockedInIds)}
      disabled={lock.busy}
      onChange={lock.run}
    />
  );
}
