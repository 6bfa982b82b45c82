// ─── Meetings: the camera or shared screen on a connection ───────────────────

import { shallow } from 'zustand/shallow';

import { pictureLimit, screenLimit, type PictureLimit } from '#domain/meetings/picture';
import { followVisit, visitNow, type Route, type Visit } from '../../stores/meetingStore';
import { ownLine } from './ownLine';

/**
 * WebRTC first assumes 300 kbit/s, would shrink the picture to suit, and takes half a minute to grow
 * it back. So it may shrink it only once it has had this long to measure the network.
 */
const MEASURE_FOR_MS = 5000;

interface Picture extends PictureLimit {
  track: MediaStreamTrack | null;
  mayShrink: boolean;
}

function limitFor({ attendees, presences, link, screen }: Visit, route: Route): PictureLimit {
  const limitOf = screen ? screenLimit : pictureLimit;
  if (route === 'direct') return limitOf(attendees.length, true, false);
  // The switch forwards a picture as it comes, and hides a viewer's losses from its sender.
  const isAnyLinkPoor = link === 'poor' || (presences ?? []).some((each) => each.hasPoorLink);
  return limitOf(attendees.length, false, isAnyLinkPoor);
}

async function send(sender: RTCRtpSender, { track, mayShrink, ...limit }: Picture): Promise<void> {
  if (track) {
    const { width = limit.lines, height = limit.lines } = track.getSettings();
    const parameters = sender.getParameters();
    parameters.degradationPreference = mayShrink ? 'maintain-framerate' : 'maintain-resolution';
    for (const encoding of parameters.encodings) {
      encoding.maxBitrate = limit.bitsPerSecond;
      encoding.maxFramerate = limit.framesPerSecond;
      encoding.scaleResolutionDownBy = Math.max(1, Math.min(width, height) / limit.lines);
    }
    await sender.setParameters(parameters);
  }
  if (sender.track !== track) await sender.replaceTrack(track);
}

/** For a connection that has been negotiated. Returns the function that stops it. */
export function feedPicture(id: string, connection: RTCPeerConnection, route: Route): () => void {
  let sent: Picture | undefined;
  let sending = Promise.resolve();
  let measuring: ReturnType<typeof setTimeout> | undefined;

  function finishMeasuring(): void {
    measuring = undefined;
    align();
  }

  function align(): void {
    const visit = visitNow(id);
    const sender = ownLine(connection, 'video')?.sender;
    if (!visit || !sender || connection.connectionState !== 'connected') return;

    const track = (visit.screen ?? visit.camera)?.getVideoTracks()[0] ?? null;
    if (track !== sent?.track) {
      clearTimeout(measuring);
      measuring = setTimeout(finishMeasuring, MEASURE_FOR_MS);
    }
    const mayShrink = measuring === undefined && !visit.screen;
    const picture = { ...limitFor(visit, route), track, mayShrink };
    if (shallow(picture, sent)) return;

    sent = picture;
    // It fails if the connection closes or renegotiates meanwhile; the next change tries again.
    sending = sending.then(() => send(sender, picture)).catch(() => (sent = undefined));
  }

  connection.addEventListener('connectionstatechange', align);
  return followVisit(id, { changed: align });
}
