// ─── Admin: the rows of an imported list, each with its fate ─────────────────

import type { ReactNode } from 'react';

import type { BadRow, ImportRow, ReadyRow } from '#domain/admin/importPlan';
import { fixedList } from '../../../hooks/admin/fixedList';
import { LiveList } from '../../list/LiveList';
import type { BlankProps } from '../../ui/Blank';
import { GlyphTile } from '../../ui/GlyphTile';
import { Monogram } from '../../ui/Monogram';
import { Row } from '../../ui/Row';

export interface ListedRow {
  id: string;
  title: string;
  detail: string;
  isBad?: boolean;
}

export function listedAsReady(row: ReadyRow): ListedRow {
  const role = row.role === 'admin' ? ' · Admin' : '';
  const detail = `Ext. ${row.extensionNumber}${role} · ${row.email}`;
  return { id: String(row.line), title: row.displayName, detail };
}

export function listedAsPresent({ line, displayName, email }: ImportRow): ListedRow {
  return { id: String(line), title: displayName, detail: `${email} · Stays as they are` };
}

export function listedAsBad({ line, label, problem }: BadRow): ListedRow {
  return { id: String(line), title: `Row ${line}: ${label}`, detail: problem, isBad: true };
}

export function ImportRows({ rows, empty }: { rows: ListedRow[]; empty: BlankProps }): ReactNode {
  return (
    <LiveList
      tabIndex={0}
      list={fixedList(rows)}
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
