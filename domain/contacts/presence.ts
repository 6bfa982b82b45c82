// ─── Domain: whether a colleague can take a call ─────────────────────────────

import type { Extension } from '../model/extension';

export type Presence = 'available' | 'onCall' | 'doNotDisturb';

export function presenceOf(extension: Pick<Extension, 'doNotDisturb' | 'liveCallIds'>): Presence {
  if (extension.doNotDisturb) return 'doNotDisturb';
  return extension.liveCallIds.length > 0 ? 'onCall' : 'available';
}
