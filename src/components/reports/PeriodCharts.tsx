// ─── Reports: calls by day, and missed calls by weekday and hour ─────────────

import { useState, type ReactNode } from 'react';

import type { MonthTotals, Sums } from '#domain/model/report';
import { dateText, periodsIn, periodText, type Period } from '#domain/reports/periods';
import { countsIn, missedByHourIn } from '#domain/reports/ranges';
import { useOpenCalls } from '../../hooks/reports/useOpenCalls';
import { ChoiceRow } from '../ui/ChoiceRow';
import { CallsChart } from './CallsChart';
import { hourText, WEEKDAYS } from './figureText';

interface ChartProps {
  period: Period;
  months: MonthTotals[];
}

const AXIS_PATTERNS = { day: 'EEE', week: 'EEE', month: 'd', year: 'MMM' };
const OFFICE_HOURS = [8, 17];
const EVERY_DAY = { value: undefined, label: 'Every day' };

export function CallsByDay({ period, months }: ChartProps): ReactNode {
  const openCalls = useOpenCalls();
  const span = period.span === 'year' ? 'month' : 'day';
  const bars = periodsIn(period, span).map((part) => ({
    name: periodText(part),
    label: dateText(part.from, AXIS_PATTERNS[period.span]),
    counts: countsIn(months, part),
    open: () => openCalls(part, { counter: 'incoming' }),
  }));
  return <CallsChart title={`Calls in by ${span}`} series={['answered', 'missed']} bars={bars} />;
}

function totalOf(sums: Sums): number {
  return Object.values(sums).reduce<number>((total, amount = 0) => total + amount, 0);
}

export function MissedByWeekday({ period, months }: ChartProps): ReactNode {
  const openCalls = useOpenCalls();
  const bars = WEEKDAYS.map(({ value: weekday, label: name }) => ({
    name,
    label: name.slice(0, 'Mon'.length),
    counts: { missed: totalOf(missedByHourIn(months, period, weekday)) },
    open: () => openCalls(period, { counter: 'missed', weekday }),
  }));
  return <CallsChart title="Missed by weekday" series={['missed']} bars={bars} />;
}

/** Office hours, and further as far as calls were missed. */
function hoursToDraw(missedByHour: Sums): string[] {
  const hours = [...OFFICE_HOURS, ...Object.keys(missedByHour).map(Number)];
  const first = Math.min(...hours);
  const length = Math.max(...hours) - first + 1;
  return Array.from({ length }, (_, index) => String(first + index).padStart(2, '0'));
}

export function MissedByHour({ period, months }: ChartProps): ReactNode {
  const openCalls = useOpenCalls();
  const [chosenDay, setChosenDay] = useState<string>();
  const hasWeekdays = period.span !== 'day';
  const weekday = hasWeekdays ? chosenDay : undefined;

  const missed = missedByHourIn(months, period, weekday);
  const bars = hoursToDraw(missedByHourIn(months, period)).map((hour) => ({
    name: hourText(hour),
    label: hour,
    counts: { missed: missed[hour] },
    open: () => openCalls(period, { counter: 'missed', hour, ...(weekday && { weekday }) }),
  }));
  return (
    <CallsChart title="Missed by hour" series={['missed']} bars={bars}>
      {hasWeekdays && (
        <ChoiceRow<string | undefined>
          title="Weekday"
          choices={[EVERY_DAY, ...WEEKDAYS]}
          value={weekday}
          onChange={setChosenDay}
        />
      )}
    </CallsChart>
  );
}
