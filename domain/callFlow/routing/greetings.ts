// ─── Call flow: a recorded greeting as a sound ───────────────────────────────

import { companyScope, isInScope, type MediaScope } from '../../mediaKeys';
import { greetingsOf } from '../../model/audio';
import type { LocalSound, Sound } from '../../switchContract/steps';
import { findOwn, type Flow } from '../flow/flow';

/**
 * Undefined when there is none to play. A user writes their own greeting documents, so the file
 * must lie in the company's audio or in `scopes`: naming somebody's voicemail does not play it.
 * The caller hears `stock` if the file does not reach the switch in time.
 */
export async function greetingSounds(
  flow: Flow,
  greetingId: string | null,
  stock: LocalSound[],
  scopes: MediaScope[] = [],
): Promise<Sound[] | undefined> {
  const { companyId } = flow.call;
  const greeting = await findOwn(flow, greetingsOf, greetingId);
  if (!greeting) return undefined;

  const allowed = [companyScope(companyId), ...scopes];
  if (!allowed.some((scope) => isInScope(greeting.mediaKey, scope))) return undefined;
  return [{ url: await flow.setup.urlOf(greeting.mediaKey, companyId), stock }];
}
