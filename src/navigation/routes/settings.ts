// ─── Routes: settings ────────────────────────────────────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

export type SettingsParams = { Profile: undefined; SupportDesk: undefined };

export const settingsRoutes: Routes<SettingsParams> = {
  Profile: {
    path: 'profile',
    screen: onDemand(() => import('../../screens/settings/OwnDetailsScreen')),
  },
  SupportDesk: {
    path: 'support',
    screen: onDemand(() => import('../../screens/settings/SupportDeskScreen')),
  },
};
