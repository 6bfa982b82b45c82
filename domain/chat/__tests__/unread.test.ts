// ─── Test: unread counts stay exact, whatever order things happen in ─────────

import fc from 'fast-check';

import type { Conversation, Membership, Message } from '../../model/chat';
import { tallyAfter } from '../numbering';
import { allRead, isUnread, readNumbersWith, unreadCountOf } from '../unread';

/** A conversation whose triggers wait until the test runs them, in any order and again. */
function simulatedChat() {
  const chat = { kind: 'team', memberNames: {} } as Conversation;
  const members: Membership[] = [];
  const messages: Message[] = [];
  const triggers: (() => void)[] = [];
  let now = 0;

  function tally(arrived: Message[], deletedNumber?: number) {
    const after = tallyAfter(chat, { arrived, deletedNumber, newest: messages.at(-1) });
    for (const member of members)
      Object.assign(member, readNumbersWith(chat, member, after.numbered));
    arrived.forEach((message, index) => Object.assign(message, after.numbered[index]));
    Object.assign(chat, after.tally);
  }

  const pick = <Item>(items: Item[], choice: number): Item | undefined =>
    items[choice % items.length];

  const steps = {
    join() {
      members.push({
        userId: `user-${members.length}`,
        readAt: now,
        ...allRead(chat),
      } as Membership);
    },
    send(who: number) {
      const sentAt = ++now;
      const senderId = pick(members, who)!.userId;
      const message = { id: `at-${sentAt}`, senderId, sentAt, text: 'Hi', files: [] } as never;
      messages.push(message);
      triggers.push(() => tally(messages.filter((other) => other === message && !other.number)));
    },
    remove(which: number) {
      const [message] = messages.splice(which % messages.length, 1);
      if (message) triggers.push(() => tally([], message.number));
    },
    read(who: number, which: number) {
      const [member, message] = [pick(members, who)!, pick(messages, which)];
      triggers.push(() => {
        if (!message || message.sentAt <= member.readAt) return;
        member.readAt = message.sentAt;
        const isAll = member.readAt >= (chat.numberedUpTo ?? 0);
        Object.assign(member, isAll ? allRead(chat) : readNumbersWith(chat, member, messages));
      });
    },
    trigger: (which: number) => pick(triggers, which)?.(),
  };
  steps.join();
  steps.join();
  return { chat, members, messages, triggers, steps };
}

test('each member’s count equals the messages of others after their mark', () => {
  const names = fc.constantFrom('send', 'send', 'read', 'remove', 'join', 'trigger', 'trigger');
  const story = fc.array(fc.tuple(names, fc.nat(99), fc.nat(99)), { maxLength: 60, size: 'max' });

  fc.assert(
    fc.property(story, fc.boolean(), (moves, backwards) => {
      const { chat, members, messages, triggers, steps } = simulatedChat();
      for (const [name, one, other] of moves) steps[name](one, other);
      for (const run of backwards ? triggers.toReversed() : triggers) run();

      expect(members.map((member) => unreadCountOf(chat, member))).toEqual(
        members.map((member) => messages.filter((message) => isUnread(message, member)).length),
      );
    }),
    { numRuns: 1000 },
  );
});

test('sending does not mark as read what the sender never saw', () => {
  const { chat, members, triggers, steps } = simulatedChat();
  for (const sender of [0, 0, 1, 0]) steps.send(sender);
  for (const run of triggers) run();
  expect(members.map((member) => unreadCountOf(chat, member))).toEqual([1, 3]);
});
