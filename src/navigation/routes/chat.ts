// ─── Navigation: chat and task screens ───────────────────────────────────────

import { later } from '../../later/later';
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
  NewChat: { path: 'new-chat', screen: later('NewChatScreen') },
  NewTeam: { path: 'new-team', screen: later('NewTeamScreen') },
  ChatWith: {
    path: 'chat-with/:userId',
    screen: later('ChatWithScreen'),
  },
  Conversation: {
    path: 'chat/:conversationId',
    screen: later('ConversationScreen'),
  },
  ConversationDetails: {
    path: 'chat/:conversationId/details',
    screen: later('ConversationDetailsScreen'),
  },
  RenameTeam: {
    path: 'chat/:conversationId/rename',
    screen: later('RenameTeamScreen'),
  },
  Tasks: {
    path: 'chat/:conversationId/tasks',
    screen: later('TasksScreen'),
  },
  Task: {
    path: 'chat/:conversationId/tasks/:taskId',
    screen: later('TaskScreen'),
  },
  TaskEditor: {
    path: 'chat/:conversationId/edit-task',
    screen: later('TaskEditorScreen'),
  },
  SharedMedia: {
    path: 'shared-media',
    screen: later('SharedMediaScreen'),
  },
};
