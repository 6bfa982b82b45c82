// ─── Test support: an app's leg in the video room, as signalling alone ───────

import { randomUUID } from 'node:crypto';

import { LOOPBACK } from '#dev/addresses';
import type { Meeting } from '#domain/model/meeting';
import { meetingEndpointOf } from '#domain/switchContract/endpoints';
import { INTENT_HEADER, SERVICE_CODES } from '#domain/switchContract/sipHeaders';
import { legsByLine } from '#src/services/meetings/switchOffers';
import { performAs } from './api';
import type { Person } from './company';
import { takeSeat } from './meetings';
import { sipUri } from './telephony/phoneCall';
import { newDialog, openSipSocket } from './telephony/sipSocket';

const CODECS = { audio: '0 PCMU/8000', video: '96 VP8/90000' };
const FINGERPRINT = Array(32).fill('AB').join(':');

interface Line {
  kind: keyof typeof CODECS;
  mid: string;
  direction: string;
  isOpen: boolean;
}

const OWN_LINES: Line[] = [
  { kind: 'audio', mid: '0', direction: 'sendrecv', isOpen: true },
  { kind: 'video', mid: '1', direction: 'sendrecv', isOpen: true },
];

function describe(lines: Line[]) {
  const bundle = lines.filter(({ isOpen }) => isOpen).map(({ mid }) => mid);
  const sections = lines.flatMap(({ kind, mid, direction, isOpen }) => [
    `m=${kind} ${isOpen ? 9 : 0} UDP/TLS/RTP/SAVPF ${parseInt(CODECS[kind], 10)}`,
    `c=IN IP4 ${LOOPBACK}`,
    'a=ice-ufrag:none',
    'a=ice-pwd:noPacketsAreEverExchanged',
    `a=fingerprint:sha-256 ${FINGERPRINT}`,
    'a=setup:active',
    'a=rtcp-mux',
    `a=mid:${mid}`,
    `a=rtpmap:${CODECS[kind]}`,
    `a=${direction}`,
  ]);
  const head = ['v=0', `o=- 1 ${Date.now()} IN IP4 ${LOOPBACK}`, 's=-', 't=0 0'];
  return [...head, `a=group:BUNDLE ${bundle.join(' ')}`, ...sections, ''].join('\r\n');
}

function answerTo(offer: string) {
  const [, ...sections] = offer.split(/^m=/m);
  return describe(
    sections.map((section) => ({
      kind: section.startsWith('audio') ? 'audio' : 'video',
      mid: /^a=mid:(\S+)/m.exec(section)?.[1] ?? '',
      direction: section.includes('a=sendonly') ? 'recvonly' : 'sendrecv',
      isOpen: !/^\w+ 0 /.test(section),
    })),
  );
}

/** Only Asterisk takes an app's leg over UDP. */
export async function joinWithoutMedia(person: Person, meeting: Meeting) {
  const [{ account, password }] = await Promise.all([
    performAs(person, 'openLine', { deviceId: randomUUID() }),
    takeSeat(person, meeting),
  ]);
  let offer = '';
  const socket = await openSipSocket(0, { username: account, password }, (request) => {
    const isOffer = request.method === 'INVITE';
    if (isOffer) offer = request.body;
    if (request.method !== 'ACK')
      socket.respond(request, 200, undefined, isOffer ? answerTo(offer) : undefined);
  });

  const dialog = newDialog(
    `<${sipUri(meetingEndpointOf(account))}>`,
    sipUri(SERVICE_CODES.meeting),
  );
  const headers = { [INTENT_HEADER]: `meetingId=${meeting.id}` };
  const { status } = await socket.request(dialog, 'INVITE', { headers, sdp: describe(OWN_LINES) });
  if (status !== 200) throw new Error(`The leg was refused with ${status}.`);

  return { picturesOffered: () => legsByLine(offer).size, close: socket.close };
}
