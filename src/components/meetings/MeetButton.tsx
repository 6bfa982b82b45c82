// ─── Meetings: meeting a conversation's people now ───────────────────────────

import type { ReactNode } from 'react';

import { MAX_INVITEES } from '#domain/meetings/limits';
import { useAccount } from '../../context/AccountContext';
import { useChat } from '../../context/ChatContext';
import { useAction } from '../../hooks/data/useAction';
import type { Chat } from '../../services/chat/chat';
import { sendText } from '../../services/chat/messaging';
import { meetNow } from '../../services/meetings/meetNow';
import { askUser } from '../../stores/questionStore';
import { RoundButton } from '../ui/RoundButton';

async function meetIn(chat: Chat): Promise<void> {
  const { kind, memberIds } = chat.conversation;
  const isTeam = kind === 'team';
  const question = {
    title: `Meet with ${chat.title}?`,
    detail: 'Everybody in the team gets a link as soon as you join.',
    confirmLabel: 'Start meeting',
  };
  if (isTeam && !(await askUser(question))) return;

  // A team too large to invite by name still gets the link.
  const inviteeIds = memberIds.length > MAX_INVITEES ? [] : memberIds;
  await meetNow({
    inviteeIds,
    topic: isTeam ? `${chat.title} meeting` : undefined,
    sendLink: (link) => sendText(chat, `Join my meeting: ${link}`),
  });
}

export function MeetButton(): ReactNode {
  const { company } = useAccount();
  const chat = useChat();
  const { run, busy } = useAction(meetIn);
  if (!company.conferencing) return null;
  return <RoundButton icon="videocam-outline" label="Meet" busy={busy} onPress={() => run(chat)} />;
}
