// ─── Rules test: a reaction is its author's own document ─────────────────────

import {
  placeOf,
  REACTION_EMOJI,
  reactionId,
  reactionsOf,
  type Conversation,
} from '#domain/model/chat';
import { addTeam, putMessage } from '../support/chat';
import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

let team: Conversation;
let messageId: string;
beforeAll(async () => {
  team = await addTeam('Sales', [cast.owner, cast.colleague]);
  messageId = (await putMessage(team, { senderId: cast.colleague.id, text: 'Signed!' })).id;
});

function reactionBy({ id: userId }: { id: string }, changes: object = {}) {
  const id = reactionId(messageId, userId);
  return [
    `${reactionsOf(placeOf(team)).path}/${id}`,
    { id, messageId, userId, emoji: '👍', ...changes },
  ] as const;
}

test.each(REACTION_EMOJI)('only its author reacts with %s', async (emoji) => {
  expect(await whoCanSet(...reactionBy(cast.owner, { emoji }))).toEqual(['owner']);
});

test('only its author changes it or takes it back, and only members read it', async () => {
  const [path, reaction] = reactionBy(cast.owner);
  await database.doc(path).set(reaction);
  expect(await whoCanList(reactionsOf(placeOf(team)).path)).toEqual(['owner', 'colleague']);
  expect(await whoCanUpdate(path, { emoji: '🙏' })).toEqual(['owner']);
  expect(await whoCanDelete(path)).toEqual(['owner']);
});

test('nobody outside the team reacts', async () => {
  expect(await whoCanSet(...reactionBy(cast.admin))).toEqual([]);
});

test('nobody reacts in another’s name, twice to one message, or with words', async () => {
  for (const changes of [
    { userId: cast.colleague.id },
    { messageId: 'another' },
    { emoji: 'Fool' },
    { note: 'More' },
  ]) {
    expect(await whoCanSet(...reactionBy(cast.owner, changes))).toEqual([]);
  }
});
