// ─── Browser: the size of what the dialpad waits for ─────────────────────────

import { gzipSync } from 'node:zlib';

import { expect, test } from '../support/app';

const BUDGET_BYTES = 650_000;

test('the page and the SIP client fit the first load’s budget', async ({ request }) => {
  const read = async (path: string) => (await request.get(path, { failOnStatusCode: true })).text();
  const scriptsIn = (source: string) => source.match(/\/_expo\/static\/js\/[\w/-]+\.js/g) ?? [];

  const first = await Promise.all(scriptsIn(await read('/')).map(read));
  const sipClient = first.flatMap(scriptsIn).find((path) => path.includes('/sipClient-'))!;
  const sizes = [...first, await read(sipClient)].map((source) => gzipSync(source).length);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(BUDGET_BYTES);
});
