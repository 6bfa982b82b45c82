// ─── Admin: loads what an editor is to edit ──────────────────────────────────

import type { ReactNode } from 'react';

import type { Collection, Identified } from '#domain/collection';
import { useLiveDocument } from '../../hooks/data/useLiveDocument';
import { MissingPage, wasDeleted } from '../page/MissingPage';

interface StoredProps<Row> {
  title: string;
  collection: Collection<Row>;
  /** With none, the editor is given null, and adds something new. */
  id: string | null | undefined;
  children(row: Row | null): ReactNode;
}

export function Stored<Row extends Identified>({
  title,
  collection,
  id,
  children,
}: StoredProps<Row>): ReactNode {
  const { row, ...status } = useLiveDocument(collection, id);
  if (row || !id) return children(row);
  return <MissingPage title={title} status={status} empty={wasDeleted(title.toLowerCase())} />;
}
