// ─── Admin: loads what an editor is to edit ──────────────────────────────────

import type { ReactNode } from 'react';

import type { Collection } from '../../../domain/collection';
import { useLiveDocument } from '../../hooks/data/useLiveDocument';
import { Pending } from '../list/Pending';
import { Page } from '../page/Page';

interface StoredProps<Row> {
  title: string;
  collection: Collection<Row>;
  /** With none, the editor is given null, and adds something new. */
  id: string | null | undefined;
  children(row: Row | null): ReactNode;
}

export function Stored<Row>({ title, collection, id, children }: StoredProps<Row>): ReactNode {
  const { row, ...status } = useLiveDocument(collection, id);
  if (row || !id) return children(row);
  return (
    <Page title={title}>
      <Pending
        status={status}
        empty={{
          icon: 'trash-outline',
          title: 'This has been deleted',
          hint: 'Go back to the list.',
        }}
      />
    </Page>
  );
}
