// ─── Browser test: a long conversation ───────────────────────────────────────

import type { Page, Route } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { conversationsOf } from '#domain/model/chat';
import { button, expect, inspect, test, text } from '../support/app';
import {
  addColleagues,
  addTeam,
  inboxShows,
  inboxEntry,
  putMessage,
  putMessages,
  putUnheardMessages,
} from '../support/chat';
import { bubble, bubbles, CHAT_LIST, say } from '../support/chatScreen';
import { countingReads, documentsRead } from '../support/documentReads';
import { refTo } from '../support/server';
import { wheelUntil } from '../support/wheel';

const HISTORY = 2000;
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
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const start = Date.UTC(2025, 0, 6, 9);
  await putUnheardMessages(
    sales,
    Array.from({ length: HISTORY - 1 }, (_, index) => ({
      senderId: index % 3 ? ben.id : ada.id,
      text: `Note ${index + 1}. ${'More detail follows. '.repeat(index % 4)}`,
      sentAt: start + index * 5 * millisecondsInMinute,
    })),
  );
  // The history is older than the team's members, so it needs no numbers.
  await refTo(conversationsOf(sales.companyId), sales.id).update({ numberedUpTo: Date.now() });
  await putMessage(sales, { senderId: ben.id, text: `Note ${HISTORY}.` });
  const page = await openApp(ada, CHAT_LIST, countingReads);
  await expect(button(page, /Sales.*Note 2000/)).toBeVisible();
  const before = await documentsRead(page);

  await button(page, /Sales/).click();
  await expect(bubble(page, 'Note 2000.')).toBeInViewport({ ratio: 0.9 });
  await inboxShows(ada, sales, { unreadCount: 0 });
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
  await inboxShows(ada, sales, { unreadCount: 1 });
  await expect.poll(drift).toBeLessThan(MOST_DRIFT);
  await button(page, 'Go to the newest message').click();
  await expect(bubble(page, 'Just in')).toBeInViewport();
  await inboxShows(ada, sales, { unreadCount: 0 });
  await putMessage(sales, { senderId: ben.id, text: 'And another' });
  await expect(bubble(page, 'And another')).toBeInViewport({ ratio: 0.9 });
});

test('it opens at the first of 50 unread, or at any message, and counts only what was seen', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const joinedAt = Date.now() - 60 * millisecondsInMinute;
  const sales = await addTeam('Sales', [ada, ben], joinedAt);
  await putMessages(
    sales,
    Array.from({ length: 80 }, (_, index) => ({
      id: `note-${index + 1}`,
      senderId: ben.id,
      text: `Note ${index + 1}.`,
      sentAt: joinedAt + (index - 29) * 1000,
    })),
  );
  const page = await openApp(ada, CHAT_LIST);
  const unread = async () => (await inboxEntry(ada, sales))!.unreadCount;

  await button(page, /Sales, 50 unread/).click();
  await expect(text(page, 'New messages')).toBeInViewport();
  await expect(bubble(page, 'Note 31.')).toBeInViewport({ ratio: 0.9 });
  await expect.poll(unread).toBeLessThan(50);
  expect(await unread()).toBeGreaterThan(25);
  await inspect(page, 'chat-first-unread');

  await bubble(page, 'Note 35.').hover();
  await wheelUntil(page, { y: 500 }, () =>
    expect(bubble(page, 'Note 80.')).toBeInViewport({ ratio: 0.9, timeout: 300 }),
  );
  await putMessage(sales, { senderId: ben.id, text: 'Just in' });
  await expect(bubble(page, 'Just in')).toBeInViewport();
  await inboxShows(ada, sales, { unreadCount: 0, preview: 'Ben: Just in' });

  await page.goto(`/chat/${sales.id}?messageId=note-20`);
  await expect(bubble(page, 'Note 20.')).toBeInViewport({ ratio: 0.9 });
  await say(page, 'Caught up');
  await expect(bubble(page, 'Caught up')).toBeInViewport();
  await expect(bubble(page, 'Just in')).toBeInViewport();
});
