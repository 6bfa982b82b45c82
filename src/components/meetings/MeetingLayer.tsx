// ─── Meetings: the layer above the navigator ─────────────────────────────────

import type { ReactNode } from 'react';

import { useMeetingStore } from '../../stores/meetingStore';
import { onDemand } from '../../utils/onDemand';
import { Guarded } from '../page/Guarded';

const VisitScreens = onDemand(() => import('./room/VisitScreens'));

export function MeetingLayer(): ReactNode {
  const visit = useMeetingStore((state) => state.visit);
  return <Guarded>{visit && <VisitScreens key={visit.id} visit={visit} />}</Guarded>;
}
