// ─── Meeting room: the preview, the room or its card ─────────────────────────

import type { ReactNode } from 'react';

import { useRingsInBanner } from '../../../stores/bannerStore';
import { useCallStore } from '../../../stores/callStore';
import type { Visit } from '../../../stores/meetingStore';
import { WaitingToast } from '../../guests/WaitingList';
import { MinimisedMeeting } from './MinimisedMeeting';
import { PreviewScreen } from './PreviewScreen';
import { RoomScreen } from './RoomScreen';

export function VisitScreens({ visit }: { visit: Visit }): ReactNode {
  const ringsInBanner = useRingsInBanner();
  // An open sheet of the room's would otherwise be drawn over a ringing call.
  const isBehindCall = useCallStore(({ calls, minimised }) =>
    calls.some(({ phase }) => (phase === 'ringing' ? !ringsInBanner : !minimised)),
  );

  if (isBehindCall) return null;
  if (visit.joinedAt === null) return <PreviewScreen visit={visit} />;
  if (visit.minimised) {
    return (
      <>
        <MinimisedMeeting visit={visit} since={visit.joinedAt} />
        <WaitingToast meeting={visit.meeting} />
      </>
    );
  }
  return <RoomScreen visit={visit} since={visit.joinedAt} />;
}
