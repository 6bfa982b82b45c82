// ─── Component: a person's initials, or a team's mark ────────────────────────

import type { ReactNode } from 'react';

import type { Conversation } from '#domain/model/chat';
import { Monogram } from '../ui/Monogram';

interface ConversationAvatarProps {
  kind: Conversation['kind'];
  title: string;
  size?: number;
}

export function ConversationAvatar({ kind, title, size }: ConversationAvatarProps): ReactNode {
  return <Monogram name={title} size={size} icon={kind === 'team' ? 'people' : undefined} />;
}
