// ─── Call store: reads for one attempt at a change, batched and remembered ───

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Setup } from '#domain/callFlow/flow/flow';
import type { Collection, Query } from '#domain/collection';
import { database, findRows, rowOf, toFirestoreQuery } from '../../core/database';
import { rateWindowId } from '../../core/rateLimit';
import { hashCode } from '../../core/secretCodes';
import { urlForSwitch } from '../../media/objectStore';
import { markOfNumber } from '../../meetings/numberMark';
import { controlOf } from '../../switch/switchControl';

interface Batch {
  paths: string[];
  snapshots: Promise<DocumentSnapshot[]>;
}

export function pathTo(collection: Collection<unknown>, id: string): string {
  return `${collection.path}/${id}`;
}

/** Documents that are asked for in the same turn of the event loop share one round trip. */
export class DocumentReader implements Setup {
  private readonly documents = new Map<string, Promise<DocumentSnapshot>>();
  private readonly lists = new Map<string, Promise<unknown[]>>();
  private batch: Batch | undefined;

  readonly urlOf = urlForSwitch;
  readonly hashCode = hashCode;
  readonly rateWindowId = rateWindowId;
  readonly markOfNumber = markOfNumber;

  conferenceSize(room: string, switchId?: string): Promise<number> {
    return controlOf(switchId).conferenceSize(room);
  }

  snapshotAt(path: string): Promise<DocumentSnapshot> {
    const snapshot = this.documents.get(path) ?? this.joinBatch(path);
    this.documents.set(path, snapshot);
    return snapshot;
  }

  async find<Row>(collection: Collection<Row>, id: string): Promise<Row | undefined> {
    const snapshot = await this.snapshotAt(pathTo(collection, id));
    return snapshot.exists ? rowOf<Row>(snapshot) : undefined;
  }

  list<Row>(query: Query<Row>, limit: number): Promise<Row[]> {
    const key = JSON.stringify([query, limit]);
    const rows = this.lists.get(key) ?? findRows(query, limit);
    this.lists.set(key, rows);
    return rows as Promise<Row[]>;
  }

  async count<Row>(query: Query<Row>): Promise<number> {
    return (await toFirestoreQuery(query).count().get()).data().count;
  }

  private async joinBatch(path: string): Promise<DocumentSnapshot> {
    const { paths, snapshots } = (this.batch ??= this.openBatch());
    const position = paths.push(path) - 1;
    return (await snapshots)[position] as DocumentSnapshot;
  }

  private openBatch(): Batch {
    const paths: string[] = [];
    const snapshots = new Promise((resolve) => setImmediate(resolve)).then(() => {
      this.batch = undefined;
      return database.getAll(...paths.map((path) => database.doc(path)));
    });
    return { paths, snapshots };
  }
}
