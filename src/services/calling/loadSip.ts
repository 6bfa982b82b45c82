// ─── Calling: the SIP client, fetched once somebody has signed in ────────────

import { deferred } from '../../utils/onDemand';

export const loadSip = deferred(() => import('./sip/sipClient'));
