// ─── Calls: guessing what a new call will read, to fetch it all at once ──────

import { internationalReading } from '#domain/carrierNumbers';
import { customerNumbersOf } from '#domain/model/customer';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { e164Field } from '#domain/schemas/fields';
import { TRUNK, type EventOf } from '#domain/switchContract/events';
import { pathTo } from './store/documentReader';

const MAX_SOURCES = 10_000;

/** Only paths are remembered, never contents, so a wrong guess costs a read and nothing else. */
const lastReads = new Map<string, string[]>();

function sourceOf({ account, to }: EventOf<'start'>): string {
  return account === TRUNK ? to : account;
}

/** The last call looked up its own outside party among the customers, and this one has another. */
function withOutsideParty(path: string, { account, from, to }: EventOf<'start'>): string[] {
  const [, companyId = ''] = path.split('/');
  const customerNumbers = customerNumbersOf(companyId);
  if (!path.startsWith(customerNumbers.path)) return [path];

  const e164 = internationalReading(account === TRUNK ? from : to);
  return e164 ? [pathTo(customerNumbers, e164)] : [];
}

/** What the last call from this phone, or to this number, read; and the number dialled now. */
export function likelyReads(event: EventOf<'start'>): string[] {
  const paths = lastReads.get(sourceOf(event)) ?? [];
  const remembered = paths.flatMap((path) => withOutsideParty(path, event));
  const dialled = e164Field.safeParse(event.to).data;
  return dialled ? [...remembered, pathTo(PHONE_NUMBERS, dialled)] : remembered;
}

export function rememberReads(event: EventOf<'start'>, paths: Iterable<string>): void {
  if (lastReads.size >= MAX_SOURCES) lastReads.clear();
  lastReads.set(sourceOf(event), [...paths]);
}
