// ─── Reports: how the whole company’s phones did in a period ─────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Counter } from '#domain/model/report';
import { FURTHER_FIGURES, HEADLINE_FIGURES } from '#domain/reports/figures';
import { comparedRange, dateText, rangeText } from '#domain/reports/periods';
import { countsIn, timeZonesIn } from '#domain/reports/ranges';
import { useAccount } from '../../context/AccountContext';
import { useOpenCalls } from '../../hooks/reports/useOpenCalls';
import type { PeriodChoice } from '../../hooks/reports/usePeriod';
import { useCountedSince, useMonthTotals } from '../../hooks/reports/useTotals';
import { Pending } from '../list/Pending';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Words } from '../ui/Words';
import { Breakdowns } from './Breakdowns';
import { FigureTiles } from './FigureTiles';
import { CallsByDay, MissedByHour, MissedByWeekday } from './PeriodCharts';

const DELAY = 'A call shows here about a minute after it ends.';

export function CompanyFigures({ period, today }: PeriodChoice): ReactNode {
  const { timeZone } = useAccount().company;
  const navigation = useNavigation();
  const openCalls = useOpenCalls();
  const { rows: months, ...status } = useMonthTotals(period);
  const since = useCountedSince();

  const counts = countsIn(months, period);
  const sinceText = since ? `Figures count from ${dateText(since)}.` : '';
  if (!counts.calls) {
    const title = `No calls counted in this ${period.span}`;
    const hint = `${sinceText} ${DELAY}`.trim();
    return <Pending status={status} empty={{ icon: 'bar-chart-outline', title, hint }} />;
  }

  const earlier = comparedRange(period, today);
  const before = since && since <= earlier.from ? countsIn(months, earlier) : undefined;
  const formerZones = timeZonesIn(months, period).filter((zone) => zone !== timeZone);
  const tiles = { counts, before, onOpen: (counter: Counter) => openCalls(period, { counter }) };
  const hasDays = period.span !== 'day';
  const hasMisses = Boolean(counts.missed);

  return (
    <>
      <Words kind="hint" tone="quiet" centred>
        {before ? `Against ${rangeText(earlier)}` : sinceText}
      </Words>
      <FigureTiles figures={HEADLINE_FIGURES} {...tiles} />
      {formerZones.length > 0 && (
        <Notice
          text={`Calls from before your time zone changed keep the days and hours of ${formerZones.join(' and ')}.`}
        />
      )}
      {hasDays && Boolean(counts.incoming) && <CallsByDay period={period} months={months} />}
      {hasDays && hasMisses && <MissedByWeekday period={period} months={months} />}
      {hasMisses && <MissedByHour period={period} months={months} />}
      <Breakdowns
        period={period}
        onOpen={({ subject, name }) =>
          navigation.navigate('AdminSubjectReport', { subject, name, period: period.key })
        }
      />
      <Section title="More figures">
        <FigureTiles figures={FURTHER_FIGURES} {...tiles} />
      </Section>
    </>
  );
}
