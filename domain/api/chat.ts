// ─── API: conversations, teams and tasks ─────────────────────────────────────

import { z } from 'zod';

import { handleOf } from '../chat/handles';
import type { SearchPage } from '../chat/messageIndex';
import { MAX_SEARCHED_CONVERSATIONS, MAX_SHARED_FILES, MAX_TEAM_MEMBERS } from '../model/chat';
import { sharedFileSchema, taskDetailsSchema } from '../schemas/chat';
import { idField, nameField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export const TEAM_IS_FULL = `A team can have at most ${MAX_TEAM_MEMBERS} people.`;

/** Firestore holds no later time. */
const LATEST_INSTANT = Date.UTC(9999, 11, 31);

const teamNameField = nameField.refine(
  (name) => handleOf(name) !== '',
  'Include a letter or a digit, so that the team can be mentioned.',
);
const peopleField = z.array(idField).max(MAX_TEAM_MEMBERS, TEAM_IS_FULL);
const inConversation = z.object({ conversationId: idField });
const aTask = inConversation.extend({ taskId: idField });
const fileLabelField = z.string().max(500);
const filesField = z
  .array(sharedFileSchema.extend({ name: fileLabelField, mime: fileLabelField }))
  .max(MAX_SHARED_FILES);

export const chatOperations = {
  openDirectChat: {
    access: 'member',
    input: z.object({ userId: idField }),
    output: returns<{ conversationId: string }>(),
  },
  createTeam: {
    access: 'member',
    input: z.object({ name: teamNameField, userIds: peopleField }),
    output: returns<{ conversationId: string }>(),
  },
  renameTeam: { access: 'member', input: inConversation.extend({ name: teamNameField }) },
  addTeamMembers: { access: 'member', input: inConversation.extend({ userIds: peopleField }) },
  /** Removing oneself is leaving. */
  removeTeamMember: { access: 'member', input: inConversation.extend({ userId: idField }) },
  muteConversation: { access: 'member', input: inConversation.extend({ muted: z.boolean() }) },
  /** It passes over any conversation that the caller is not in. */
  searchMessages: {
    access: 'member',
    input: z.object({
      words: z.string().max(200),
      conversationIds: z.array(idField).max(MAX_SEARCHED_CONVERSATIONS),
      before: z.number().int().min(0).max(LATEST_INSTANT).nullable(),
    }),
    output: returns<SearchPage>(),
  },
  setTaskDone: { access: 'member', input: aTask.extend({ done: z.boolean() }) },
  /** These two are for a task whose author has left. An author writes their own directly. */
  editTask: {
    access: 'member',
    input: aTask.extend({ details: taskDetailsSchema, files: filesField }),
  },
  deleteTask: { access: 'member', input: aTask },
} satisfies Operations;
