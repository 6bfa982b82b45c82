// ─── Calling: the SIP client, which loads beside the first screen ────────────

import { deferred } from '../../utils/onDemand';

export const loadSip = deferred(() => import('./sip/sipClient'));
