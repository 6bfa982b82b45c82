// ─── Admin: what still points at something that is to be deleted ─────────────

import { z } from 'zod';

import type { AnsweringRule } from '../model/answeringRule';
import {
  settingsOfQueue,
  type AutoReceptionist,
  type LineHours,
  type Queue,
} from '../model/callHandling';
import type { Company } from '../model/company';
import type { PhoneNumber } from '../model/phoneNumber';
import type { Rota } from '../model/rota';
import type { VoicemailBox } from '../model/voicemail';
import { displayNumber } from '../phoneDisplay';

/** `kind` and `id` name the editor in which the reference can be changed. */
export const referenceSchema = z.object({
  kind: z.enum([
    'rule',
    'extension',
    'number',
    'voicemailBox',
    'receptionist',
    'queue',
    'rota',
    'closure',
    'supportDesk',
    'emergency',
  ]),
  id: z.string(),
  /** For a rule, whose it is. */
  extensionId: z.string().optional(),
  name: z.string(),
  uses: z.array(z.string()),
});
export type Reference = z.infer<typeof referenceSchema>;

/** Everything that might hold a reference. Passing more than that does no harm. */
export interface Referrers {
  company: Company;
  rules: (AnsweringRule & { ownerName: string })[];
  numbers: PhoneNumber[];
  boxes: VoicemailBox[];
  receptionists: AutoReceptionist[];
  queues: Queue[];
  rotas: Rota[];
}

type Link = [target: string | null | undefined, use: string];
type Holder = Omit<Reference, 'uses'> & { links: Link[] };

function closedLinks({ closedGreetingId, whenClosed }: LineHours): Link[] {
  return [
    [closedGreetingId, 'its closed greeting'],
    [whenClosed?.target, 'calls while closed'],
  ];
}

function receptionistHolder(receptionist: AutoReceptionist): Holder {
  return {
    kind: 'receptionist',
    id: receptionist.id,
    name: receptionist.name,
    links: [
      [receptionist.numberId, 'the number it answers'],
      [receptionist.greetingId, 'its welcome greeting'],
      ...receptionist.menu.map(({ target, digit }): Link => [target, `menu key ${digit}`]),
      [receptionist.whenNoChoice?.target, 'callers who press nothing'],
      ...closedLinks(receptionist),
    ],
  };
}

function queueHolder(stored: Queue): Holder {
  const queue = settingsOfQueue(stored);
  return {
    kind: 'queue',
    id: queue.id,
    name: queue.name,
    links: [
      ...queue.memberExtensionIds.map((id): Link => [id, 'answering its calls']),
      [queue.greetingId, 'its greeting'],
      [queue.overflowBoxId, 'its voicemail'],
      [queue.overflowTo?.target, 'forwarding unanswered calls'],
      ...closedLinks(queue),
    ],
  };
}

function rotaHolder({ id, name, memberExtensionIds, boxId }: Rota): Holder {
  const members = memberExtensionIds.map((member): Link => [member, 'being on call']);
  return { kind: 'rota', id, name, links: [...members, [boxId, 'its voicemail']] };
}

/** A personal box is edited with its extension, which is its first member. */
function boxHolder({ id, kind, name, memberExtensionIds, greetingId }: VoicemailBox): Holder {
  const links: Link[] = [
    ...memberExtensionIds.map((member): Link => [member, 'listening to its messages']),
    [greetingId, 'its greeting'],
  ];
  const [ownerId] = memberExtensionIds;
  return kind === 'personal' && ownerId
    ? { kind: 'extension', id: ownerId, name, links }
    : { kind: 'voicemailBox', id, name, links };
}

function ruleHolder(rule: Referrers['rules'][number]): Holder {
  return {
    kind: 'rule',
    id: rule.id,
    extensionId: rule.extensionId,
    name: `${rule.ownerName}: ${rule.name}`,
    links: [
      [rule.targetId, 'sending calls on'],
      [rule.targetE164, 'forwarding calls'],
    ],
  };
}

function numberHolder(number: PhoneNumber): Holder {
  return {
    kind: 'number',
    id: number.id,
    name: displayNumber(number.e164, number.country),
    links: [[number.assignedTo, number.route === 'fax' ? 'its faxes' : 'its calls']],
  };
}

function supportDeskHolder({ id, supportDesk }: Company): Holder {
  return {
    kind: 'supportDesk',
    id,
    name: 'Support desk',
    links: [[supportDesk.extensionId ?? supportDesk.phone, 'calls for help']],
  };
}

function emergencyHolder({ id, emergency }: Company): Holder {
  return {
    kind: 'emergency',
    id,
    name: 'Emergency calls',
    links: [[emergency?.e164, 'the number that they show']],
  };
}

function closureHolder({ id, closure }: Company): Holder {
  return { kind: 'closure', id, name: 'Close now', links: [[closure?.greetingId, 'its message']] };
}

/** `ids` go together, as an extension and its box do, so links among them do not count. */
export function referencesTo(ids: string[], referrers: Referrers): Reference[] {
  const isGoing = (id: Link[0]): boolean => ids.some((going) => going === id);
  const holders = [
    ...referrers.numbers.map(numberHolder),
    ...referrers.receptionists.map(receptionistHolder),
    ...referrers.queues.map(queueHolder),
    ...referrers.rotas.map(rotaHolder),
    ...referrers.boxes.map(boxHolder),
    ...referrers.rules.map(ruleHolder),
    supportDeskHolder(referrers.company),
    emergencyHolder(referrers.company),
    closureHolder(referrers.company),
  ];

  return holders
    .filter(({ id, extensionId }) => !isGoing(id) && !isGoing(extensionId))
    .map(({ links, ...holder }) => ({
      ...holder,
      uses: links.filter(([target]) => isGoing(target)).map(([, use]) => use),
    }))
    .filter(({ uses }) => uses.length > 0);
}
