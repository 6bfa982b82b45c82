// ─── Meetings: sharing the phone's audio with calls ──────────────────────────

import { selectedRouteType, useAudioRouteStore } from '../../stores/audioRouteStore';
import { useCallStore } from '../../stores/callStore';
import { changeVisit, followVisit, type Visit } from '../../stores/meetingStore';
import type { SystemAction } from '../calling/device/systemCall';
import { systemCalls } from '../calling/device/systemCalls';
import { currentCall } from '../calling/machine/call';
import { isHeard } from './soundFeed';
import { leave } from './leaving';

function isTalkingOnPhone(): boolean {
  return currentCall(useCallStore.getState()) !== undefined;
}

/** A phone that is being looked at is not at the ear. A headset is left as it is. */
function preferSpeaker(): void {
  const { routes } = useAudioRouteStore.getState();
  const speaker = routes.find(({ type }) => type === 'Speaker');
  if (!speaker || selectedRouteType(routes) !== 'Phone') return;
  systemCalls.chooseRoute(speaker.name).catch(() => undefined);
}

function obey(action: SystemAction): void {
  if (action.type === 'hangUp') void leave(action.id);
  if (action.type === 'mute') changeVisit(action.id, { micOn: !action.muted });
  if (action.type === 'hold') changeVisit(action.id, { paused: action.held });
}

/** The system treats the meeting as a call, which keeps it alive in the background. */
export function shareDeviceAudio(id: string): void {
  let hasConnected = false;
  let wasTalking = false;

  function followCalls(): void {
    if (isTalkingOnPhone() === wasTalking) return;
    wasTalking = !wasTalking;
    changeVisit(id, { paused: wasTalking });
  }

  function changed(visit: Visit): void {
    for (const track of visit.microphone?.getTracks() ?? []) track.enabled = isHeard(visit);

    const isFirstConnection = visit.route !== null && !hasConnected;
    hasConnected ||= isFirstConnection;
    systemCalls.show({
      id,
      number: '',
      name: visit.meeting.title,
      direction: 'out',
      stage: hasConnected ? 'connected' : 'connecting',
      held: visit.paused,
      muted: !visit.micOn,
      video: visit.way === 'video',
    });
    if (isFirstConnection && visit.way === 'video') preferSpeaker();
  }

  const stops = [
    useCallStore.subscribe(followCalls),
    systemCalls.onAction(obey),
    () => systemCalls.end(id),
  ];
  followCalls();
  followVisit(id, { changed, over: () => stops.forEach((stop) => stop()) });
}
