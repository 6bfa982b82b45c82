// ─── Test: items that were queued before 0.2.0 ───────────────────────────────

import { changeDocument } from '../../data/documents';
import { perform } from '../../server';
import { senderOf } from '../senders';

jest.mock('firebase/firestore', () => ({}));
jest.mock('../../../config/appServices', () => ({}));
jest.mock('../../data/documents', () => ({ changeDocument: jest.fn() }));
jest.mock('../../media/localFiles', () => ({}));
jest.mock('../../server', () => ({ perform: jest.fn() }));

const account = {
  user: { id: 'robin', companyId: 'alder', extensionId: 'ext' },
  company: { id: 'alder' },
  extension: { id: 'ext', voicemailBoxId: 'box' },
};
const chat = {
  place: { companyId: 'alder', conversationId: 'sales' },
  userId: 'robin',
  title: 'Sales',
};
const words = { ...chat, text: 'Hello', mentions: [] };
const task = { ...chat, details: { title: 'Ring back' }, files: [], keptFiles: [] };
const operation = (name, input) => ['operation', { name, input }];

test.each([
  ['message', { ...words, files: [] }, 'create messages/item'],
  ['messageEdit', { ...words, messageId: 'm' }, 'patch messages/m'],
  ['messageDeletion', { ...chat, messageId: 'm' }, 'remove messages/m'],
  ['readMark', { ...chat, readAt: 5 }, 'create readMarks/robin'],
  ['task', task, 'create tasks/item'],
  ['taskEdit', { ...task, taskId: 't' }, 'patch tasks/t'],
  ['taskDeletion', { ...chat, taskId: 't' }, 'remove tasks/t'],
  ['fax', { to: '+442079460910', files: [], author: account.user }, 'create faxes/item'],
  ['answeringRules', { companyId: 'alder', put: [], remove: ['r'] }, 'remove answeringRules/r'],
  ['preferences', { userId: 'robin', changes: { blockedNumbers: [] } }, 'patch users/robin'],
  ['displayName', { userId: 'robin', displayName: 'Robin' }, 'patch users/robin'],
  [...operation('markVoicemail', { voicemailId: 'v', read: true }), 'patch voicemails/v'],
  [...operation('markFax', { faxId: 'f', marks: { read: true } }), 'patch faxes/f'],
  [...operation('setCallHandling', { doNotDisturb: true }), 'patch extensions/ext'],
  [...operation('chooseGreeting', { greetingId: null }), 'patch voicemailBoxes/box'],
  [...operation('muteConversation', { conversationId: 'sales' }), 'patch inbox/sales.robin'],
])('a stored %s (%#) shows on its row', (kind, payload, expected) => {
  const [{ type, path, id }] = senderOf(kind).changes(payload, {
    id: 'item',
    queuedAt: 1,
    account,
  });
  expect(`${type} ${path.split('/').at(-1)}/${id}`).toBe(expected);
});

test('a stored operation and a whole list of blocked numbers go out as they were queued', async () => {
  await senderOf('operation').send({ name: 'markFax', input: { faxId: 'f' } });
  expect(perform).toHaveBeenCalledWith('markFax', { faxId: 'f' });

  await senderOf('preferences').send({ userId: 'robin', changes: { blockedNumbers: ['+44'] } });
  expect(changeDocument).toHaveBeenCalledWith({ path: 'users' }, 'robin', {
    'preferences.blockedNumbers': ['+44'],
  });
});
