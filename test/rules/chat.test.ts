// ─── Rules test: conversations, messages, tasks and marks ────────────────────

import { randomUUID } from 'node:crypto';

import { deleteDoc, doc, serverTimestamp, setDoc, where, type Firestore } from 'firebase/firestore';

import { directChatId } from '#domain/chat/conversations';
import { membershipId, type Conversation } from '#domain/model/chat';
import { performAs } from '../support/api';
import { addTeam, putMessage, putTask } from '../support/chat';
import { castForFile, isAllowed } from '../support/rules';

const MEMBERS = ['owner', 'colleague'];
const PARTS = ['messages', 'tasks', 'readMarks', 'typingMarks'];

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

let team: Conversation;
beforeAll(async () => {
  team = await addTeam('Sales', [cast.owner, cast.colleague]);
});

const inCompany = (path: string) => `companies/${cast.company.id}/${path}`;
const inTeam = (path: string) => inCompany(`conversations/${team.id}/${path}`);

const VALID = {
  messages: () => ({
    senderId: cast.owner.id,
    text: 'Hello',
    mentions: [],
    sentAt: serverTimestamp(),
    editedAt: null,
  }),
  tasks: () => ({
    authorId: cast.owner.id,
    title: 'Send the quote',
    assigneeId: cast.colleague.id,
    due: '2027-02-01',
    done: false,
    createdAt: serverTimestamp(),
  }),
};

const BULK = 'x'.repeat(50_000);
const MENTION = { type: 'user', id: randomUUID(), handle: 'a'.repeat(80) };
const FILE = {
  key: 'k'.repeat(200),
  name: 'n'.repeat(255),
  mime: 'image/png',
  sizeBytes: 1,
  width: 1.5,
  height: null,
};
const FULLEST = {
  mentions: Array(50).fill(MENTION),
  files: Array(10).fill(FILE),
  attachmentKeys: Array(10).fill(FILE.key),
};

function create(
  client: Firestore,
  kind: keyof typeof VALID,
  changes: object = {},
  id = randomUUID(),
) {
  const common = { id, conversationId: team.id, attachmentKeys: [], files: [] };
  return setDoc(doc(client, inTeam(`${kind}/${id}`)), { ...common, ...VALID[kind](), ...changes });
}

describe('reading', () => {
  test.each(PARTS)('only members list its %s', async (part) => {
    expect(await whoCanList(inTeam(part))).toEqual(MEMBERS);
  });

  test('the rest of the company learns only a team’s name', async () => {
    expect(await whoCanGet(inCompany(`conversations/${team.id}`))).toEqual(MEMBERS);
    expect(await whoCanList(inCompany('conversations'))).toEqual([]);
    expect(await whoCanList(inCompany('teamNames'))).toEqual([...MEMBERS, 'admin']);
  });

  test('each lists only the conversations that they are in', async () => {
    const owners = where('memberIds', 'array-contains', cast.owner.id);
    expect(await whoCanList(inCompany('conversations'), owners)).toEqual(['owner']);
  });

  test('an inbox is its owner’s alone', async () => {
    const owners = where('userId', '==', cast.owner.id);
    expect(await whoCanList(inCompany('inbox'), owners)).toEqual(['owner']);
  });

  test('only its pair listen to a direct chat, even before it exists', async () => {
    const chat = inCompany(`conversations/${directChatId(cast.owner.id, cast.colleague.id)}`);
    expect(await whoCanGet(chat)).toEqual(MEMBERS);
    expect(await whoCanList(`${chat}/messages`)).toEqual(MEMBERS);
    const across = inCompany(`conversations/${directChatId(cast.owner.id, cast.outsider.id)}`);
    expect(await whoCanList(`${across}/messages`)).toEqual(['owner']);
  });

  test('someone removed from a team reads none of it', async () => {
    const { id } = await addTeam('Fitting', [cast.owner, cast.colleague]);
    await performAs(cast.owner, 'removeTeamMember', {
      conversationId: id,
      userId: cast.colleague.id,
    });
    for (const part of PARTS) {
      expect(await whoCanList(inCompany(`conversations/${id}/${part}`))).toEqual(['owner']);
    }
  });
});

test('no client writes a conversation, a team’s name or a membership', async () => {
  const entry = `inbox/${membershipId(team.id, cast.owner.id)}`;
  for (const path of [`conversations/${team.id}`, `teamNames/${team.id}`, entry].map(inCompany)) {
    expect(await whoCanUpdate(path, { memberIds: [cast.admin.id] })).toEqual([]);
    expect(await whoCanSet(`${path}-new`, { userId: cast.owner.id })).toEqual([]);
    expect(await whoCanDelete(path)).toEqual([]);
  }
});

describe('messages and tasks', () => {
  test.each([
    ['messages', 'plain text', {}],
    ['messages', '4,000 characters', { text: 'é'.repeat(3000) + '😀'.repeat(500) }],
    ['messages', 'a file alone', { text: '', attachmentKeys: ['key'], files: [{}] }],
    ['messages', '50 mentions and 10 files', FULLEST],
    ['tasks', 'an assignee and a date', {}],
    ['tasks', 'a title alone', { assigneeId: null, due: null }],
  ] as const)('only the author creates %s with %s', async (kind, _what, changes) => {
    expect(await cast.whoCan((client) => create(client, kind, changes))).toEqual(['owner']);
  });

  test.each([
    ['messages', 'no content', { text: '' }],
    ['messages', '4,001 characters', { text: 'a'.repeat(4001) }],
    ['messages', 'a time of their own', { sentAt: new Date(0) }],
    ['messages', 'another conversation’s id', { conversationId: 'other' }],
    ['messages', 'a number of their own', { number: 1 }],
    ['messages', 'the look of a task’s line', { taskId: 'task' }],
    ['messages', 'an unknown field', { pinned: true }],
    ['messages', '11 files', { attachmentKeys: Array(11).fill('key'), files: Array(11).fill({}) }],
    ['messages', '51 mentions', { mentions: Array(51).fill(MENTION) }],
    ['messages', 'a bulky 50th mention', { mentions: FULLEST.mentions.with(49, { handle: BULK }) }],
    ['messages', 'bulk nested in a mention', { mentions: [{ handle: { BULK } }] }],
    ['messages', 'a bulky file name', { attachmentKeys: ['key'], files: [{ name: BULK }] }],
    ['tasks', 'a bulky key', { attachmentKeys: [BULK], files: [{}] }],
    ['tasks', 'a line break in the title', { title: 'Two\nlines' }],
    ['tasks', 'no title', { title: '' }],
    ['tasks', '201 characters', { title: 'a'.repeat(201) }],
    ['tasks', 'a date that is none', { due: 'soon' }],
    ['tasks', 'a stranger as assignee', { assigneeId: 'stranger' }],
  ] as const)('nobody creates %s with %s', async (kind, _what, changes) => {
    expect(await cast.whoCan((client) => create(client, kind, changes))).toEqual([]);
  });

  test('a non-member cannot post under their own name', async () => {
    const { id } = cast.admin;
    expect(await isAllowed(create(cast.clients.admin, 'messages', { senderId: id }))).toBe(false);
    expect(await isAllowed(create(cast.clients.admin, 'tasks', { authorId: id }))).toBe(false);
  });

  test('sending a message again cannot move it', async () => {
    const id = randomUUID();
    await create(cast.clients.owner, 'messages', {}, id);
    expect(await isAllowed(create(cast.clients.owner, 'messages', {}, id))).toBe(false);
  });

  test('the fullest message can still be edited', async () => {
    const id = randomUUID();
    await create(cast.clients.owner, 'messages', FULLEST, id);
    const edit = { text: 'Edited', editedAt: serverTimestamp() };
    expect(await whoCanUpdate(inTeam(`messages/${id}`), edit)).toEqual(['owner']);
  });

  test('only the author edits, and an edit always shows', async () => {
    const message = await putMessage(team, { senderId: cast.owner.id, text: 'Helo' });
    const task = await putTask(team, { authorId: cast.owner.id, title: 'Quote' });
    const edit = { text: 'Hello', editedAt: serverTimestamp() };

    expect(await whoCanUpdate(inTeam(`messages/${message.id}`), edit)).toEqual(['owner']);
    expect(await whoCanUpdate(inTeam(`messages/${message.id}`), { text: 'Quietly' })).toEqual([]);
    expect(await whoCanUpdate(inTeam(`tasks/${task.id}`), { title: 'Invoice' })).toEqual(['owner']);
    expect(await whoCanUpdate(inTeam(`tasks/${task.id}`), { done: true })).toEqual([]);
  });

  test('nobody rewords a task’s line', async () => {
    const line = await putMessage(team, { senderId: cast.owner.id, text: 'Quote', taskId: 'task' });
    const edit = { text: 'Resign', editedAt: serverTimestamp() };
    expect(await whoCanUpdate(inTeam(`messages/${line.id}`), edit)).toEqual([]);
  });

  test.each(['messages', 'tasks'] as const)('only the author deletes %s', async (kind) => {
    let id = randomUUID();
    const deleters = await cast.whoCan(
      (client) => deleteDoc(doc(client, inTeam(`${kind}/${id}`))),
      () => create(cast.clients.owner, kind, {}, (id = randomUUID())),
    );
    expect(deleters).toEqual(['owner']);
  });
});

test('marks are their owner’s, and a read mark moves neither back nor into the future', async () => {
  const { id } = cast.owner;
  const readUpTo = (readAt: number) => whoCanSet(inTeam(`readMarks/${id}`), { id, readAt });

  expect(await readUpTo(2000)).toEqual(['owner']);
  expect(await readUpTo(1000)).toEqual([]);
  expect(await readUpTo(Date.now() + 600_000)).toEqual([]);
  expect(
    await whoCanSet(inTeam(`typingMarks/${id}`), {
      id,
      messageId: 'next',
      typedAt: serverTimestamp(),
    }),
  ).toEqual(['owner']);
});

test('even the fullest message can be a forwarded reply, but what the server adds is the server’s', async () => {
  const allows = (changes: object) => isAllowed(create(cast.clients.owner, 'messages', changes));
  expect(await allows({ ...FULLEST, replyToId: randomUUID(), forwarded: true })).toBe(true);
  expect(
    await allows({
      files: [{ ...FILE, durationSec: 9, waveform: '0954' }],
      attachmentKeys: [FILE.key],
    }),
  ).toBe(true);
  for (const changes of [
    { replyToId: BULK },
    { replyToId: '../other/messages/secret' },
    { forwarded: BULK },
    { quote: { senderId: cast.colleague.id, gist: 'I resign' } },
    { reactions: { [cast.colleague.id]: '👍' } },
    { searchKeys: ['oak'] },
  ]) {
    expect(await allows(changes)).toBe(false);
  }
});
