// ─── Context: the conversation that a screen belongs to ──────────────────────

import { createContext, use } from 'react';

import type { Chat } from '../services/chat/chat';

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = use(ChatContext);
  if (!chat) throw new Error('useChat needs a ChatGate above it.');
  return chat;
}
