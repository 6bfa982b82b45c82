// ─── Screen: one caller who is, or was, owed a call ──────────────────────────

import type { ReactNode } from 'react';

import { KEPT_AFTER_CLOSING_DAYS, type RingBack } from '#domain/model/ringBack';
import { PartyHeading } from '../../components/call/PartyHeading';
import { SaveCustomerButton } from '../../components/customers/SaveCustomerButton';
import { HistoryButton } from '../../components/history/HistoryButton';
import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { MissCard } from '../../components/ringBack/MissCard';
import { RingBackActions } from '../../components/ringBack/RingBackActions';
import { RingBackStatus } from '../../components/ringBack/RingBackStatus';
import type { BlankProps } from '../../components/ui/Blank';
import { Pane } from '../../components/ui/Pane';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { Words } from '../../components/ui/Words';
import { useRingBack } from '../../hooks/ringBack/useRingBacks';
import { useParams } from '../../navigation/useParams';
import { momentText } from '../../utils/timeText';

const GONE: BlankProps = {
  icon: 'checkmark-done-outline',
  title: 'Not waiting for a call',
  hint: `A caller leaves the list ${KEPT_AFTER_CLOSING_DAYS} days after they are dealt with.`,
};

function Detail({ entry }: { entry: RingBack }): ReactNode {
  const { id: number, misses, tries, dueAt } = entry;
  const name = misses[0]?.callerName ?? null;

  return (
    <Scroller>
      <PartyHeading number={number} name={name} size={76} />
      <Pane>
        <Stack gap="hair">
          <RingBackStatus entry={entry} large />
          {dueAt !== null && (
            <Words kind="hint" tone="quiet" centred>
              Deadline: {momentText(dueAt)}
            </Words>
          )}
        </Stack>
      </Pane>
      <RingBackActions entry={entry} />
      <Section
        title={tries > 1 ? `Their ${tries} calls` : 'Their call'}
        hint={tries > misses.length ? 'These are the latest.' : undefined}
      >
        {misses.map((miss) => (
          <MissCard key={miss.callId} miss={miss} />
        ))}
      </Section>
      <HistoryButton number={number} />
      <SaveCustomerButton number={number} name={name} />
    </Scroller>
  );
}

export function RingBackScreen(): ReactNode {
  const { row: entry, ...status } = useRingBack(useParams<'RingBack'>().number);
  return (
    <Page title={entry?.closing ? 'Dealt with' : 'To ring back'}>
      {entry ? <Detail entry={entry} /> : <Pending status={status} empty={GONE} />}
    </Page>
  );
}
