// ─── Admin: what saving a receptionist and saving a queue share ──────────────

import { ALWAYS_OPEN, inDateOrder } from '#domain/model/calendar';
import {
  hasClosedHours,
  isPlace,
  type Destination,
  type LineHours,
} from '#domain/model/callHandling';
import { Refusal } from '#domain/refusal';
import { checkDestination } from '../calls/destinations';
import type { Scope } from './changeLog';
import { companyOf, requireDestination } from './lookups';

/** Refuses a place that the company lacks, and a number that its destination policy bars. */
export async function requireReachable(
  scope: Scope,
  destination: Destination,
  field?: string,
): Promise<void> {
  if (isPlace(destination)) await requireDestination(scope, destination);
  if (destination.kind === 'number')
    checkDestination(await companyOf(scope), destination.target, field);
}

/** Checks the fields that send callers on without their pressing a key. */
export async function checkWaysOn<Field extends string>(
  scope: Scope,
  line: { id: string } & Partial<Record<NoInfer<Field>, Destination | null>>,
  fields: Field[],
): Promise<void> {
  for (const field of fields) {
    const destination: Destination | null | undefined = line[field];
    if (destination?.target === line.id) {
      const message = 'Callers would go round in circles. Choose somewhere else.';
      throw new Refusal('invalid-argument', message, { field });
    }
    if (destination) await requireReachable(scope, destination, field);
  }
}

/** Drops what the editor hides, which must not hold up the deletion of what it names. */
export function withHoursAsShown<Line extends LineHours>(line: Line): Line {
  return {
    ...line,
    ...(line.followsCompanyHours ? ALWAYS_OPEN : { holidays: inDateOrder(line.holidays) }),
    ...(!hasClosedHours(line) && { closedGreetingId: null }),
  };
}
