// ─── Meetings: the layer above the navigator ─────────────────────────────────

import type { ReactNode } from 'react';

import { later } from '../../later/later';
import { useMeetingStore } from '../../stores/meetingStore';
import { Guarded } from '../page/Guarded';

const VisitScreens = later('VisitScreens');

export function MeetingLayer(): ReactNode {
  const visit = useMeetingStore((state) => state.visit);
  return <Guarded>{visit && <VisitScreens key={visit.id} visit={visit} />}</Guarded>;
}
