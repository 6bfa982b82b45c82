// ─── Reports: lines, queues and people, the busiest first ────────────────────

import type { ReactNode } from 'react';

import type { Share, SubjectKind } from '#domain/model/report';
import { SUBJECT_KINDS, SUBJECTS, WAIT } from '#domain/reports/figures';
import type { Period } from '#domain/reports/periods';
import { useBusiest } from '../../hooks/reports/useTotals';
import { lengthInUnits } from '../../utils/timeText';
import { SUBJECT_ICONS } from '../admin/subjectIcons';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Words } from '../ui/Words';
import { valueText } from './figureText';

interface BreakdownsProps {
  period: Period;
  onOpen(share: Share): void;
}

const LOOKS = {
  line: { icon: SUBJECT_ICONS.number, more: 'More lines' },
  queue: { icon: SUBJECT_ICONS.queue, more: 'More queues' },
  person: { icon: 'person-outline', more: 'More people' },
} as const;

function Summary({ kind, counts }: Pick<Share, 'kind' | 'counts'>): ReactNode {
  const { incoming = 0, answered = 0, gaveUp = 0, outgoing = 0, talkSec = 0 } = counts;
  const outOf = kind === 'person' ? '' : ` of ${incoming.toLocaleString()}`;
  const calls = [
    `${answered.toLocaleString()}${outOf} answered`,
    gaveUp > 0 && `${gaveUp.toLocaleString()}\u00a0gave\u00a0up`,
    outgoing > 0 && `${outgoing.toLocaleString()}\u00a0out`,
  ];
  const times = [
    answered > 0 && `${valueText(WAIT, counts)}\u00a0wait`,
    talkSec > 0 && `${lengthInUnits(talkSec)}\u00a0talking`,
  ];
  return (
    <>
      <Words kind="hint">{calls.filter(Boolean).join(', ')}</Words>
      <Words kind="caption" tone="quiet">
        {times.filter(Boolean).join(', ')}
      </Words>
    </>
  );
}

function Breakdown({ kind, period, onOpen }: BreakdownsProps & { kind: SubjectKind }): ReactNode {
  const { rows, hasMore, loadMore, failure, retry } = useBusiest(kind, period);
  if (rows.length === 0 && !failure) return null;

  // A full page may be the last, so one row is held back for the button to show.
  const shown = hasMore ? rows.slice(0, -1) : rows;
  return (
    <Section title={`By ${kind}`} hint={SUBJECTS[kind].definition}>
      {failure && (
        <Notice tone="danger" text={failure.message} action={{ label: 'Try again', run: retry }} />
      )}
      {shown.map((row) => (
        <LinkRow
          key={row.id}
          icon={LOOKS[kind].icon}
          title={row.name}
          detail={<Summary kind={kind} counts={row.counts} />}
          onPress={() => onOpen(row)}
        />
      ))}
      {hasMore && <Button look="link" label={LOOKS[kind].more} onPress={loadMore} />}
    </Section>
  );
}

export function Breakdowns(props: BreakdownsProps): ReactNode {
  return SUBJECT_KINDS.map((kind) => <Breakdown key={kind} kind={kind} {...props} />);
}
