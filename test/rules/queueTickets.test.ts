// ─── Rules test: who sees the callers waiting in a queue ─────────────────────

import { orderBy, where } from 'firebase/firestore';

import { queuesOf } from '#domain/model/callHandling';
import { queueTicketsOf } from '#domain/model/queueState';
import { addQueue } from '../support/callHandling';
import { castForFile } from '../support/rules';
import { database, refTo } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

async function addOwnersCaller() {
  const { company, owner } = cast;
  const queue = await addQueue(company, {
    overflowBoxId: owner.extension.voicemailBoxId,
    memberExtensionIds: [owner.extensionId],
  });
  const tickets = queueTicketsOf(company.id).path;
  const path = `${tickets}/${queue.id}`;
  const ticket = { queueId: queue.id, waitingSince: 1, callerNumber: '+447700900123' };
  await database.doc(path).set(ticket);
  const line = [where('queueId', '==', queue.id), orderBy('waitingSince')];
  return { queue, tickets, path, ticket, line };
}

test('a queue’s members and the admins see its line, and nobody else', async () => {
  const { tickets, path, line } = await addOwnersCaller();
  expect(await whoCanGet(path)).toEqual(['owner', 'admin']);
  expect(await whoCanList(tickets, ...line)).toEqual(['owner', 'admin']);
  expect(await whoCanList(tickets)).toEqual(['admin']);
});

test('somebody who leaves the queue stops seeing it', async () => {
  const { queue, tickets, line } = await addOwnersCaller();
  const memberExtensionIds = [cast.colleague.extensionId];
  await refTo(queuesOf(cast.company.id), queue.id).update({ memberExtensionIds });
  expect(await whoCanList(tickets, ...line)).toEqual(['colleague', 'admin']);
});

test('nobody adds, moves or removes a caller', async () => {
  const { path, ticket } = await addOwnersCaller();
  expect(await whoCanSet(`${path}-new`, ticket)).toEqual([]);
  expect(await whoCanUpdate(path, { waitingSince: 0 })).toEqual([]);
  expect(await whoCanDelete(path)).toEqual([]);
});
