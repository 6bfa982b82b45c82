// ─── Admin: warns of numbers, queues and boxes that reach nobody ─────────────

import { useState, type ReactNode } from 'react';

import { useDeadEnds } from '../../hooks/admin/useSetUpChecks';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { SetUpRow } from './SetUpRow';

const SHOWN_AT_A_TIME = 6;

export function DeadEnds(): ReactNode {
  const { rows, failure, retry } = useDeadEnds();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  if (failure) {
    return (
      <Notice
        text="Couldn’t check that every number reaches someone."
        action={{ label: 'Retry', run: retry }}
      />
    );
  }
  if (rows.length === 0) return null;

  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        text="Some calls or messages reach nobody. Open each of these to choose who gets them."
      />
      {rows.slice(0, shown).map(({ problem, ...item }) => (
        <SetUpRow key={`${item.id}/${problem}`} item={item} remark={problem} />
      ))}
      {rows.length > shown && (
        <Button
          look="link"
          label={`Show more (${rows.length - shown})`}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </Stack>
  );
}
