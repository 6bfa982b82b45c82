// ─── Functions test: rate windows do not pile up ─────────────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { RATE_WINDOWS } from '#domain/model/rateWindow';
import { takeAttempt } from '#functions/src/core/rateLimit';
import { findRow, refTo, runScheduled } from '../support/server';

test('an ended window is removed, and a running one still limits', async () => {
  const ended = refTo(RATE_WINDOWS, randomUUID());
  await ended.set({ used: 1, endsAt: Date.now() - 1 });
  const running = { key: randomUUID(), attempts: 1, windowMs: 3_600_000 };
  await takeAttempt(running);

  await runScheduled('purgeRateWindows');

  expect(await findRow(RATE_WINDOWS, ended.id)).toBeUndefined();
  expect(await takeAttempt(running)).toBe(false);
});
