// ─── Browser test: searching one's conversations ─────────────────────────────

import type { Page } from '@playwright/test';

import { setAirplaneMode } from '../support/airplaneMode';
import { performAs } from '../support/api';
import { button, expect, inspect, test, text } from '../support/app';
import { addColleagues, addTeam, putHistory } from '../support/chat';
import { bubble, CHAT_LIST, storedOnDevice } from '../support/chatScreen';

const search = (page: Page, words: string) => page.getByRole('searchbox').fill(words);

test('a search jumps to an old match and marks it, says what it sees offline, and forgets a team that was left', async ({
  openApp,
}) => {
  const { ada, ben, cleo } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const fitting = await addTeam('Fitting', [ada, ben]);
  const merger = await addTeam('Merger', [ada, cleo]);
  const later = Array.from({ length: 40 }, (_, count) => `Order ${count} is ready`);
  await putHistory(sales, ada, ['The Café Noir wants oak', ...later]);
  await putHistory(fitting, ada, ['Meet at the cafe', '明日の会議室は三階です']);
  await putHistory(merger, ada, ['We are buying the café']);

  const page = await openApp(ben, CHAT_LIST);
  await button(page, 'Search').click();
  await search(page, '会議');
  await expect(page.getByTestId('match')).toHaveText(['会議']);
  await search(page, 'CAFE');
  await expect(page.getByTestId('match')).toHaveText(['cafe', 'Café']);
  await inspect(page, 'chat-search');

  await button(page, /Noir wants oak/).click();
  const match = bubble(page, 'Noir wants oak').getByTestId('match');
  await expect(match).toHaveText('Café');
  await expect(match).toBeInViewport();
  await inspect(page, 'chat-search-match');
  await button(page, 'Back').click();

  await setAirplaneMode(page.context(), true);
  await search(page, 'order 39');
  await expect(text(page, /The rest need a connection/)).toBeVisible();
  await expect(button(page, /39 is ready/)).toBeVisible();
  await inspect(page, 'chat-search-offline');

  await performAs(ada, 'removeTeamMember', { conversationId: sales.id, userId: ben.id });
  await setAirplaneMode(page.context(), false);
  await expect(text(page, 'No messages found')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('39 is ready');
  await setAirplaneMode(page.context(), true);
  await expect(text(page, 'Nothing found so far')).toBeVisible();
});
