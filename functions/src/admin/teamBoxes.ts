// ─── Admin: keeps a queue or a rota and its own voicemail box in step ────────

import { randomUUID } from 'node:crypto';

import type { Queue } from '#domain/model/callHandling';
import { MAX_BOX_MEMBERS, type VoicemailBox } from '#domain/model/voicemail';
import { Refusal } from '#domain/refusal';
import { cancelPinIfAnyoneLeaves } from '../voicemail/pins';
import type { Scope } from './changeLog';
import { writeSharedBox, type MadeFor } from './sharedBoxes';
import { namesakeOf } from './uniqueNames';

type Team = Pick<Queue, 'id' | 'name' | 'memberExtensionIds'>;

/** Returns its id. It is named "Sales 2" if one of `boxes` is "Sales". */
export function addTeamBox(
  scope: Scope,
  boxes: VoicemailBox[],
  { id, name, memberExtensionIds }: Team,
  madeFor: keyof MadeFor,
): string {
  const box = { id: randomUUID(), name, memberExtensionIds, greetingId: null };
  for (let copy = 2; namesakeOf(box, boxes); copy++) box.name = `${name} ${copy}`;
  return writeSharedBox(scope, box, { [madeFor]: id }).id;
}

/** Listeners that an admin added to the box by hand stay. */
function listenersOf(box: VoicemailBox, before: string[], after: string[]): string[] {
  const staying = box.memberExtensionIds.filter((id) => after.includes(id) || !before.includes(id));
  const joining = after.filter((id) => !before.includes(id));
  const listeners = [...new Set([...staying, ...joining])];
  if (listeners.length > MAX_BOX_MEMBERS) {
    const message = `At most ${MAX_BOX_MEMBERS} people can hear “${box.name}”. Take some out of that voicemail box first.`;
    throw new Refusal('resource-exhausted', message, { field: 'memberExtensionIds' });
  }
  return listeners.length > 0 ? listeners : after;
}

export function followTeam(scope: Scope, boxes: VoicemailBox[], before: Team, after: Team): void {
  const box = boxes.find(({ queueId, rotaId }) => (queueId ?? rotaId) === after.id);
  if (!box) return;

  const renamed = { ...box, name: after.name };
  const followsName = box.name === before.name && !namesakeOf(renamed, boxes);
  const memberExtensionIds = listenersOf(box, before.memberExtensionIds, after.memberExtensionIds);
  cancelPinIfAnyoneLeaves(scope.transaction, box, memberExtensionIds);
  writeSharedBox(scope, { ...(followsName ? renamed : box), memberExtensionIds }, box);
}
