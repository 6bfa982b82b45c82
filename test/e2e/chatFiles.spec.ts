// ─── Browser test: photos, videos and files in a conversation ────────────────

import { writeFileSync } from 'node:fs';

import { localUrl } from '#dev/addresses';
import { MEGABYTE } from '#domain/mediaKeys';
import { button, expect, field, inspect, test } from '../support/app';
import { addColleagues, addTeam, storedMessages } from '../support/chat';
import {
  attach,
  bubbles,
  expectVideoToPlay,
  NOT_SENT,
  say,
  someDocument,
  somePhoto,
  someVideo,
  ticks,
} from '../support/chatScreen';

const MEDIA_STORE = `${localUrl('media')}/**`;

/** An MP4 box that players skip, to make a short film large. */
function padding(bytes: number) {
  const box = Buffer.alloc(bytes);
  box.writeUInt32BE(bytes);
  box.write('free', 4);
  return box;
}

test('an upload is cancelled, fails and is retried, and a colleague opens the files', async ({
  openApp,
}) => {
  const { ada, cleo } = await addColleagues();
  const sales = await addTeam('Sales', [ada, cleo]);
  const page = await openApp(cleo, `/chat/${sales.id}`);
  await attach(page, 'Photos and videos', await somePhoto());
  await attach(page, 'Files', await someDocument());

  await page.route(MEDIA_STORE, () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest(MEDIA_STORE), say(page, 'The concept and the quote')]);
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await button(page, 'Cancel upload').click();
  await expect(bubbles(page)).toHaveCount(0);
  await expect(field(page, 'Message')).toHaveValue('The concept and the quote');
  await inspect(page, 'chat-attached');

  await page.route(MEDIA_STORE, (route) => route.abort(), { times: 1 });
  await button(page, 'Send').click();
  await expect(button(page, NOT_SENT)).toBeVisible();
  await inspect(page, 'chat-not-sent');
  await button(page, NOT_SENT).click();
  await expect(ticks(page, 'The concept', 'Sent')).toBeVisible();
  expect(await storedMessages(sales)).toHaveLength(1);

  const adas = await openApp(ada, `/chat/${sales.id}`);
  const [download] = await Promise.all([
    adas.waitForEvent('download'),
    button(adas, /Open Anchorage/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Anchorage quote 2041.pdf');
  await inspect(adas, 'chat-files');
  await adas.route(MEDIA_STORE, (route) => route.abort());
  await adas.reload();
  await button(adas, 'View Lounge concept.png').click();
  await expect(button(adas, 'Try again')).toBeVisible();
  await adas.unroute(MEDIA_STORE);
  await button(adas, 'Try again').click();
  await expect(adas.locator('img[alt="Lounge concept.png"]')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await inspect(adas, 'chat-photo');
});

test('a video over 50 MB is compressed on the device, and plays', async ({ openApp }) => {
  const { ada } = await addColleagues();
  const sales = await addTeam('Sales', [ada]);
  const page = await openApp(ada, `/chat/${sales.id}`);
  const { name, buffer } = await someVideo(page);
  const path = test.info().outputPath(name);
  writeFileSync(path, Buffer.concat([buffer, padding(51 * MEGABYTE)]));

  await attach(page, 'Photos and videos', path);
  await say(page, 'A walk round the site');
  await expect(ticks(page, 'A walk round', 'Sent')).toBeVisible();

  const [{ files }] = await storedMessages(sales);
  expect(files[0].sizeBytes).toBeLessThan(MEGABYTE);
  await button(page, `Play ${name}`).click();
  await expectVideoToPlay(page);
});
