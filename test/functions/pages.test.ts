// ─── Functions test: going through every match of a query ────────────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { companyCollection, type Identified } from '#domain/collection';
import { resumeRows } from '#functions/src/core/bookmarks';
import { findAllRows, forEachCompanyIn } from '#functions/src/core/pages';
import { putRows } from '../support/bulkRows';
import { eventually } from '../support/eventually';

const rowsOf = companyCollection<Identified>(`rows-${randomUUID()}`);
const everywhere = { from: rowsOf('any'), everywhere: true } as const;
const ROW_COUNTS = { alder: 1, birch: 2, cedar: 250 };

beforeAll(async () => {
  for (const [companyId, length] of Object.entries(ROW_COUNTS)) {
    await putRows(
      rowsOf(companyId),
      Array.from({ length }, () => ({ id: randomUUID() })),
    );
  }
});

test('no row is cut off at the end of a page', async () => {
  expect(await findAllRows(everywhere)).toHaveLength(253);
});

test('a company that fails or is slow holds up no other', async () => {
  const seen: Record<string, number> = {};
  await forEachCompanyIn('Counting', everywhere, async (companyId, rows) => {
    if (companyId === 'alder') throw new Error('Its store is down.');
    if (companyId === 'birch') await eventually(() => seen.cedar, 2000);
    seen[companyId] = (seen[companyId] ?? 0) + rows.length;
  });
  expect(seen).toEqual({ birch: 2, cedar: 250 });
});

test('a task that is cut short goes on from its bookmark, and a finished one starts afresh', async () => {
  const task = randomUUID();
  const cedar = { from: rowsOf('cedar') };
  const ids = (await findAllRows(cedar)).map(({ id }) => id);
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => now);

  /** Each row takes a second. */
  async function runFor(seconds: number) {
    const seen = [];
    for await (const { id } of resumeRows(task, cedar)) {
      if (seen.push(id) === seconds) break;
      now += 1000;
    }
    return seen;
  }

  const runs = [await runFor(25), await runFor(Infinity), await runFor(3)];
  clock.mockRestore();
  expect(runs).toEqual([ids.slice(0, 25), ids.slice(20), ids.slice(0, 3)]);
});
