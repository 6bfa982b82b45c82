// ─── Reports: figures, weekdays and hours in words ───────────────────────────

import type { Counts } from '#domain/model/report';
import type { Figure } from '#domain/reports/figures';
import { DAY_NAMES } from '../../utils/scheduleText';
import { lengthInUnits } from '../../utils/timeText';

export const WEEKDAYS = DAY_NAMES.map((label, index) => ({ value: String(index + 1), label }));

export function amountText({ unit }: Figure, amount: number): string {
  return unit === 'seconds' ? lengthInUnits(amount) : amount.toLocaleString();
}

export function valueText(figure: Figure, counts: Counts): string {
  const value = figure.valueIn(counts);
  return value === null ? 'None' : amountText(figure, value);
}

export function hourText(hour: string): string {
  return `${hour}:00–${hour}:59`;
}
