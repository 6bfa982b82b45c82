// ─── Routes: calls ───────────────────────────────────────────────────────────

import type { CallMode } from '#domain/model/user';
import { CallDetailScreen } from '../../screens/calls/CallDetailScreen';
import { MobileNumberScreen } from '../../screens/calls/MobileNumberScreen';
import { MyQueuesScreen } from '../../screens/calls/MyQueuesScreen';
import { RingBackScreen } from '../../screens/calls/RingBackScreen';
import { route } from '../route';

export const callsRoutes = {
  CallDetail: route<{ callLogId: string }>('call/:callLogId', () => CallDetailScreen),
  RingBack: route<{ number: string }>('ring-back/:number', () => RingBackScreen),
  MyQueues: route('my-queues', () => MyQueuesScreen),
  MobileNumber: route<{ modeAfter?: CallMode } | undefined>(
    'my-phone/mobile',
    () => MobileNumberScreen,
  ),
};
