// ─── Screen: the company’s call log ──────────────────────────────────────────

import type { ReactNode } from 'react';

import { callsTagged } from '#domain/queries/reports';
import { COUNTERS, tagOf } from '#domain/reports/tags';
import { LiveList } from '../../../components/list/LiveList';
import { Page } from '../../../components/page/Page';
import { CallFilters } from '../../../components/reports/CallFilters';
import { ExportButton } from '../../../components/reports/ExportButton';
import { TalliedCallRow } from '../../../components/reports/TalliedCallRow';
import { useAccount } from '../../../context/AccountContext';
import { useLiveList } from '../../../hooks/data/useLiveList';
import { usePeriod } from '../../../hooks/reports/usePeriod';
import { useParams } from '../../../navigation/useParams';
import { exportCalls } from '../../../services/reports/exports';

export function CompanyCallsScreen(): ReactNode {
  const { company } = useAccount();
  const params = useParams<'AdminCallLog'>();
  const choice = usePeriod(params.period);
  const { period } = choice;

  const counter = COUNTERS.find((known) => known === params.counter) ?? 'calls';
  const filter = { ...params, counter };
  const query = callsTagged(company.id, tagOf(filter), period.from, period.to);
  const calls = useLiveList(query);

  return (
    <Page
      title="Call log"
      actions={<ExportButton onExport={() => exportCalls(query, period)} />}
      controls={<CallFilters filter={filter} {...choice} />}
    >
      <LiveList
        list={calls}
        renderRow={(call) => <TalliedCallRow call={call} />}
        empty={{
          icon: 'call-outline',
          title: 'No such calls',
          hint: 'Try another period, or another filter.',
        }}
      />
    </Page>
  );
}
