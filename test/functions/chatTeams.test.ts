// ─── Functions test: direct chats and teams ──────────────────────────────────

import '../support/environment';

import { conversationsOf, teamNamesOf } from '#domain/model/chat';
import { conversationsWithMember, teamsByHandle } from '#domain/queries/chat';
import { FORMATS } from '#domain/storedFormat';
import { migrateCompany } from '#functions/src/migrations/migrate';
import { performAs } from '../support/api';
import {
  addColleagues,
  addTeam,
  inboxEntry,
  inboxShows,
  openDirectChat,
  putMessage,
  removeFromConversations,
  renameInConversations,
  storedMessages,
} from '../support/chat';
import { addCompany, addEmployee } from '../support/company';
import { findRow, findRows, refTo } from '../support/server';

const DENIED = { code: 'permission-denied' };

test('two people who start a chat at once get one conversation', async () => {
  const { company, ada, ben } = await addColleagues();
  const [hers, his] = await Promise.all([
    performAs(ada, 'openDirectChat', { userId: ben.id }),
    performAs(ben, 'openDirectChat', { userId: ada.id }),
  ]);

  expect(hers).toEqual(his);
  expect(await findRows(conversationsWithMember(company.id, ada.id), 5)).toHaveLength(1);
  expect(await inboxEntry(ada, { id: hers.conversationId })).toMatchObject({
    title: ben.displayName,
  });
});

test('nobody from another company joins, and a direct chat takes no third person', async () => {
  const { ada, ben, cleo } = await addColleagues();
  const stranger = await addEmployee(await addCompany(), '101');
  const chat = await openDirectChat(ada, ben.id);
  const notFound = { code: 'not-found' };

  await expect(performAs(ada, 'openDirectChat', { userId: stranger.id })).rejects.toMatchObject(
    notFound,
  );
  await expect(
    performAs(ada, 'createTeam', { name: 'Sales', userIds: [stranger.id] }),
  ).rejects.toMatchObject(notFound);
  await expect(
    performAs(ada, 'addTeamMembers', { conversationId: chat.id, userIds: [cleo.id] }),
  ).rejects.toMatchObject({ code: 'failed-precondition' });
});

test('members rename a team and change who is in it, and nobody else does', async () => {
  const { company, ada, ben, cleo } = await addColleagues();
  const [sales] = await Promise.all([addTeam('Sales', [ada, ben]), addTeam('Café Crew', [cleo])]);
  const conversationId = sales.id;
  await putMessage(sales, { senderId: ada.id, text: 'Before Cléo came' });

  await expect(
    performAs(cleo, 'addTeamMembers', { conversationId, userIds: [cleo.id] }),
  ).rejects.toMatchObject(DENIED);
  await expect(
    performAs(cleo, 'renameTeam', { conversationId, name: 'Mine' }),
  ).rejects.toMatchObject(DENIED);
  await expect(
    performAs(cleo, 'removeTeamMember', { conversationId, userId: ben.id }),
  ).rejects.toMatchObject(DENIED);
  await expect(performAs(ben, 'renameTeam', { conversationId, name: 'cafe-crew' })).rejects.toThrow(
    'There is already a team called Café Crew.',
  );

  await performAs(ben, 'renameTeam', { conversationId, name: 'Trade Sales' });
  await performAs(ben, 'addTeamMembers', { conversationId, userIds: [cleo.id, ada.id] });
  await performAs(ada, 'removeTeamMember', { conversationId, userId: ben.id });

  expect(await findRow(conversationsOf(company.id), sales.id)).toMatchObject({
    memberIds: [ada.id, cleo.id],
  });
  expect(await findRow(teamNamesOf(company.id), sales.id)).toMatchObject({ handle: 'trade-sales' });
  expect(await inboxEntry(ada, sales)).toMatchObject({ title: 'Trade Sales' });
  await inboxShows(cleo, sales, {
    unreadCount: 0,
    preview: 'Ada: Before Cléo came',
  });
  expect(await inboxEntry(ben, sales)).toBeUndefined();
});

test('a team goes with its last member, and its name is free again', async () => {
  const { ada } = await addColleagues();
  const sales = await addTeam('Sales', [ada]);
  await putMessage(sales, { senderId: ada.id, text: 'Anyone here?' });

  await performAs(ada, 'removeTeamMember', { conversationId: sales.id, userId: ada.id });

  expect(await storedMessages(sales)).toEqual([]);
  const again = await performAs(ada, 'createTeam', { name: 'Sales', userIds: [] });
  expect(again.conversationId).not.toBe(sales.id);
});

test('a chat follows a change of name, and keeps the name of someone who has left', async () => {
  const { company, ada, ben } = await addColleagues();
  const chat = await openDirectChat(ada, ben.id);

  await renameInConversations({ ...ben, displayName: 'Benedict Hale' });
  await removeFromConversations(ben);

  await inboxShows(ada, chat, { title: 'Benedict Hale' });
  expect(await findRow(conversationsOf(company.id), chat.id)).toMatchObject({
    memberIds: [ada.id],
  });
});

test('“C#” and “C++” are different teams, also where the first release stored one', async () => {
  const { company, ada } = await addColleagues();
  const { id } = await addTeam('C++', [ada]);
  await refTo(teamNamesOf(company.id), id).update({ handle: 'c', firstWord: 'c' });
  await migrateCompany(company, FORMATS.teamHandles - 1);

  await addTeam('C#', [ada]);
  await addTeam('C', [ada]);
  const teams = await findRows(teamsByHandle(company.id), 5);
  expect(teams.map(({ handle }) => handle)).toEqual(['c', 'c#', 'c++']);
});
