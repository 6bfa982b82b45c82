// ─── Import: which column of a list is taken for what ────────────────────────

import { useMemo, type ReactNode } from 'react';

import { describeColumns, type Columns } from '#domain/import/listColumns';
import type { PreviewedList } from '../../services/import/listImport';
import { Scroller } from '../page/Scroller';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Pane } from '../ui/Pane';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface ImportColumnsProps {
  list: PreviewedList;
  onChange(columns: Columns): void;
}

const LONGEST_EXAMPLE = 40;

export function ImportColumns({
  list: { format, table, headings },
  onChange,
}: ImportColumnsProps): ReactNode {
  const described = useMemo(() => describeColumns(table, headings), [table, headings]);
  const taken = Object.entries(headings.columns);
  const leftOut = described.filter(({ place }) => !taken.some(([, used]) => used === place));
  const choices = [
    ...described.map(({ place, heading, example }) => ({
      value: place,
      label: `“${heading}”`,
      detail: example.slice(0, LONGEST_EXAMPLE),
    })),
    { value: null, label: 'No column' },
  ];

  function choose(column: string, place: number | null): void {
    const others = taken.filter(([other, used]) => other !== column && used !== place);
    onChange(Object.fromEntries(place === null ? others : [...others, [column, place]]));
  }

  return (
    <Scroller>
      <Stack gap="sm">
        {Object.entries(format.columns).map(([column, { title }]) => (
          <ChoiceRow<number | null>
            key={column}
            title={title}
            choices={choices}
            value={described.find(({ place }) => place === headings.columns[column])?.place ?? null}
            onChange={(place) => choose(column, place)}
          />
        ))}
      </Stack>
      {leftOut.length > 0 && (
        <Section title="Left out">
          <Pane>
            <Words tone="quiet">{leftOut.map(({ heading }) => heading).join(', ')}</Words>
          </Pane>
        </Section>
      )}
    </Scroller>
  );
}
