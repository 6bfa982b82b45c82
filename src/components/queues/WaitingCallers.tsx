// ─── Queues: who is waiting in one ───────────────────────────────────────────

import type { ReactNode } from 'react';

import type { Queue } from '#domain/model/callHandling';
import type { QueueTicket } from '#domain/model/queueState';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { useWaitingCallers, waitingText } from '../../hooks/queues/useWaitingCallers';
import { SPACE } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
import { themedStyles } from '../../theme/usePalette';
import { Elapsed } from '../call/Elapsed';
import { CallerMark } from '../calls/CallerMark';
import { Button } from '../ui/Button';
import { GlyphTile } from '../ui/GlyphTile';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

function Caller({ ticket }: { ticket: QueueTicket }): ReactNode {
  const styles = useStyles();
  const name = usePartyName(ticket.callerNumber, ticket.callerName);
  const isRinging = ticket.ringEndsAt !== null;

  return (
    <Stack across style={styles.caller}>
      {!useIsCramped() && <CallerMark name={name} number={ticket.callerNumber} size={40} />}
      <Stack grow gap="hair">
        <Words kind="strong" numberOfLines={2}>
          {name}
        </Words>
        <Words kind="hint" tone={isRinging ? 'success' : 'quiet'}>
          {isRinging ? 'Ringing the team' : 'Holding'}
        </Words>
      </Stack>
      <Words kind="strong" tone="warning">
        <Elapsed since={ticket.waitingSince} />
      </Words>
    </Stack>
  );
}

export function WaitingCallers({ queue }: { queue: Queue }): ReactNode {
  const styles = useStyles();
  const callers = useWaitingCallers(queue.id);
  const hasCallers = callers.rows.length > 0;

  return (
    <Pane
      role="group"
      aria-label={`Waiting in ${queue.name}`}
      style={[styles.card, hasCallers && styles.busy]}
    >
      <Stack across>
        {!useIsCramped() && (
          <GlyphTile
            name={hasCallers ? 'hourglass' : 'people-outline'}
            tone={hasCallers ? 'warning' : undefined}
          />
        )}
        <Stack grow gap="hair">
          <Words kind="strong">{queue.name}</Words>
          <Words kind={hasCallers ? 'label' : 'hint'} tone={hasCallers ? 'warning' : 'quiet'}>
            {waitingText(callers)}
          </Words>
        </Stack>
      </Stack>
      {callers.rows.map((ticket) => (
        <Caller key={ticket.id} ticket={ticket} />
      ))}
      {callers.failure && <Button look="link" label="Try again" onPress={callers.retry} />}
      {callers.hasMore && <Button look="link" label="More callers" onPress={callers.loadMore} />}
    </Pane>
  );
}

const useStyles = themedStyles(({ hairline, selected }) => ({
  card: { gap: SPACE.row, paddingHorizontal: SPACE.md, paddingVertical: SPACE.row },
  busy: { backgroundColor: selected },
  caller: { paddingTop: SPACE.row, borderTopWidth: 1, borderTopColor: hairline },
}));
