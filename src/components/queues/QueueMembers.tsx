// ─── Queues: who is free to answer one ───────────────────────────────────────

import type { ReactNode } from 'react';

import type { Queue } from '#domain/model/callHandling';
import { useQueueMembers } from '../../hooks/queues/useQueueMembers';
import { ColleagueRow } from '../contacts/ColleagueRow';
import { Pending } from '../list/Pending';
import type { BlankProps } from '../ui/Blank';
import { Section } from '../ui/Section';

const NO_MEMBERS: BlankProps = {
  icon: 'people-outline',
  title: 'Nobody answers this queue',
  hint: 'Ask your admin to add people to it.',
};

export function QueueMembers({ queue }: { queue: Queue }): ReactNode {
  const { free, others, ...status } = useQueueMembers(queue);
  const members = [...free, ...others];

  if (status.loading || members.length === 0) return <Pending status={status} empty={NO_MEMBERS} />;
  return (
    <Section title={`${free.length} of ${members.length} free`}>
      {members.map((member) => (
        <ColleagueRow
          key={member.id}
          extension={member}
          note={member.takesQueueCalls ? undefined : 'Not taking queue calls'}
        />
      ))}
    </Section>
  );
}
