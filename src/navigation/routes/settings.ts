// ─── Routes: settings ────────────────────────────────────────────────────────

import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { OwnDetailsScreen } from '../../screens/settings/OwnDetailsScreen';
import { SupportDeskScreen } from '../../screens/settings/SupportDeskScreen';
import { route } from '../route';

export const settingsRoutes = {
  Profile: route('profile', () => OwnDetailsScreen),
  Devices: route('devices', () => DevicesScreen),
  SupportDesk: route('support', () => SupportDeskScreen),
};
