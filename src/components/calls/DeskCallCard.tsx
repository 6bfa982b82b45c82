// ─── Calls: a call on the desk phone, which can move here ────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ActiveCall } from '#domain/model/call';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { useAction } from '../../hooks/data/useAction';
import { switchToMobile } from '../../services/calling/placeCall';
import { SPACE } from '../../theme/metrics';
import { Elapsed } from '../call/Elapsed';
import { Button } from '../ui/Button';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

export function DeskCallCard({ call }: { call: ActiveCall }): ReactNode {
  const name = usePartyName(call.remoteE164, call.remoteName);
  const move = useAction(() => switchToMobile(call));
  const isActive = call.state === 'active';

  return (
    <Pane style={styles.card}>
      <Stack grow gap="hair">
        <Words kind="strong" numberOfLines={1}>
          {name}
        </Words>
        <Words kind="hint" tone={isActive ? 'success' : 'warning'}>
          Desk phone ·{' '}
          {isActive ? <Elapsed since={call.answeredAt ?? call.startedAt} /> : 'on hold'}
        </Words>
      </Stack>
      <Button
        label="Switch to mobile"
        disabled={!isActive}
        busy={move.busy}
        onPress={move.run}
        style={styles.action}
      />
    </Pane>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  action: { maxWidth: '48%', paddingVertical: SPACE.xs },
});
