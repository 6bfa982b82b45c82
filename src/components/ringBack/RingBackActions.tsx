// ─── Ringing back: what can be done with an entry ────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CLOSING_REASONS, type ClosingReason, type RingBack } from '#domain/model/ringBack';
import { handlerAt, mayReopen } from '#domain/ringBack/handling';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useRoughNow } from '../../hooks/data/useRoughNow';
import { perform } from '../../services/server';
import { DirectorySheet } from '../directory/DirectorySheet';
import { Button } from '../ui/Button';
import { MenuSheet } from '../ui/MenuSheet';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { RingBackButton } from './RingBackButton';
import { REASONS } from './ringBackText';

const ACTION = { captioned: true, size: 56 };

function OpenActions({ entry }: { entry: RingBack }): ReactNode {
  const { id: number, lastMissedAt } = entry;
  const { user } = useAccount();
  const [sheet, setSheet] = useState<'assign' | 'close' | null>(null);
  const isOwn = handlerAt(entry, useRoughNow())?.id === user.extensionId;

  const toggleClaim = useAction(() =>
    isOwn
      ? perform('assignRingBack', { number, extensionId: null })
      : perform('claimRingBack', { number }),
  );
  const assign = useAction((extensionId: string) =>
    perform('assignRingBack', { number, extensionId }),
  );
  const close = useAction((reason: ClosingReason) =>
    perform('closeRingBack', { number, reason, lastMissedAt }),
  );

  return (
    <Stack across style={styles.actions}>
      <RingBackButton {...ACTION} entry={entry} label="Ring back" />
      <RoundButton
        {...ACTION}
        icon={isOwn ? 'hand-left' : 'hand-left-outline'}
        label={isOwn ? 'Release' : 'Claim'}
        disabled={entry.liveCall !== null}
        busy={toggleClaim.busy}
        onPress={toggleClaim.run}
      />
      <RoundButton
        {...ACTION}
        icon="person-add-outline"
        label="Assign"
        busy={assign.busy}
        onPress={() => setSheet('assign')}
      />
      <RoundButton
        {...ACTION}
        icon="checkmark"
        label="Close it"
        busy={close.busy}
        onPress={() => setSheet('close')}
      />
      <DirectorySheet
        open={sheet === 'assign'}
        title="Who should ring back?"
        isOffered={({ userId }) => userId !== null}
        onPick={({ id }) => assign.run(id)}
        onClose={() => setSheet(null)}
      />
      <MenuSheet
        open={sheet === 'close'}
        title="Why is no call needed?"
        items={CLOSING_REASONS.map((reason) => ({
          title: REASONS[reason],
          run: () => close.run(reason),
        }))}
        onClose={() => setSheet(null)}
      />
    </Stack>
  );
}

export function RingBackActions({ entry }: { entry: RingBack }): ReactNode {
  const { user } = useAccount();
  const reopen = useAction(() => perform('reopenRingBack', { number: entry.id }));

  if (!entry.closing) return <OpenActions entry={entry} />;
  if (!mayReopen(entry, user)) return null;
  return (
    <Button
      look="glass"
      icon="refresh"
      label={'reason' in entry.closing ? 'Reopen' : 'Reopen: it was a machine'}
      busy={reopen.busy}
      onPress={reopen.run}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'space-evenly' },
});
