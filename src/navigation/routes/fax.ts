// ─── Routes: faxes ───────────────────────────────────────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

export type FaxParams = {
  NewFax: { draftId?: string } | undefined;
  Fax: { faxId: string };
};

export const faxRoutes: Routes<FaxParams> = {
  NewFax: { path: 'new-fax', screen: onDemand(() => import('../../screens/fax/NewFaxScreen')) },
  Fax: { path: 'fax/:faxId', screen: onDemand(() => import('../../screens/fax/FaxScreen')) },
};
