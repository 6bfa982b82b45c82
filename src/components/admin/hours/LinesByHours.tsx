// ─── Admin: which receptionists and queues follow the company’s hours ────────

import type { ReactNode } from 'react';

import { settingsOfQueue } from '#domain/model/callHandling';
import { useQueues, useReceptionists } from '../../../hooks/admin/useSetUpLists';
import { Section } from '../../ui/Section';
import { SetUpRow } from '../SetUpRow';

export function LinesByHours(): ReactNode {
  const lines = [
    ...useReceptionists().rows.map((menu) => ({ ...menu, kind: 'receptionist' as const })),
    ...useQueues().rows.map((queue) => ({ ...settingsOfQueue(queue), kind: 'queue' as const })),
  ];
  if (lines.length === 0) return null;

  return (
    <Section
      title="Where they apply"
      hint="Open one to choose what its callers get while it’s closed."
    >
      {lines.map((line) => (
        <SetUpRow
          key={line.id}
          item={line}
          remark={line.followsCompanyHours ? 'follows these hours' : 'keeps its own hours'}
        />
      ))}
    </Section>
  );
}
