// ─── Functions test: rate windows do not pile up ─────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { windowEnd } from '#domain/model/rateWindow';
import { rateWindowFor, takeAttempt } from '#functions/src/core/rateLimit';

test('a window limits until it ends, when Firestore may delete it but need not have', async () => {
  const limit = { key: randomUUID(), attempts: 1, windowMs: 3_600_000 };
  expect([await takeAttempt(limit), await takeAttempt(limit)]).toEqual([true, false]);

  const stored = await rateWindowFor(limit.key).get();
  expect(stored.get('expireAt')).toEqual(Timestamp.fromMillis(stored.get('endsAt')));

  await stored.ref.update(windowEnd(Date.now() - 1));
  expect(await takeAttempt(limit)).toBe(true);
});
