// ─── Screen: what the company used in a month ────────────────────────────────

import type { ReactNode } from 'react';

import type { UsageLine } from '#domain/api/reports';
import { monthOf, periodAround } from '#domain/reports/periods';
import { Pending } from '../../../components/list/Pending';
import { Page } from '../../../components/page/Page';
import { Scroller } from '../../../components/page/Scroller';
import { ExportButton } from '../../../components/reports/ExportButton';
import { PeriodStepper } from '../../../components/reports/PeriodPicker';
import { Fact } from '../../../components/ui/Fact';
import { Pane } from '../../../components/ui/Pane';
import { Section } from '../../../components/ui/Section';
import { useAskedList } from '../../../hooks/admin/useAskedList';
import { usePeriod } from '../../../hooks/reports/usePeriod';
import { useParams } from '../../../navigation/useParams';
import { exportUsage } from '../../../services/reports/exports';
import { perform } from '../../../services/server';
import { countText } from '../../../utils/countText';

const GROUPS: Record<UsageLine['unit'], { title: string; one: string; hint: string }> = {
  minutes: {
    title: 'Calls',
    one: 'minute',
    hint: 'Time on outside lines, with forwarded calls, faxes and meetings. Each total is rounded up.',
  },
  pages: { title: 'Fax', one: 'page', hint: 'Pages that got through.' },
  texts: { title: 'Texts', one: 'text', hint: 'A long message counts as several.' },
  MB: {
    title: 'Storage',
    one: 'MB',
    hint: 'The most that was held in the month, measured once a day.',
  },
};

function Groups({ lines }: { lines: UsageLine[] }): ReactNode {
  return [...new Set(lines.map(({ unit }) => unit))].map((unit) => {
    const { title, one, hint } = GROUPS[unit];
    return (
      <Section key={unit} title={title} hint={hint}>
        <Pane>
          {lines
            .filter((line) => line.unit === unit)
            .map(({ name, amount }) => (
              <Fact key={name} name={name} value={countText(amount, one, unit)} />
            ))}
        </Pane>
      </Section>
    );
  });
}

export function UsageScreen(): ReactNode {
  const choice = usePeriod(useParams<'AdminUsage'>().period, 'month');
  const period = periodAround(choice.period.from, 'month');
  const month = monthOf(period.from);
  const usage = useAskedList(['usage', month], () => perform('readUsage', { month }));

  return (
    <Page title="Usage" actions={<ExportButton onExport={() => exportUsage(month)} />}>
      <Scroller>
        <PeriodStepper {...choice} period={period} />
        {usage.rows.length > 0 ? (
          <Groups lines={usage.rows} />
        ) : (
          <Pending
            status={usage}
            empty={{
              icon: 'speedometer-outline',
              title: 'Nothing counted in this month',
              hint: 'Try another month.',
            }}
          />
        )}
      </Scroller>
    </Page>
  );
}
