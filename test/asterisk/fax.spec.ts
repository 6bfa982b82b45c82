// ─── Asterisk test: real fax transmissions that go wrong ─────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import sharp from 'sharp';

import { cause, undoFaults } from '../support/asterisk/faults';
import { pdfOf } from '../support/fax/documents';
import { addFaxOffice, faxesListedFor, newestFax, sendFax, settledFax } from '../support/fax/faxes';
import { runScheduled } from '../support/server';
import { expect, test } from '../support/telephony/fixtures';

/** A modem keeps real time, however slow the machine: a short first page takes 20 to 30 s. */
const FIRST_PAGE_MS = 45_000;

/** Takes minutes to send. */
const speckledPage = () =>
  sharp({
    create: {
      width: 800,
      height: 1100,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', sigma: 80 },
    },
  })
    .png()
    .toBuffer();

test.afterEach(undoFaults);

test('a hang-up after page 1 of 2 is failed, and the recipient is warned', async ({ trunk }) => {
  const { robin, sam, faxNumber } = await addFaxOffice();
  const faxId = await sendFax(robin, faxNumber, {
    short: await pdfOf(1),
    long: await speckledPage(),
  });
  const { outbound } = await trunk.loopBack(faxNumber);
  await delay(FIRST_PAGE_MS);
  await outbound.hangUp();

  expect(await settledFax(robin, faxId)).toMatchObject({
    status: 'failed',
    error: 'The call was cut off after page 1 of 2.',
  });
  expect(await newestFax(sam)).toMatchObject({
    pages: 1,
    error: 'The call was cut off, so pages may be missing.',
  });
});

test('a fax that ends while Functions are down is delivered and received when they return', async ({
  trunk,
}) => {
  const { robin, sam, faxNumber } = await addFaxOffice();
  const faxId = await sendFax(robin, faxNumber, { 'order.pdf': await pdfOf(1) });
  const { outbound, inbound } = await trunk.loopBack(faxNumber);
  await outbound.hearsSound();
  await cause('cutOffFunctions');
  await Promise.all([outbound.ended(60_000), inbound.ended(60_000)]);

  await cause('reconnectFunctions');
  await runScheduled('reconcileCalls');
  expect(await settledFax(robin, faxId)).toMatchObject({ status: 'delivered' });
  await newestFax(sam);
  expect(await faxesListedFor(sam)).toMatchObject([{ pages: 1, error: null }]);
});
