// ─── Routes: faxes ───────────────────────────────────────────────────────────

import { FaxScreen } from '../../screens/fax/FaxScreen';
import { NewFaxScreen } from '../../screens/fax/NewFaxScreen';
import { route } from '../route';

export const faxRoutes = {
  NewFax: route<{ draftId?: string; to?: string } | undefined>('new-fax', () => NewFaxScreen),
  Fax: route<{ faxId: string }>('fax/:faxId', () => FaxScreen),
};
