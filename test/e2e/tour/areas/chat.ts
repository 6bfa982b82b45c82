// ─── Tour: chat and tasks ────────────────────────────────────────────────────

import { seed as seedChat } from '#dev/seed/areas/chat';
import { conversationsWithMember } from '#domain/queries/chat';
import { button, field, tab } from '../../../support/app';
import { addTeam, putTask } from '../../../support/chat';
import { attach, holdMessage, someVideo } from '../../../support/chatScreen';
import { findRows } from '../../../support/server';
import type { Area } from '../guide';
import { NAMES } from '../wordyCompany';

const TEAM = 'Hotel and Restaurant Refurbishments';
const TASK = 'Confirm the delivery of 86 square metres of engineered oak with the site manager';

export const chat: Area<Record<'conversationId' | 'teamId' | 'taskId' | 'userId', string>> = {
  async seed(sample) {
    const { amara, tom, priya } = sample.staff;
    await seedChat(sample);
    const team = await addTeam(TEAM, [amara, tom, priya]);
    const joined = await findRows(conversationsWithMember(amara.companyId, amara.id), 10);
    const sales = joined.find(({ name }) => name === 'Sales')!;
    const task = await putTask(sales, { title: TASK, authorId: amara.id, assigneeId: tom.id });
    return { conversationId: sales.id, teamId: team.id, taskId: task.id, userId: tom.id };
  },

  stops: {
    async Conversation({ page, open, see, sheet, press }, { conversationId, teamId }) {
      await tab(page, 'Messages').click();
      await tab(page, 'Chat').click();
      await see(TEAM);
      await open('Say hello', { conversationId: teamId });
      await open('until four', { conversationId });
      await sheet('Attach', 'Attach');
      await field(page, 'Message').fill('@');
      await see(page.getByRole('menu'));
      await field(page, 'Message').clear();
      await press('View Lounge in olive.png', button(page, 'Save or share'));
    },
    async ChatWith({ page, open, see }, { userId }) {
      await open('the forecast', { userId });
      await holdMessage(page, 'the forecast');
      await see('Create task');
      await button(page, 'Close').click();
    },
    async SharedMedia({ page, see, press }) {
      await attach(page, 'Photos and videos', await someVideo(page));
      await see('Site tour.mp4');
      await button(page, 'Send').click();
      await press('Play Site tour.mp4', page.locator('video[controls]'));
    },
    async ChatSearch({ page, open, see }) {
      await open('Find a message');
      await page.getByRole('searchbox').fill('anchorage');
      await see('go ahead with the lounge');
    },
    async SharedFiles({ page, open, see }, { conversationId }) {
      await open(button(page, 'View Lounge in plum.png'), { conversationId });
      await tab(page, 'Files').click();
      await see('Anchorage quote 2041.pdf');
    },
    MyTasks: ({ open }) => open('Approve the Anchorage discount'),
    NewChat: ({ open }) => open(NAMES.idris),
    NewTeam: ({ open }) => open('Only members'),
    async ConversationDetails({ open, scrollTo, sheet }, { teamId }) {
      await open('Rename team', { conversationId: teamId });
      await scrollTo(/^Members$/);
      await sheet('Add people', 'Add people');
    },
    RenameTeam: ({ open }, { teamId }) => open('Team name', { conversationId: teamId }),
    Tasks: ({ open }, { conversationId }) => open(TASK, { conversationId }),
    Task: ({ open }, { conversationId, taskId }) => open('Added by', { conversationId, taskId }),
    async TaskEditor({ open, sheet }, { conversationId, taskId }) {
      await open('Due date', { conversationId, taskId });
      await sheet(/^Assignee/, 'Assignee');
    },
  },
};
