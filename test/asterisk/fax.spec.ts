// ─── Asterisk test: real fax transmissions that go wrong ─────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { millisecondsInHour } from 'date-fns/constants';
import sharp from 'sharp';

import { BACKGROUND_JOBS } from '#domain/model/job';
import { performAs } from '../support/api';
import { bringBack, takeDown, undoFaults } from '../support/asterisk/faults';
import { eventually } from '../support/eventually';
import { pdfOf } from '../support/fax/documents';
import {
  addFaxOffice,
  faxesListedFor,
  findFax,
  newestFax,
  sendFax,
  settledFax,
} from '../support/fax/faxes';
import { database, passMinute } from '../support/server';
import { expect, test, type Phone } from '../support/telephony/fixtures';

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

async function startTwoPages(trunk: Phone) {
  const { robin, sam, faxNumber } = await addFaxOffice();
  const files = { short: await pdfOf(1), long: await speckledPage() };
  const faxId = await sendFax(robin, faxNumber, files);
  const { outbound } = await trunk.loopBack(faxNumber);
  return { sam, outbound, outcome: () => settledFax(robin, faxId) };
}

/** Gives the job that dials an attempt, once no try holds its lease. */
function untilTried(attemptId: string | null) {
  const jobs = database.collection(BACKGROUND_JOBS.path).where('payload.id', '==', attemptId);
  return eventually(async () => {
    const [job] = (await jobs.get()).docs;
    return job.get('tries') > 0 && job.get('dueAt') < Date.now() && job.ref;
  });
}

test.afterEach(undoFaults);

test('a hang-up or a killed switch after page 1 of 2 fails the fax, and keeps that page', async ({
  trunk,
}) => {
  test.slow();
  const hungUp = await startTwoPages(trunk);
  const killed = await startTwoPages(trunk);
  await delay(FIRST_PAGE_MS);

  await hungUp.outbound.hangUp();
  expect(await hungUp.outcome()).toMatchObject({
    status: 'failed',
    error: 'The call was cut off after page 1 of 2.',
  });
  await newestFax(hungUp.sam);

  await takeDown('switch');
  await bringBack('switch');
  await passMinute();
  await newestFax(killed.sam);
  expect(await killed.outcome()).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('The call was lost'),
  });

  for (const { sam } of [hungUp, killed]) {
    expect(await faxesListedFor(sam)).toMatchObject([
      { pages: 1, error: 'The call was cut off, so pages may be missing.' },
    ]);
  }
  expect(trunk.incoming).toHaveLength(2);
});

test('with the switch down a fax fails after an hour, and its retry is dialled once', async ({
  trunk,
}) => {
  const { robin, faxNumber } = await addFaxOffice();
  await takeDown('switch');
  const faxId = await sendFax(robin, faxNumber, { 'order.pdf': await pdfOf(1) });

  async function reconciledFax() {
    await passMinute();
    return (await findFax(robin, faxId))!;
  }

  const { status, attemptId } = await reconciledFax();
  expect(status).toBe('queued');
  await (await untilTried(attemptId)).update({ createdAt: Date.now() - millisecondsInHour });
  expect(await reconciledFax()).toMatchObject({
    status: 'failed',
    error: 'The phone service could not send it within an hour.',
  });
  await performAs(robin, 'retryFax', { faxId, failedAttemptId: attemptId });
  expect(await reconciledFax()).toMatchObject({ status: 'queued' });

  await untilTried((await reconciledFax()).attemptId);
  await bringBack('switch');
  expect(await reconciledFax()).toMatchObject({ status: 'sending' });
  const ringing = await trunk.nextCall(faxNumber);
  expect(await reconciledFax()).toMatchObject({ status: 'sending' });
  ringing.reject();
  expect(await settledFax(robin, faxId)).toMatchObject({ error: 'The line was busy.' });
  expect(trunk.incoming).toHaveLength(1);
});
