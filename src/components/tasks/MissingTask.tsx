// ─── Component: stands in for a task that is loading or gone ─────────────────

import type { ReactNode } from 'react';

import type { LiveStatus } from '../../hooks/data/useLiveSource';
import { Pending } from '../list/Pending';
import { Page } from '../page/Page';

export function MissingTask({ status }: { status: LiveStatus }): ReactNode {
  return (
    <Page title="Task">
      <Pending
        status={status}
        empty={{
          icon: 'checkbox-outline',
          title: 'This task was deleted',
          hint: 'Go back to see the others.',
        }}
      />
    </Page>
  );
}
