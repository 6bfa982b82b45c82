// ─── Handlers: conversations, teams and tasks ────────────────────────────────

import type { chatOperations } from '#domain/api/chat';
import { membershipId, membershipsOf, placeOf, tasksOf } from '#domain/model/chat';
import { refTo, requireRow } from '../core/database';
import type { Handlers } from '../core/handlers';
import { openDirectChat } from './directChats';
import { requireMembership } from './membership';
import { searchMessages } from './search';
import { deleteTask, editTask } from './tasks';
import { addTeamMembers, createTeam, removeTeamMember, renameTeam } from './teams';

export const chatHandlers: Handlers<typeof chatOperations> = {
  async openDirectChat({ userId }, caller) {
    return { conversationId: (await openDirectChat(caller, userId)).id };
  },

  async createTeam(details, caller) {
    return { conversationId: (await createTeam(caller, details)).id };
  },

  renameTeam: ({ conversationId, name }, caller) => renameTeam(caller, conversationId, name),
  addTeamMembers: ({ conversationId, userIds }, caller) =>
    addTeamMembers(caller, conversationId, userIds),
  removeTeamMember: ({ conversationId, userId }, caller) =>
    removeTeamMember(caller, conversationId, userId),

  async muteConversation({ conversationId, muted }, caller) {
    await requireMembership(caller, conversationId);
    const id = membershipId(conversationId, caller.id);
    await refTo(membershipsOf(caller.companyId), id).update({ muted });
  },

  searchMessages,

  async setTaskDone({ conversationId, taskId, done }, caller) {
    const tasks = tasksOf(placeOf(await requireMembership(caller, conversationId)));
    await requireRow('task', tasks, taskId);
    await refTo(tasks, taskId).update({ done });
  },

  editTask,
  deleteTask,
};
