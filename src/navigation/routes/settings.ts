// ─── Routes: settings ────────────────────────────────────────────────────────

import { OwnDetailsScreen } from '../../screens/settings/OwnDetailsScreen';
import { SupportDeskScreen } from '../../screens/settings/SupportDeskScreen';
import { route } from '../route';

export const settingsRoutes = {
  Profile: route('profile', () => OwnDetailsScreen),
  SupportDesk: route('support', () => SupportDeskScreen),
};
