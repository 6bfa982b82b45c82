// ─── Domain: a message's reactions, counted ──────────────────────────────────

import { REACTION_EMOJI, type Message, type ReactionEmoji } from '../model/chat';

export interface ReactionGroup {
  emoji: ReactionEmoji;
  userIds: string[];
}

/** The most chosen first. */
export function groupReactions(reactions: Message['reactions'] = {}): ReactionGroup[] {
  const reactorIds = Object.keys(reactions);
  return REACTION_EMOJI.map((emoji) => ({
    emoji,
    userIds: reactorIds.filter((id) => reactions[id] === emoji),
  }))
    .filter(({ userIds }) => userIds.length > 0)
    .sort((a, b) => b.userIds.length - a.userIds.length);
}
