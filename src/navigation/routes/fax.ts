// ─── Routes: faxes ───────────────────────────────────────────────────────────

import { later } from '../../later/later';
import type { Routes } from '../route';

export type FaxParams = {
  NewFax: { draftId?: string } | undefined;
  Fax: { faxId: string };
};

export const faxRoutes: Routes<FaxParams> = {
  NewFax: { path: 'new-fax', screen: later('NewFaxScreen') },
  Fax: { path: 'fax/:faxId', screen: later('FaxScreen') },
};
