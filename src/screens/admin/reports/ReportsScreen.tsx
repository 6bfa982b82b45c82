// ─── Screen: how the phones are doing ────────────────────────────────────────

import type { ReactNode } from 'react';

import { Page } from '../../../components/page/Page';
import { Scroller } from '../../../components/page/Scroller';
import { CompanyFigures } from '../../../components/reports/CompanyFigures';
import { ExportButton } from '../../../components/reports/ExportButton';
import { PeriodStepper, SpanPicker } from '../../../components/reports/PeriodPicker';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useAccount } from '../../../context/AccountContext';
import { useAction } from '../../../hooks/data/useAction';
import { usePeriod } from '../../../hooks/reports/usePeriod';
import { useParams } from '../../../navigation/useParams';
import { exportFigures } from '../../../services/reports/exports';
import { perform } from '../../../services/server';

function WeeklyMailSwitch(): ReactNode {
  const { user } = useAccount();
  const { run, busy } = useAction((isWanted: boolean) => perform('setWeeklyReport', { isWanted }));
  return (
    <SwitchRow
      icon="mail-outline"
      title="Monday e-mail"
      detail="Last week’s figures, sent to you in the morning"
      on={user.getsWeeklyReport ?? false}
      disabled={busy}
      onChange={run}
    />
  );
}

export function ReportsScreen(): ReactNode {
  const choice = usePeriod(useParams<'AdminReports'>().period);
  const { period } = choice;
  return (
    <Page title="Reports" actions={<ExportButton onExport={() => exportFigures(period)} />}>
      <Scroller>
        <SpanPicker {...choice} />
        <PeriodStepper {...choice} />
        <CompanyFigures {...choice} />
        <WeeklyMailSwitch />
      </Scroller>
    </Page>
  );
}
