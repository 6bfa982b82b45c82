// ─── Navigation: chat and task screens ───────────────────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

type InConversation = { conversationId: string };

export type ChatParams = {
  NewChat: undefined;
  NewTeam: undefined;
  ChatWith: { userId: string };
  Conversation: InConversation;
  ConversationDetails: InConversation;
  RenameTeam: InConversation;
  Tasks: InConversation;
  Task: InConversation & { taskId: string };
  /** With a `messageId`, a new task starts from that message. */
  TaskEditor: InConversation & { taskId?: string; messageId?: string };
  SharedMedia: { mediaKey: string; name: string; mime: string };
};

export const chatRoutes: Routes<ChatParams> = {
  NewChat: { path: 'new-chat', screen: onDemand(() => import('../../screens/chat/NewChatScreen')) },
  NewTeam: { path: 'new-team', screen: onDemand(() => import('../../screens/chat/NewTeamScreen')) },
  ChatWith: {
    path: 'chat-with/:userId',
    screen: onDemand(() => import('../../screens/chat/ChatWithScreen')),
  },
  Conversation: {
    path: 'chat/:conversationId',
    screen: onDemand(() => import('../../screens/chat/ConversationScreen')),
  },
  ConversationDetails: {
    path: 'chat/:conversationId/details',
    screen: onDemand(() => import('../../screens/chat/ConversationDetailsScreen')),
  },
  RenameTeam: {
    path: 'chat/:conversationId/rename',
    screen: onDemand(() => import('../../screens/chat/RenameTeamScreen')),
  },
  Tasks: {
    path: 'chat/:conversationId/tasks',
    screen: onDemand(() => import('../../screens/tasks/TasksScreen')),
  },
  Task: {
    path: 'chat/:conversationId/tasks/:taskId',
    screen: onDemand(() => import('../../screens/tasks/TaskScreen')),
  },
  TaskEditor: {
    path: 'chat/:conversationId/edit-task',
    screen: onDemand(() => import('../../screens/tasks/TaskEditorScreen')),
  },
  SharedMedia: {
    path: 'shared-media',
    screen: onDemand(() => import('../../screens/chat/SharedMediaScreen')),
  },
};
