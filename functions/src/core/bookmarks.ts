// ─── Core: work that outlasts one run of a function ──────────────────────────

import { addWeeks } from 'date-fns/addWeeks';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Query } from '#domain/collection';
import { BOOKMARKS } from '#domain/model/bookmark';
import { database, refTo, rowOf } from './database';
import { pagesOf } from './pages';

/** A run that is cut short repeats about this much work. */
const MARK_EVERY_MS = 10_000;

/** Gives the items in turn, starting after those that an earlier run of `task` finished. */
export async function* resume<Item>(
  task: string,
  itemsAfter: (place: string | undefined) => AsyncIterable<Item> | Iterable<Item>,
  placeOf: (item: Item) => string | undefined,
): AsyncGenerator<Item> {
  const bookmark = refTo(BOOKMARKS, task);
  let place = (await bookmark.get()).data()?.place;
  let markedAt = performance.now();

  for await (const item of itemsAfter(place)) {
    yield item;
    const reached = placeOf(item);
    if (!reached || performance.now() - markedAt < MARK_EVERY_MS) continue;
    place = reached;
    markedAt = performance.now();
    await bookmark.set({ place, expireAt: addWeeks(Date.now(), 1) });
  }
  if (place) await bookmark.delete();
}

/** If the document at `path` has gone, its place in the order is unknown, so this starts again. */
async function* pagesAfter<Row>(
  query: Query<Row>,
  path: string | undefined,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const last = path ? await database.doc(path).get() : undefined;
  yield* pagesOf(query, last?.exists ? last : undefined);
}

export function resumePages<Row>(
  task: string,
  query: Query<Row>,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  return resume(
    task,
    (path) => pagesAfter(query, path),
    (page) => page.at(-1)?.ref.path,
  );
}

/** For rows that are each so much work that a whole page might not fit in one run. */
export async function* resumeRows<Row>(task: string, query: Query<Row>): AsyncGenerator<Row> {
  async function* documentsAfter(path?: string): AsyncGenerator<QueryDocumentSnapshot> {
    for await (const page of pagesAfter(query, path)) yield* page;
  }
  for await (const document of resume(task, documentsAfter, ({ ref }) => ref.path)) {
    yield rowOf<Row>(document);
  }
}
