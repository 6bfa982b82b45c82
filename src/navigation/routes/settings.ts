// ─── Routes: settings ────────────────────────────────────────────────────────

import { later } from '../../later/later';
import type { Routes } from '../route';

export type SettingsParams = { Profile: undefined; SupportDesk: undefined };

export const settingsRoutes: Routes<SettingsParams> = {
  Profile: {
    path: 'profile',
    screen: later('OwnDetailsScreen'),
  },
  SupportDesk: {
    path: 'support',
    screen: later('SupportDeskScreen'),
  },
};
