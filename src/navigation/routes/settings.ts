// ─── Routes: settings ────────────────────────────────────────────────────────

import { NotificationsScreen } from '../../screens/push/NotificationsScreen';
import { PermissionsScreen } from '../../screens/session/PermissionsScreen';
import { DevicesScreen } from '../../screens/settings/DevicesScreen';
import { OwnDetailsScreen } from '../../screens/settings/OwnDetailsScreen';
import { RingCheckScreen } from '../../screens/settings/RingCheckScreen';
import { SupportDeskScreen } from '../../screens/settings/SupportDeskScreen';
import { route } from '../route';

export const settingsRoutes = {
  Profile: route('profile', () => OwnDetailsScreen),
  Devices: route('devices', () => DevicesScreen),
  Notifications: route('my-phone/notifications', () => NotificationsScreen),
  RingCheck: route('ring-check', () => RingCheckScreen),
  Permissions: route('permissions', () => PermissionsScreen),
  SupportDesk: route('support', () => SupportDeskScreen),
};
