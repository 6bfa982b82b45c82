// ─── Routes: contacts ────────────────────────────────────────────────────────

import { ColleagueScreen } from '../../screens/contacts/ColleagueScreen';
import { route } from '../route';

export const contactsRoutes = {
  Colleague: route<{ extensionId: string }>('colleague/:extensionId', () => ColleagueScreen),
};
