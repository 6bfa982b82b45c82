// ─── Calls: the Missed segment ───────────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { RecentCalls } from '../calls/RecentCalls';
import { ListFilter } from '../list/ListFilter';
import { RingBackList } from './RingBackList';

const VIEWS = [
  {
    value: 'shared',
    label: 'To ring back',
    detail: 'Outside callers who reached nobody on a line that you share.',
    icon: 'people-outline',
  },
  {
    value: 'own',
    label: 'My missed calls',
    detail: 'Every call that you missed, from colleagues and withheld numbers too.',
    icon: 'person-outline',
  },
] as const;

export function MissedCalls(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('shared');
  return (
    <>
      <ListFilter
        title="Show"
        choices={VIEWS}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
      {view === 'shared' ? <RingBackList /> : <RecentCalls missedOnly />}
    </>
  );
}
