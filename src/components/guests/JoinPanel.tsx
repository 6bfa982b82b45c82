// ─── Guests: giving a name, waiting, and being let in ────────────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { guestNameSchema, type GuestInvitation } from '#domain/api/guests';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { askToJoin, stopWaiting } from '../../services/guests/asking';
import { takeGuestSeat } from '../../services/guests/entering';
import { offersAudio } from '../../services/meetings/joining';
import { useGuestStore } from '../../stores/guestStore';
import type { Visit } from '../../stores/meetingStore';
import { NAVY } from '../../theme/palettes';
import { failureMessage } from '../../utils/failure';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface PanelProps {
  visit: Visit;
  invitation: GuestInvitation;
}

function NameForm({ visit, invitation }: PanelProps): ReactNode {
  const isAdmitted = invitation.earlier?.state === 'admitted';
  const submission = useSubmission({
    schema: guestNameSchema,
    initial: { name: visit.name },
    save: ({ name }) => askToJoin(visit.id, name),
  });

  return (
    <>
      {isAdmitted ? (
        <Words>You’ve already been let in, as {visit.name}.</Words>
      ) : (
        <TextField
          control={submission.form.control}
          name="name"
          label="Your name"
          hint="Everybody in the meeting sees it. You need no account."
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
      )}
      <SubmitButton label={isAdmitted ? 'Join now' : 'Ask to join'} submission={submission} />
    </>
  );
}

function Progress({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Stack across role="status" aria-live="polite">
      <ActivityIndicator color={NAVY.accent} aria-label="Waiting" />
      <Stack grow gap="hair">
        <Words kind="strong">{title}</Words>
        <Words kind="hint" tone="quiet">
          {hint}
        </Words>
      </Stack>
    </Stack>
  );
}

function WaitingForAnswer({ visit }: { visit: Visit }): ReactNode {
  const cancel = useAction(stopWaiting);
  const isLive = visit.meeting.state === 'live';
  return (
    <>
      <Progress
        title={isLive ? 'Asking to be let in…' : 'The meeting hasn’t started yet'}
        hint="Keep this page open, and you’ll join as soon as somebody lets you in. Until then nobody sees or hears you."
      />
      <Button look="glass" label="Stop waiting" busy={cancel.busy} onPress={() => cancel.run()} />
    </>
  );
}

function Entering({ visit: { id } }: { visit: Visit }): ReactNode {
  const failure = useGuestStore(({ seatFailure }) => seatFailure);
  if (!failure) return <Progress title="You’ve been let in" hint="Connecting…" />;
  return (
    <>
      <Notice tone="danger" text={failureMessage(failure)} />
      <Button label="Try again" onPress={() => takeGuestSeat(id, 'video')} />
      {offersAudio(failure) && (
        <Button
          look="glass"
          icon="call"
          label="Join with audio only"
          onPress={() => takeGuestSeat(id, 'audio')}
        />
      )}
    </>
  );
}

const STAGES = { checking: NameForm, waiting: WaitingForAnswer, admitted: Entering };

export function JoinPanel(props: PanelProps): ReactNode {
  const Stage = STAGES[useGuestStore(({ stage }) => stage)];
  return <Stage {...props} />;
}
