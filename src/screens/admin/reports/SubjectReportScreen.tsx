// ─── Screen: the figures of one line, queue or person ────────────────────────

import type { ReactNode } from 'react';

import { SUBJECTS } from '#domain/reports/figures';
import { Pending } from '../../../components/list/Pending';
import { Page } from '../../../components/page/Page';
import { Scroller } from '../../../components/page/Scroller';
import { FigureTiles } from '../../../components/reports/FigureTiles';
import { PeriodStepper, SpanPicker } from '../../../components/reports/PeriodPicker';
import { useOpenCalls } from '../../../hooks/reports/useOpenCalls';
import { usePeriod } from '../../../hooks/reports/usePeriod';
import { useSubjectTotals } from '../../../hooks/reports/useTotals';
import { useParams } from '../../../navigation/useParams';

export function SubjectReportScreen(): ReactNode {
  const { subject, ...params } = useParams<'AdminSubjectReport'>();
  const choice = usePeriod(params.period);
  const { period } = choice;
  const { row, ...status } = useSubjectTotals(subject, period);
  const openCalls = useOpenCalls();

  return (
    <Page title={row?.name ?? params.name ?? 'Report'}>
      <Scroller>
        <SpanPicker {...choice} />
        <PeriodStepper {...choice} />
        {row ? (
          <FigureTiles
            figures={SUBJECTS[row.kind].figures}
            counts={row.counts}
            onOpen={(counter) => openCalls(period, { counter, subject, name: row.name })}
          />
        ) : (
          <Pending
            status={status}
            empty={{
              icon: 'bar-chart-outline',
              title: `No calls counted in this ${period.span}`,
              hint: 'Try another period.',
            }}
          />
        )}
      </Scroller>
    </Page>
  );
}
