// ─── Routes: calls ───────────────────────────────────────────────────────────

import type { CallMode } from '#domain/model/user';
import { later } from '../../later/later';
import type { Routes } from '../route';

export type CallsParams = {
  CallDetail: { callLogId: string };
  MobileNumber: { modeAfter?: CallMode } | undefined;
};

export const callsRoutes: Routes<CallsParams> = {
  CallDetail: {
    path: 'call/:callLogId',
    screen: later('CallDetailScreen'),
  },
  MobileNumber: {
    path: 'my-phone/mobile',
    screen: later('MobileNumberScreen'),
  },
};
