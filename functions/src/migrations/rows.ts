// ─── Migrations: going through stored rows, a page at a time ─────────────────

import type { Query } from '#domain/collection';
import { resumePages } from '../core/bookmarks';
import { database, rowOf } from '../core/database';
import { pagesOf } from '../core/pages';

/**
 * Updates each row for which `changesFor` gives something. Such a row is read again in a
 * transaction, so that an edit made meanwhile is not undone. Name a `task` where the rows may be
 * too many for one run.
 */
export async function updateEach<Row>(
  query: Query<Row>,
  changesFor: (row: Row) => Partial<Row> | undefined,
  task?: string,
): Promise<void> {
  for await (const page of task ? resumePages(task, query) : pagesOf(query)) {
    const due = page.filter((document) => changesFor(rowOf<Row>(document)));
    if (due.length === 0) continue;

    await database.runTransaction(async (transaction) => {
      for (const document of await transaction.getAll(...due.map(({ ref }) => ref))) {
        const changes = document.exists && changesFor(rowOf<Row>(document));
        if (changes) transaction.update(document.ref, changes);
      }
    });
  }
}
