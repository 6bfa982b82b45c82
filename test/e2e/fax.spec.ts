// ─── App test: writing, reading and tidying faxes ────────────────────────────

import { TEST_NUMBERS } from '#dev/testNumbers';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { lockedPdf, pdfOf, photo } from '../support/fax/documents';
import { addFax, addFaxOffice, faxesListedFor, newestFax } from '../support/fax/faxes';
import { inkIn, inkMapsOf } from '../support/fax/pages';
import {
  asPdf,
  attach,
  pinchOut,
  previewPage,
  recipientField,
  statusShown,
} from '../support/fax/screens';
import { getObject } from '../support/media';
import { wheelUntil } from '../support/wheel';

const RECEIVER = '020 7946 0910';
const SENDING_TIME = { timeout: 60_000 };

async function photos(count: number) {
  const buffer = await photo().resize(300).jpeg().toBuffer();
  return Array.from({ length: count }, (_, index) => ({
    name: `IMG_${2040 + index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
}

test('acceptance 6: 11 photos are refused with the 10-attachment limit, as are other excesses', async ({
  openApp,
}) => {
  const { robin } = await addFaxOffice();
  const page = await openApp(robin, '/messages?segment=fax');
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

  await expect(text(page, 'No faxes yet')).toBeVisible();
  await inspect(page, 'fax-none');
  await button(page, 'Send a fax').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Attach a file or write a cover note.')).toBeVisible();
  await expect(text(page, 'Enter a number.')).toBeVisible();

  await attach(page, 'Photos', await photos(11));
  await recipientField(page).fill(RECEIVER);
  await button(page, 'Send').click();
  await expect(text(page, 'A fax can have at most 10 attachments.')).toBeInViewport();
  await inspect(page, 'fax-too-many');

  await button(page, 'Remove IMG_2040.jpg').click();
  await expect(text(page, 'A fax can have at most 10 attachments.')).toBeHidden();
  await button(page, 'Remove IMG_2041.jpg').click();

  const excesses = [
    [asPdf('Lease.pdf', await pdfOf(195)), 'takes this fax over the limit of 200 pages'],
    [asPdf('Plans.pdf', Buffer.alloc(21e6)), 'takes this fax over the limit of 20 MB'],
    [{ name: 'Prices.csv', mimeType: 'text/csv', buffer: Buffer.from('1') }, 'can’t be faxed'],
  ] as const;
  for (const [file, words] of excesses) {
    await attach(page, 'Files or cloud', [file]);
    await expect(text(page, `“${file.name}” ${words}`)).toBeVisible();
    await button(page, `Remove ${file.name}`).click();
  }
  expect(requests.filter((request) => /signUpload|sendFax/.test(request))).toEqual([]);
});

test('a fax refused after waiting offline keeps its draft, and goes once mended', async ({
  openApp,
}) => {
  test.slow();
  const { robin } = await addFaxOffice();
  const page = await openApp(robin, '/new-fax');
  const agreement = 'Supply agreement, countersigned, with all schedules.pdf';
  await recipientField(page).fill(RECEIVER);
  await field(page, 'Cover note').fill('Chère Zoë, voilà le devis signé.');
  await attach(page, 'Files or cloud', [
    asPdf(agreement, await pdfOf(2)),
    asPdf('Payslip.pdf', await lockedPdf()),
  ]);
  await attach(page, 'Photos', await photos(1));
  await expect(text(page, /^2 pages · /)).toBeVisible();
  await inspect(page, 'fax-new');

  await button(page, 'Move IMG_2040.jpg').click();
  await expect(button(page, 'Move up')).toBeVisible();
  await inspect(page, 'fax-move');
  await button(page, 'Move to the start').click();

  await setAirplaneMode(page.context(), true);
  await button(page, 'Send').click();
  await expect(statusShown(page, 'Queued')).toBeVisible();
  await page.reload();
  await expect(text(page, 'It will be sent when you’re back online.')).toBeVisible();
  await inspect(page, 'fax-offline');

  await setAirplaneMode(page.context(), false);
  await expect(text(page, '“Payslip.pdf” is locked with a password.')).toBeVisible(SENDING_TIME);
  await inspect(page, 'fax-refused');
  await button(page, 'Edit fax').click();
  await expect(recipientField(page)).toHaveValue(RECEIVER);
  await expect(field(page, 'Cover note')).toHaveValue('Chère Zoë, voilà le devis signé.');
  await button(page, 'Remove Payslip.pdf').click();
  await button(page, 'Send').click();

  await expect(statusShown(page, 'Delivered')).toBeVisible(SENDING_TIME);
  await expect(previewPage(page, 'Page 1 of 4')).toBeVisible();
  await inspect(page, 'fax-delivered');

  const faxes = await faxesListedFor(robin);
  expect(faxes).toHaveLength(1);
  const [, photoPage] = await inkMapsOf(await getObject(faxes[0].mediaKey!));
  expect(inkIn(photoPage, { top: 30, bottom: 55 })).toBe(0);
});

test('a fax is previewed before it goes, and Back returns to the form', async ({ openApp }) => {
  test.slow();
  const { robin } = await addFaxOffice();
  const page = await openApp(robin, '/new-fax');
  await button(page, 'Preview').click();
  await expect(text(page, 'Enter a number.')).toBeVisible();

  await recipientField(page).fill(RECEIVER);
  await field(page, 'Cover note').fill('The signed order follows.');
  await attach(page, 'Files or cloud', [
    asPdf('Payslip.pdf', await lockedPdf()),
    asPdf('Order.pdf', await pdfOf(1)),
  ]);
  await button(page, 'Preview').click();
  await expect(text(page, '“Payslip.pdf” is locked with a password.')).toBeVisible(SENDING_TIME);

  await button(page, 'Back').click();
  await expect(field(page, 'Cover note')).toHaveValue('The signed order follows.');
  await button(page, 'Remove Payslip.pdf').click();
  await inspect(page, 'fax-before-preview');
  await button(page, 'Preview').click();
  await expect(previewPage(page, 'Page 1 of 2')).toBeVisible(SENDING_TIME);
  await inspect(page, 'fax-preview');
  expect(await faxesListedFor(robin)).toEqual([]);

  await button(page, 'Send').click();
  await expect(statusShown(page, 'Queued')).toBeVisible();
  await expect.poll(() => faxesListedFor(robin), SENDING_TIME).toMatchObject([{ pages: 2 }]);
});

test('an unsent fax can be discarded', async ({ openApp }) => {
  const { robin } = await addFaxOffice();
  const page = await openApp(robin, '/messages?segment=fax');
  await button(page, 'Send a fax').click();
  await recipientField(page).fill(RECEIVER);
  await field(page, 'Cover note').fill('Please ring me.');
  await setAirplaneMode(page.context(), true);
  await expect(text(page, /^Offline/)).toBeVisible();
  await button(page, 'Send').click();

  await button(page, 'Discard').click();
  await button(page, 'Discard fax').click();
  await expect(text(page, 'No faxes yet')).toBeVisible();
});

test('a fax is read, zoomed, shared, forwarded and deleted, and a failed one retried', async ({
  openApp,
}) => {
  const { robin, sam } = await addFaxOffice();
  const sent = { direction: 'out', remoteE164: TEST_NUMBERS.fax.e164 } as const;
  await addFax(sam, {
    remoteE164: '',
    read: true,
    forwardedBy: 'Maximiliana Wolfeschlegel',
    createdAt: 1.7e12,
  });
  await addFax(sam, { ...sent, status: 'delivered' });
  await addFax(sam, { ...sent, status: 'failed', error: 'The line was busy.' });
  const arrived = await addFax(sam, { pages: 6 });

  const page = await openApp(sam, '/messages?segment=fax');
  await expect(tab(page, 'Fax, 1 unread')).toBeVisible();
  await expect(text(page, 'Your fax number is')).toBeVisible();
  await inspect(page, 'fax-list');
  await text(page, 'Received · 6 pages').click();

  const first = previewPage(page, 'Page 1 of 6');
  await expect(first).toBeVisible();
  await expect(previewPage(page, 'Page 6 of 6')).toHaveCount(0);
  const width = async () => (await first.boundingBox())?.width ?? 0;
  await pinchOut(page);
  await expect.poll(width).toBeGreaterThan(700);
  await button(page, 'Zoom out').click();
  await expect.poll(width).toBeLessThan(500);
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeGreaterThan(550);
  await button(page, 'Full screen').click();
  await inspect(page, 'fax-zoomed');
  await page.mouse.move(200, 300);
  await wheelUntil(page, { y: 9000, timeout: 30_000 }, () =>
    expect(previewPage(page, 'Page 6 of 6')).toBeVisible({ timeout: 2000 }),
  );
  await expect(text(page, 'Page 6 of 6')).toBeVisible();
  await button(page, 'Leave full screen').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share').click(),
  ]);
  const shared = Buffer.concat(await (await download.createReadStream()).toArray());
  expect(shared).toEqual(await getObject(arrived.mediaKey!));

  await button(page, 'Forward').click();
  await text(page, 'Robin Hale').click();
  expect(await newestFax(robin)).toMatchObject({ pages: 6, forwardedBy: sam.displayName });

  await button(page, 'Delete').click();
  await expect(text(page, 'Fax deleted')).toBeVisible();
  await expect(text(page, 'Received · 6 pages')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(text(page, 'Received · 6 pages')).toBeVisible();
  await expect(tab(page, 'Fax, 1 unread')).toBeHidden();

  await text(page, 'Failed · 1 page').click();
  await expect(text(page, 'The line was busy.')).toBeVisible();
  await expect(previewPage(page, 'Page 1 of 1')).toBeVisible();
  await inspect(page, 'fax-failed');
  await button(page, 'Retry').click();
  await expect(statusShown(page, 'Delivered')).toBeVisible(SENDING_TIME);
});
