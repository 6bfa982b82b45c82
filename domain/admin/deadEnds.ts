// ─── Admin: the parts of a set-up that reach nobody ──────────────────────────

import type { Extension } from '../model/extension';
import type { VoicemailBox } from '../model/voicemail';
import { displayNumber } from '../phoneDisplay';
import { referencesTo, type Reference, type Referrers } from './references';

/** `kind` and `id` name the editor in which it can be put right. */
export interface DeadEnd extends Pick<Reference, 'kind' | 'id' | 'name'> {
  problem: string;
}

/** `boxes` are the shared ones and those of the spares. */
export interface SetUp extends Omit<Referrers, 'rules'> {
  spares: Extension[];
}

function flag(
  kind: DeadEnd['kind'],
  problem: string,
  rows: { id: string; name: string }[],
): DeadEnd[] {
  return rows.map(({ id, name }) => ({ kind, id, name, problem }));
}

/** What customers dial comes first. */
export function deadEndsIn({ spares, boxes, queues, rotas, ...entrances }: SetUp): DeadEnd[] {
  const spareIds = new Set<string | null>(spares.map(({ id }) => id));
  const hasNobody = ({ memberExtensionIds }: Pick<VoicemailBox, 'memberExtensionIds'>): boolean =>
    memberExtensionIds.every((id) => spareIds.has(id));

  const unheardBoxes = boxes.filter(hasNobody);
  const unheardBoxIds = new Set(unheardBoxes.map(({ id }) => id));
  const unheardSpares = spares.filter(({ voicemailBoxId }) => unheardBoxIds.has(voicemailBoxId));
  const emptyQueues = queues.filter(hasNobody);
  const unheardQueues = queues.filter(
    (queue) => !hasNobody(queue) && unheardBoxIds.has(queue.overflowBoxId),
  );
  const emptyRotas = rotas.filter(hasNobody);
  const shortRotas = rotas.filter(({ memberExtensionIds }) =>
    memberExtensionIds.some((id) => spareIds.has(id)),
  );
  const emptyMenus = entrances.receptionists.filter(
    ({ menu, whenNoChoice }) => menu.length === 0 && !whenNoChoice,
  );

  const numbers = entrances.numbers.map((number) => ({
    ...number,
    name: displayNumber(number.e164, number.country),
  }));
  const unreadFaxLines = numbers.filter(
    ({ route, assignedTo }) => route === 'fax' && spareIds.has(assignedTo),
  );
  const unroutedNumbers = numbers.filter(({ route }) => route === 'none');
  const voiceNumbers = numbers.filter(({ route }) => route !== 'fax');

  const deadIds = [...unheardBoxes, ...unheardSpares, ...emptyQueues, ...emptyRotas].map(
    ({ id }) => id,
  );
  const waysIn = referencesTo(deadIds, {
    ...entrances,
    numbers: voiceNumbers,
    rules: [],
    boxes: [],
    queues: [],
    rotas: [],
  });

  return [
    ...waysIn.map(({ uses, ...wayIn }) => ({
      ...wayIn,
      problem: `nobody answers ${uses.join(' or ')}`,
    })),
    ...flag('number', 'nobody gets its faxes', unreadFaxLines),
    ...flag('number', 'calls to it don’t connect', unroutedNumbers),
    ...flag('receptionist', 'nobody answers callers who press nothing', emptyMenus),
    ...flag('queue', 'nobody answers its calls', emptyQueues),
    ...flag('rota', 'somebody on it has left', shortRotas),
    ...flag('queue', 'nobody hears its messages', unheardQueues),
    ...flag(
      'voicemailBox',
      'nobody hears its messages',
      unheardBoxes.filter(({ kind }) => kind === 'shared'),
    ),
    ...flag('extension', 'nobody hears its messages', unheardSpares),
  ];
}
