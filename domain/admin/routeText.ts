// ─── Admin: a number's type and route in words ───────────────────────────────

import type { Named } from '../model/callEvent';
import type { NumberRoute, NumberType } from '../model/phoneNumber';
import { isSpare } from './destinationKinds';

export const NUMBER_TYPE_NAMES: Record<NumberType, string> = {
  local: 'Local',
  freephone: 'Freephone',
  nongeographic: 'Non-geographic',
};

export function routeText(route: NumberRoute, target: Named | null): string {
  const targetName = target?.name ?? '…';
  const texts: Record<NumberRoute, string> = {
    none: 'not in use yet',
    extension: `${isSpare(target) ? 'takes messages for' : 'rings'} ${targetName}`,
    receptionist: `answered by ${targetName}`,
    queue: `joins the queue for ${targetName}`,
    rota: `rings whoever is on call for ${targetName}`,
    fax: `receives faxes for ${targetName}`,
    conference: 'for joining meetings by phone',
    carrierAccess: 'for staff calling without internet',
  };
  return texts[route];
}
