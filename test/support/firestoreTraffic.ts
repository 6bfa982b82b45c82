// ─── Test support: counts what server code in this process asks of Firestore ───

import { setImmediate as nextTurn } from 'node:timers/promises';

import { Firestore, getFirestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

type Method = (...given: unknown[]) => unknown;

/** Gives the function that puts the method back. */
function wrap(prototype: object, name: string, around: (call: () => any) => unknown) {
  const methods = prototype as Record<string, Method>;
  const real = methods[name];
  methods[name] = function (...given) {
    return around(() => real.apply(this, given));
  };
  return () => void (methods[name] = real);
}

/**
 * Reads and writes are counted as they are billed. Replies are held until all that are under way
 * have come, so `roundTrips` counts the requests that had to wait for each other, commits too.
 */
export async function firestoreTraffic<Result>(work: () => Promise<Result>) {
  const totals = { reads: 0, writes: 0, roundTrips: 0 };
  let wave: { requests: Promise<unknown>[]; over: Promise<void> } | undefined;

  async function untilAllAnswered(requests: Promise<unknown>[]) {
    totals.roundTrips += 1;
    do {
      await Promise.allSettled(requests.splice(0));
      await nextTurn();
    } while (requests.length > 0);
    wave = undefined;
  }

  const inWave = (readsIn: (reply: any) => number) => async (call: () => Promise<unknown>) => {
    const request = call();
    const requests = wave?.requests ?? [];
    requests.push(request);
    await (wave ??= { requests, over: untilAllAnswered(requests) }).over;
    const reply = await request;
    totals.reads += readsIn(reply);
    return reply;
  };
  const reading = inWave((reply) => Math.max(1, reply.length ?? reply.size ?? 1));

  const undos = [
    wrap(Firestore.prototype, 'getAll', reading),
    wrap(Query.prototype, 'get', reading),
    // firebase-admin exports AggregateQuery only as a type.
    wrap(Object.getPrototypeOf(getFirestore().collection('any').count()), 'get', reading),
    wrap(Transaction.prototype, 'get', reading),
    wrap(Transaction.prototype, 'getAll', reading),
    wrap(
      WriteBatch.prototype,
      'commit',
      inWave(() => 0),
    ),
    wrap(Firestore.prototype, 'runTransaction', (call) =>
      call().finally(() => totals.roundTrips++),
    ),
    ...['create', 'set', 'update', 'delete'].map((name) =>
      wrap(WriteBatch.prototype, name, (call) => {
        totals.writes += 1;
        return call();
      }),
    ),
  ];
  try {
    return { result: await work(), ...totals };
  } finally {
    for (const undo of undos) undo();
  }
}
