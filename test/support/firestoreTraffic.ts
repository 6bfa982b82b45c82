// ─── Test support: counts what server code in this process asks of Firestore ───

import { setImmediate as nextTurn } from 'node:timers/promises';

import { Firestore, getFirestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

type Method = (...given: unknown[]) => unknown;

/** Gives the function that puts the method back. */
function wrap(prototype: object, name: string, around: (call: () => any, self: object) => unknown) {
  const methods = prototype as Record<string, Method>;
  const real = methods[name];
  methods[name] = function (...given) {
    return around(() => real.apply(this, given), this);
  };
  return () => void (methods[name] = real);
}

type Send = (request: Promise<any>) => Promise<any>;

/** Counts reads and writes as they are billed. `send` sees each request, and may delay its reply. */
export async function billedTraffic<Result>(
  work: () => Promise<Result>,
  send: Send = (request) => request,
) {
  let reads = 0;
  const writesByBatch = new Map<object, number>();

  async function reading(call: () => Promise<unknown>) {
    const reply = await send(call());
    reads += Math.max(1, reply.length ?? reply.size ?? 1);
    return reply;
  }

  const undos = [
    wrap(Firestore.prototype, 'getAll', reading),
    wrap(Query.prototype, 'get', reading),
    // firebase-admin exports AggregateQuery only as a type.
    wrap(Object.getPrototypeOf(getFirestore().collection('any').count()), 'get', reading),
    wrap(Transaction.prototype, 'get', reading),
    wrap(Transaction.prototype, 'getAll', reading),
    wrap(WriteBatch.prototype, 'commit', (call, batch) =>
      send(call()).catch((error) => {
        writesByBatch.delete(batch);
        throw error;
      }),
    ),
    ...['create', 'set', 'update', 'delete'].map((name) =>
      wrap(WriteBatch.prototype, name, (call, batch) => {
        writesByBatch.set(batch, (writesByBatch.get(batch) ?? 0) + 1);
        return call();
      }),
    ),
  ];
  try {
    const result = await work();
    const writes = [...writesByBatch.values()].reduce((sum, count) => sum + count, 0);
    return { result, reads, writes };
  } finally {
    for (const undo of undos) undo();
  }
}

/**
 * Adds `roundTrips`. Replies are held until all that are under way have come, so it counts the
 * requests that had to wait for each other, commits too.
 */
export async function firestoreTraffic<Result>(work: () => Promise<Result>) {
  let roundTrips = 0;
  let wave: { requests: Promise<unknown>[]; over: Promise<void> } | undefined;

  async function untilAllAnswered(requests: Promise<unknown>[]) {
    roundTrips += 1;
    do {
      await Promise.allSettled(requests.splice(0));
      await nextTurn();
    } while (requests.length > 0);
    wave = undefined;
  }

  const inWave: Send = async (request) => {
    const requests = wave?.requests ?? [];
    requests.push(request);
    await (wave ??= { requests, over: untilAllAnswered(requests) }).over;
    return request;
  };

  const undo = wrap(Firestore.prototype, 'runTransaction', (call) =>
    call().finally(() => roundTrips++),
  );
  return { ...(await billedTraffic(work, inWave).finally(undo)), roundTrips };
}
