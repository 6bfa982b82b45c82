// ─── Test support: setting up how a company's calls are handled ──────────────

import './environment';

import { randomUUID } from 'node:crypto';

import { companyScope } from '#domain/mediaKeys';
import { answeringRulesOf } from '#domain/model/answeringRule';
import { greetingsOf, musicOnHoldOf, type Greeting } from '#domain/model/audio';
import { queuesOf, receptionistsOf } from '#domain/model/callHandling';
import { COMPANIES, type Company } from '#domain/model/company';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { performAs } from './api';
import { queueRow, receptionistRow, ruleFor } from './callHandlingRows';
import { addNumber, type Employee } from './company';
import { addToneClip } from './media';
import { refTo } from './server';

let lastLink: Promise<unknown> = Promise.resolve();

/** One at a time: the emulator locks a whole collection for a query, so several would deadlock. */
export async function linkDesk(employee: Employee) {
  const link = lastLink.then(() => performAs(employee, 'linkDeskPhone', {}));
  lastLink = link.catch(() => undefined);
  const { account, password } = await link;
  return { username: account, password };
}

export const changeExtension = ({ companyId, extensionId }: Employee, to: Partial<Extension>) =>
  refTo(extensionsOf(companyId), extensionId).update(to);

export async function addRule(employee: Employee, details: Parameters<typeof ruleFor>[1]) {
  const rule = ruleFor(employee.extensionId, details);
  await refTo(answeringRulesOf(employee.companyId), rule.id).set(rule);
}

/** The queue comes with a number, `e164`, that leads to it. */
export async function addQueue(
  { id: companyId }: Company,
  details: Parameters<typeof queueRow>[1],
) {
  const queue = queueRow(companyId, details);
  await refTo(queuesOf(companyId), queue.id).set(queue);
  const routing = { route: 'queue', assignedTo: queue.id, label: 'Sales line' } as const;
  return { ...queue, e164: (await addNumber({ companyId, ...routing })).e164 };
}

/** The receptionist comes with a number, `e164`, that leads to it. */
export async function addReceptionist(
  { id: companyId }: Company,
  details: Parameters<typeof receptionistRow>[1],
) {
  const menu = receptionistRow(companyId, details);
  await refTo(receptionistsOf(companyId), menu.id).set(menu);
  const routing = { route: 'receptionist', assignedTo: menu.id, label: 'Main number' } as const;
  return { ...menu, e164: (await addNumber({ companyId, ...routing })).e164 };
}

export async function addToneGreeting(
  company: Company,
  kind: Greeting['kind'],
  hertz: number,
  seconds?: number,
) {
  const id = randomUUID();
  const clip = await addToneClip(companyScope(company.id), hertz, seconds);
  const greeting = { ...clip, id, kind, name: 'Tone', ownerId: company.id };
  await refTo(greetingsOf(company.id), id).set(greeting);
  return id;
}

export async function addToneMusic({ id: companyId }: Company, hertz: number) {
  const id = randomUUID();
  const clip = await addToneClip(companyScope(companyId), hertz);
  await refTo(musicOnHoldOf(companyId), id).set({ ...clip, id, companyId, name: 'Tone' });
  await refTo(COMPANIES, companyId).update({ defaultMusicOnHoldId: id });
}
