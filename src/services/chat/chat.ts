// ─── Service: a conversation as one member has it open ───────────────────────

import { conversationTitle } from '#domain/chat/conversations';
import {
  placeOf,
  type Conversation,
  type ConversationPlace,
  type Mention,
} from '#domain/model/chat';

/** Stored with every queued item, because the queue starts before the account has loaded. */
export interface Envelope {
  place: ConversationPlace;
  userId: string;
  title: string;
  /** Set while a direct chat may not exist yet: the first thing sent creates it. */
  startsChatWith: string | null;
}

export interface Wording extends Envelope {
  text: string;
  mentions: Mention[];
}

export interface Chat extends Envelope {
  conversation: Conversation;
}

export function envelopeOf({ place, userId, title, startsChatWith }: Chat): Envelope {
  return { place, userId, title, startsChatWith };
}

export function envelopeFor(userId: string, conversation: Conversation): Envelope {
  const title = conversationTitle(conversation, userId);
  return { place: placeOf(conversation), userId, title, startsChatWith: null };
}
