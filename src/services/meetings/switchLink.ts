// ─── Meetings: taking part through the switch ────────────────────────────────

import type { RTCSession } from 'jssip/lib/RTCSession';

import { SERVICE_CODES } from '../../../domain/switchContract/sipHeaders';
import { changeVisit, followVisit, visitNow, type Visit } from '../../stores/meetingStore';
import { loadSip } from '../calling/loadSip';
import { feed, isHeard } from './feed';
import { legsByLine, withoutVideo } from './switchOffers';

function showPictures(id: string, session: RTCSession): void {
  let legs = new Map<string, string>();

  function publish(): void {
    const pictures: Visit['pictures'] = {};
    for (const { mid, receiver } of session.connection.getTransceivers()) {
      const legId = mid && legs.get(mid);
      if (legId) pictures[legId] = receiver.track;
    }
    changeVisit(id, { pictures });
  }

  // The connection's own copy of an offer drops the labels.
  session.on('sdp', ({ originator, sdp }) => {
    if (originator === 'remote') legs = legsByLine(sdp);
    else publish();
  });
}

function prepareVideo({ id, way }: Visit, session: RTCSession, microphone: MediaStream): void {
  if (way === 'audio') {
    session.on('sdp', (event) => {
      if (event.originator === 'remote') event.sdp = withoutVideo(event.sdp);
    });
    return;
  }
  // A video line from the start lets the camera come and go without a new offer.
  for (const kind of ['audio', 'video']) {
    session.connection.addTransceiver(kind, { direction: 'sendrecv', streams: [microphone] });
  }
  showPictures(id, session);
}

/** Returns the function that stops it. */
function obeyVisit(id: string, session: RTCSession): () => void {
  function hangUp(): void {
    if (!session.isEnded()) session.terminate();
  }

  function changed(visit: Visit): void {
    if (session.isEnded()) return;
    // JsSIP turns the microphone on at every new offer, unless it knows of the mute.
    if (isHeard(visit)) session.unmute({ audio: true });
    else session.mute({ audio: true });
    if (visit.meeting.e2eeOn) hangUp();
  }

  return followVisit(id, { changed, over: hangUp });
}

/** Settles once the session is over, and with it all media to and from the switch. */
export async function runSwitchLink(id: string): Promise<void> {
  const sip = await loadSip();
  const visit = visitNow(id);
  const microphone = visit?.microphone;
  if (!microphone || visit.meeting.e2eeOn) return;

  const stops: (() => void)[] = [];
  await new Promise((ended) => {
    const session = sip.startSession(
      SERVICE_CODES.meeting,
      { meetingId: visit.meeting.id },
      microphone,
      {
        ended,
        // A room in which nobody speaks may send nothing.
        expectsSound: () => false,
        linkChanged: (link) => changeVisit(id, { link }),
        connected() {
          changeVisit(id, { route: 'switch', link: 'good' });
          stops.push(feed(id, session.connection));
        },
      },
    );
    prepareVideo(visit, session, microphone);
    stops.push(obeyVisit(id, session));
  });
  stops.forEach((stop) => stop());
}
