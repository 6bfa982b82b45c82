// ─── Routes: calls ───────────────────────────────────────────────────────────

import type { CallMode } from '../../../domain/model/user';
import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

export type CallsParams = {
  CallDetail: { callLogId: string };
  MobileNumber: { modeAfter?: CallMode } | undefined;
};

export const callsRoutes: Routes<CallsParams> = {
  CallDetail: {
    path: 'call/:callLogId',
    screen: onDemand(() => import('../../screens/calls/CallDetailScreen')),
  },
  MobileNumber: {
    path: 'my-phone/mobile',
    screen: onDemand(() => import('../../screens/calls/MobileNumberScreen')),
  },
};
