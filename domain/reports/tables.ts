// ─── Reports: figures and calls as tables for a spreadsheet ──────────────────

import type { CsvCell } from '../csv';
import type { Counts, MonthTotals, Share, TalliedCall } from '../model/report';
import { kindText, OUTCOME_NAMES } from './callText';
import { COMPANY_FIGURES, SUBJECTS, type Figure } from './figures';
import { periodsIn, periodText, type Period } from './periods';
import { countsIn } from './ranges';

const CALL_COLUMNS: Record<string, (call: TalliedCall) => CsvCell | undefined> = {
  Date: ({ date }) => date,
  Time: ({ time }) => time,
  Kind: kindText,
  Outcome: ({ outcome }) => OUTCOME_NAMES[outcome],
  Number: ({ outsideE164 }) => (outsideE164 === '' ? 'Withheld' : outsideE164),
  Name: ({ outsideName }) => outsideName,
  'Business number': ({ businessE164 }) => businessE164,
  Line: ({ lineName }) => lineName,
  Queue: ({ queueName }) => queueName,
  'Dialled by': ({ placedBy }) => placedBy?.name,
  'Answered by': ({ answeredBy }) => answeredBy?.name,
  'Wait (seconds)': ({ waitSec }) => waitSec,
  'Talk time (seconds)': ({ talkSec }) => talkSec,
  'Rung back by': ({ returned }) => returned?.by.name,
  'Time to ring back (seconds)': ({ counts }) => counts.rungBack && (counts.ringBackSec ?? 0),
};

export function callsTable(calls: TalliedCall[]): CsvCell[][] {
  const cellsOf = (call: TalliedCall): CsvCell[] =>
    Object.values(CALL_COLUMNS).map((cellOf) => cellOf(call) ?? null);
  return [Object.keys(CALL_COLUMNS), ...calls.map(cellsOf)];
}

function headingOf({ name, unit }: Figure): string {
  return unit === 'seconds' ? `${name} (seconds)` : name;
}

const FIGURE_HEADINGS = [
  ...new Set([...COMPANY_FIGURES, ...SUBJECTS.person.figures].map(headingOf)),
];

/** A figure that does not apply leaves its cell empty. */
function figureCells(figures: Figure[], counts: Counts): CsvCell[] {
  return FIGURE_HEADINGS.map(
    (heading) => figures.find((figure) => headingOf(figure) === heading)?.valueIn(counts) ?? null,
  );
}

export function figuresTable(period: Period, months: MonthTotals[], shares: Share[]): CsvCell[][] {
  const companyRow = (group: string, part: Period): CsvCell[] => [
    group,
    periodText(part),
    ...figureCells(COMPANY_FIGURES, countsIn(months, part)),
  ];
  return [
    ['By', 'Name', ...FIGURE_HEADINGS],
    companyRow('Company', period),
    ...shares.map(({ kind, name, counts }) => [
      SUBJECTS[kind].name,
      name,
      ...figureCells(SUBJECTS[kind].figures, counts),
    ]),
    ...periodsIn(period, 'day').map((day) => companyRow('Day', day)),
  ];
}
