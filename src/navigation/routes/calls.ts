// ─── Routes: calls ───────────────────────────────────────────────────────────

import type { CallMode } from '#domain/model/user';
import { CallDetailScreen } from '../../screens/calls/CallDetailScreen';
import { MobileNumberScreen } from '../../screens/calls/MobileNumberScreen';
import { route } from '../route';

export const callsRoutes = {
  CallDetail: route<{ callLogId: string }>('call/:callLogId', () => CallDetailScreen),
  MobileNumber: route<{ modeAfter?: CallMode } | undefined>(
    'my-phone/mobile',
    () => MobileNumberScreen,
  ),
};
