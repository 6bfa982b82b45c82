// ─── Import: the rows of an imported list, each with its fate ────────────────

import type { ReactNode } from 'react';

import type { BadRow } from '#domain/import/listRows';
import { fixedList } from '../../hooks/data/fixedList';
import type { ListedRow } from '../../services/import/listImport';
import { LiveList } from '../list/LiveList';
import type { BlankProps } from '../ui/Blank';
import { GlyphTile } from '../ui/GlyphTile';
import { Monogram } from '../ui/Monogram';
import { Row } from '../ui/Row';

type ShownRow = ListedRow & { isBad?: boolean };

export function listedAsBad({ line, label, problem }: BadRow): ShownRow {
  return { line, title: `Row ${line}: ${label}`, detail: problem, isBad: true };
}

export function ImportRows({ rows, empty }: { rows: ShownRow[]; empty: BlankProps }): ReactNode {
  return (
    <LiveList
      tabIndex={0}
      list={fixedList(rows.map((row) => ({ ...row, id: String(row.line) })))}
      empty={empty}
      renderRow={({ title, detail, isBad }) => (
        <Row
          title={title}
          detail={detail}
          leading={
            isBad ? <GlyphTile name="alert" tone="danger" /> : <Monogram name={title} size={40} />
          }
        />
      )}
    />
  );
}
