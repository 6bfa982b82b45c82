// ─── Browser test: a long conversation ───────────────────────────────────────

import type { Page, Route } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { placeOf, readMarksOf } from '#domain/model/chat';
import { button, expect, test } from '../support/app';
import { addColleagues, addTeam, inboxShows, putMessage, putMessages } from '../support/chat';
import { bubble, bubbles, CHAT_LIST } from '../support/chatScreen';
import { countingReads, documentsRead } from '../support/documentReads';
import { findRow } from '../support/server';

const HISTORY = 2000;
/** The emulator runs a trigger for each of those, one at a time, before it gets to any later one. */
const BACKLOG_MS = 240_000;
/** In a browser FlashList holds its place by scrolling, which is true to within one short bubble. */
const MOST_DRIFT = 40;

async function scrollToTop(page: Page) {
  await bubbles(page)
    .first()
    .evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
      list.scrollTop = 0;
    });
}

/** Keeps the first request for older messages waiting, in the list that it returns. */
async function holdNextPage(page: Page) {
  const held: Route[] = [];
  await page.route(/Firestore\/Listen/, async (route) => {
    const asksForOlder = route.request().postData()?.includes('startAt');
    if (asksForOlder && held.length === 0) held.push(route);
    else await route.fallback();
  });
  return held;
}

const topOf = async (page: Page, words: string) => (await bubble(page, words).boundingBox())?.y;

test('it opens at the newest message on at most 60 reads, and pages back without a jump', async ({
  openApp,
}) => {
  test.slow();
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const start = Date.UTC(2025, 0, 6, 9);
  await putMessages(
    sales,
    Array.from({ length: HISTORY }, (_, index) => ({
      senderId: index % 3 ? ben.id : ada.id,
      text: `Note ${index + 1}. ${'More detail follows. '.repeat(index % 4)}`,
      sentAt: start + index * 5 * millisecondsInMinute,
    })),
  );
  const page = await openApp(ada, CHAT_LIST, countingReads);
  await expect(button(page, /Sales.*Note 2000/)).toBeVisible();
  const before = await documentsRead(page);

  await button(page, /Sales/).click();
  await expect(bubble(page, 'Note 2000.')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => findRow(readMarksOf(placeOf(sales)), ada.id)).toBeTruthy();
  const opening = (await documentsRead(page)) - before;
  expect(opening).toBeGreaterThan(20);
  expect(opening).toBeLessThanOrEqual(60);

  const held = await holdNextPage(page);
  await expect(async () => {
    await scrollToTop(page);
    await expect(bubble(page, 'Note 1967.')).toBeInViewport({ timeout: 1000 });
    expect(held).toHaveLength(1);
  }).toPass();
  const place = await topOf(page, 'Note 1967.');
  const drift = async () => Math.abs((await topOf(page, 'Note 1967.'))! - place!);
  await held[0].fallback();
  await expect(bubble(page, 'Note 1966.')).toBeAttached();
  await expect.poll(drift).toBeLessThan(MOST_DRIFT);

  await putMessage(sales, { senderId: ben.id, text: 'Just in' });
  await inboxShows(ada, sales, { unreadCount: 1 }, BACKLOG_MS);
  await expect.poll(drift).toBeLessThan(MOST_DRIFT);
  await button(page, 'Go to the newest message').click();
  await expect(bubble(page, 'Just in')).toBeInViewport();
  await inboxShows(ada, sales, { unreadCount: 0 });
  await putMessage(sales, { senderId: ben.id, text: 'And another' });
  await expect(bubble(page, 'And another')).toBeInViewport({ ratio: 1 });
});
