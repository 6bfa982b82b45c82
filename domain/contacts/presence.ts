// ─── Domain: whether a colleague can take a call ─────────────────────────────

import type { Extension } from '../model/extension';

export type Presence = 'available' | 'onCall' | 'doNotDisturb' | 'signedOut';

/** Undefined when nobody holds the extension, or it is not yet known whether they have a phone. */
export function presenceOf(extension: Extension): Presence | undefined {
  if (extension.doNotDisturb) return 'doNotDisturb';
  if (extension.liveCallIds.length > 0) return 'onCall';
  if (!extension.userId) return undefined;
  if (extension.hasApp || extension.deskDeviceId) return 'available';
  return extension.hasApp === false ? 'signedOut' : undefined;
}
