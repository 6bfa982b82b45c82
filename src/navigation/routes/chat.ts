// ─── Navigation: chat and task screens ───────────────────────────────────────

import { ChatSearchScreen } from '../../screens/chat/ChatSearchScreen';
import { ChatWithScreen } from '../../screens/chat/ChatWithScreen';
import { ConversationDetailsScreen } from '../../screens/chat/ConversationDetailsScreen';
import { ConversationScreen } from '../../screens/chat/ConversationScreen';
import { NewChatScreen } from '../../screens/chat/NewChatScreen';
import { NewTeamScreen } from '../../screens/chat/NewTeamScreen';
import { RenameTeamScreen } from '../../screens/chat/RenameTeamScreen';
import { SharedFilesScreen } from '../../screens/chat/SharedFilesScreen';
import { SharedMediaScreen } from '../../screens/chat/SharedMediaScreen';
import { MyTasksScreen } from '../../screens/tasks/MyTasksScreen';
import { TaskEditorScreen } from '../../screens/tasks/TaskEditorScreen';
import { TaskScreen } from '../../screens/tasks/TaskScreen';
import { TasksScreen } from '../../screens/tasks/TasksScreen';
import { route } from '../route';

type InConversation = { conversationId: string };

export const chatRoutes = {
  NewChat: route('new-chat', () => NewChatScreen),
  NewTeam: route('new-team', () => NewTeamScreen),
  ChatWith: route<{ userId: string }>('chat-with/:userId', () => ChatWithScreen),
  /** With a `messageId`, it opens at that message. It marks the words of `search`. */
  Conversation: route<InConversation & { messageId?: string; search?: string }>(
    'chat/:conversationId',
    () => ConversationScreen,
  ),
  ConversationDetails: route<InConversation>(
    'chat/:conversationId/details',
    () => ConversationDetailsScreen,
  ),
  ChatSearch: route<Partial<InConversation> | undefined>('chat-search', () => ChatSearchScreen),
  SharedFiles: route<InConversation>('chat/:conversationId/files', () => SharedFilesScreen),
  RenameTeam: route<InConversation>('chat/:conversationId/rename', () => RenameTeamScreen),
  MyTasks: route('my-tasks', () => MyTasksScreen),
  Tasks: route<InConversation>('chat/:conversationId/tasks', () => TasksScreen),
  Task: route<InConversation & { taskId: string }>(
    'chat/:conversationId/tasks/:taskId',
    () => TaskScreen,
  ),
  /** A new task starts from the message with `messageId`, or with `title`. */
  TaskEditor: route<InConversation & { taskId?: string; messageId?: string; title?: string }>(
    'chat/:conversationId/edit-task',
    () => TaskEditorScreen,
  ),
  SharedMedia: route<{ mediaKey: string; name: string; mime: string }>(
    'shared-media',
    () => SharedMediaScreen,
  ),
};
