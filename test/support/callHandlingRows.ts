// ─── Test support: hours, queues and menus with ordinary settings ────────────

import { randomUUID } from 'node:crypto';

import type { AnsweringRule } from '#domain/model/answeringRule';
import type { AutoReceptionist, Queue } from '#domain/model/callHandling';
import type { RotaSettings } from '#domain/model/rota';

export const ALWAYS = { days: [1, 2, 3, 4, 5, 6, 7], start: '00:00', end: '00:00' };
export const OFFICE_HOURS = { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

export const ruleFor = (
  extensionId: string,
  details: Partial<AnsweringRule> = {},
): AnsweringRule => ({
  id: randomUUID(),
  extensionId,
  name: 'Always',
  schedule: ALWAYS,
  action: 'ring_all',
  targetE164: null,
  targetId: null,
  ringSeconds: 20,
  priority: 1,
  ...details,
});

export const queueRow = (
  companyId: string,
  details: Partial<Queue> & Pick<Queue, 'overflowBoxId'>,
): Queue => ({
  id: randomUUID(),
  companyId,
  name: 'Sales',
  greetingId: null,
  memberExtensionIds: [],
  strategy: 'simultaneous',
  maxWaitSec: 60,
  overflowAction: 'voicemail',
  ...details,
});

export const receptionistRow = (
  companyId: string,
  details: Partial<AutoReceptionist>,
): AutoReceptionist => ({
  id: randomUUID(),
  companyId,
  name: 'Main menu',
  numberId: null,
  greetingId: null,
  menu: [],
  dialByName: true,
  openingHours: [],
  holidays: [],
  closedGreetingId: null,
  whenClosed: null,
  whenNoChoice: null,
  ...details,
});

/** Its first turn begins on Monday 5 January 2026, at 09:00. */
export const rotaWith = (details: Partial<RotaSettings>): RotaSettings => ({
  id: randomUUID(),
  name: 'Engineers',
  turnExtensionIds: [],
  startsOn: '2026-01-05',
  handOverTime: '09:00',
  swaps: [],
  backupExtensionIds: [],
  ringSeconds: 20,
  ...details,
});
