// ─── Meetings: taking part through the switch ────────────────────────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import type { Admission } from '#domain/api/meetings';
import { SERVICE_CODES } from '#domain/switchContract/sipHeaders';
import { changeVisit, followVisit, visitNow, type Visit } from '../../stores/meetingStore';
import { moveLineTo, startSession } from '../calling/sip/sipClient';
import { canGainCameraLine, mustLendCameraLine, untilLineIsTaken } from './cameraLines';
import { feedPicture } from './pictureFeed';
import { remotePicture } from './remotePicture';
import { feedSound, isHeard } from './soundFeed';
import { legsByLine, withoutVideo } from './switchOffers';

function showPictures(id: string, session: RTCSession): void {
  let legs = new Map<string, string>();

  function publish(): void {
    const switchPictures: Visit['switchPictures'] = {};
    for (const { mid, receiver } of session.connection.getTransceivers()) {
      const legId = mid && legs.get(mid);
      if (legId) switchPictures[legId] = remotePicture(session.connection, receiver.track);
    }
    changeVisit(id, { switchPictures });
  }

  // The connection's own copy of an offer drops the labels.
  session.on('sdp', ({ originator, sdp }) => {
    if (originator === 'remote') legs = legsByLine(sdp);
    else publish();
  });
}

function declineVideo(session: RTCSession): void {
  session.on('sdp', (event) => {
    if (event.originator === 'remote') event.sdp = withoutVideo(event.sdp);
  });
}

/** With every codec on every line, a full room's offer would be more than the switch will read. */
function offerOnlyVp8({ connection }: RTCSession): void {
  const codecs = RTCRtpReceiver.getCapabilities('video')?.codecs ?? [];
  const vp8 = codecs.filter(({ mimeType }) => mimeType === 'video/VP8');
  connection.addEventListener('track', ({ track, transceiver }) => {
    if (track.kind === 'video') transceiver.setCodecPreferences(vp8);
  });
}

/** A video line from the start lets the camera come and go without a new offer. */
function addCameraLine({ connection }: RTCSession, microphone: MediaStream): void {
  for (const kind of ['audio', 'video']) {
    connection.addTransceiver(kind, { direction: 'sendrecv', streams: [microphone] });
  }
}

/** Returns the function that stops it. */
function obeyVisit(id: string, session: RTCSession, { lacksCameraLine }: Admission): () => void {
  function hangUp(): void {
    if (!session.isEnded()) session.terminate();
  }

  function changed(visit: Visit): void {
    if (session.isEnded()) return;
    // JsSIP turns the microphone on at every new offer, unless it knows of the mute.
    if (isHeard(visit)) session.unmute({ audio: true });
    else session.mute({ audio: true });
    // A line comes or goes only with a new leg, which the visit dials once this one has ended.
    const mustRedial = lacksCameraLine ? canGainCameraLine(visit) : mustLendCameraLine(visit);
    if (visit.meeting.e2eeOn || mustRedial) hangUp();
  }

  return followVisit(id, { changed, over: hangUp });
}

/** Settles once the session is over, and with it all media to and from the switch. */
export async function runSwitchLink(id: string, admission: Admission): Promise<void> {
  await moveLineTo(admission.socketUrl);
  const visit = visitNow(id);
  const microphone = visit?.microphone;
  if (!microphone || visit.meeting.e2eeOn) return;

  const isInRoom = visit.way === 'video';
  const hasCameraLine = isInRoom && !admission.lacksCameraLine;
  const stops: (() => void)[] = [];
  await new Promise((ended) => {
    const session = startSession(
      SERVICE_CODES.meeting,
      { meetingId: visit.meeting.id },
      microphone,
      {
        ended,
        linkChanged: (link) => changeVisit(id, { link }),
        connected() {
          changeVisit(id, { route: 'switch', link: 'good' });
          stops.push(feedSound(id, session.connection));
          if (hasCameraLine) stops.push(feedPicture(id, session.connection, 'switch'));
        },
      },
    );
    if (hasCameraLine) addCameraLine(session, microphone);
    if (isInRoom) {
      offerOnlyVp8(session);
      showPictures(id, session);
    } else {
      declineVideo(session);
    }
    stops.push(obeyVisit(id, session, admission));
  });
  stops.forEach((stop) => stop());

  const latest = visitNow(id);
  if (latest && mustLendCameraLine(latest)) await untilLineIsTaken(id);
}
