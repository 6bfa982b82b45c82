// ─── Access rows: conversations and tasks ────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { forMembers, type AccessRows, type Scene } from '../../support/access';
import { addTeam, putTask } from '../../support/chat';

const forTheTeam = { ...forMembers, outsider: 'permission-denied' } as const;

const newTeam = ({ employee, admin }: Scene) => addTeam(randomUUID(), [employee, admin]);

async function inNewTeam<Rest>(scene: Scene, rest: Rest) {
  return { ...rest, conversationId: (await newTeam(scene)).id };
}

async function aboutNewTask<Rest>(scene: Scene, authorId: string, rest: Rest) {
  const team = await newTeam(scene);
  const task = await putTask(team, { authorId, title: 'Order samples' });
  return { ...rest, conversationId: team.id, taskId: task.id };
}

export const rows: AccessRows = {
  openDirectChat: {
    ...forMembers,
    outsider: 'not-found',
    input: ({ admin }) => ({ userId: admin.id }),
  },
  createTeam: {
    ...forMembers,
    outsider: 'not-found',
    input: ({ admin }) => ({ name: 'Sales', userIds: [admin.id] }),
  },
  renameTeam: { ...forTheTeam, input: (scene) => inNewTeam(scene, { name: 'Studio' }) },
  // Nobody can bring in someone from another company, nor can they add themselves.
  addTeamMembers: {
    ...forTheTeam,
    employee: 'not-found',
    input: (scene) => inNewTeam(scene, { userIds: [scene.outsider.id] }),
  },
  removeTeamMember: {
    ...forTheTeam,
    input: (scene) => inNewTeam(scene, { userId: scene.employee.id }),
  },
  muteConversation: { ...forTheTeam, input: (scene) => inNewTeam(scene, { muted: true }) },
  // An outsider is answered, with nothing: see chatSearch.test.ts.
  searchMessages: {
    ...forMembers,
    outsider: 'allowed',
    input: async (scene) => ({
      words: 'oak',
      conversationIds: [(await newTeam(scene)).id],
      before: null,
    }),
  },
  setTaskDone: {
    ...forTheTeam,
    input: (scene) => aboutNewTask(scene, scene.admin.id, { done: true }),
  },
  editTask: {
    ...forTheTeam,
    input: (scene) =>
      aboutNewTask(scene, 'leaver', {
        details: { title: 'Order oak', assigneeId: null, due: null },
        files: [],
      }),
  },
  deleteTask: { ...forTheTeam, input: (scene) => aboutNewTask(scene, 'leaver', {}) },
};
