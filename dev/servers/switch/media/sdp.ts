// ─── Stand-in switch: the few facts that it needs from a session description ───

import { LOOPBACK } from '../../../addresses';
import { FRAME_MS, SAMPLE_RATE } from '../audio/frames';

export const PCMU = 0;

export type Direction = 'sendrecv' | 'sendonly' | 'recvonly' | 'inactive';

export const REPLY_TO: Record<Direction, Direction> = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
};

let version = 0;

export function audioDirection(description: string): Direction {
  const audio = description.split(/^m=/m).find((section) => section.startsWith('audio')) ?? '';
  return (/^a=(sendonly|recvonly|inactive)/m.exec(audio)?.[1] ?? 'sendrecv') as Direction;
}

export function audioPort(description: string): number {
  return Number(/^m=audio (\d+)/m.exec(description)?.[1] ?? 0);
}

export function keyPayloadType(description: string): number | undefined {
  const type = /^a=rtpmap:(\d+) telephone-event\/8000/im.exec(description)?.[1];
  return type ? Number(type) : undefined;
}

/** With no candidates the switch only replies to checks, so it looks up no name by multicast. */
export function withoutCandidates(description: string): string {
  return description.replace(/^a=(candidate:|end-of-candidates).*\r\n/gm, '');
}

/** werift keeps closed sections in the bundle, which Chromium refuses in an answer. */
export function bundlingOnlyOpenSections(description: string): string {
  const open = description.split(/^m=/m).filter((section) => !/^\w+ 0 /.test(section));
  const mids = open.flatMap((section) => /^a=mid:(\S+)/m.exec(section)?.[1] ?? []);
  return description.replace(/^a=group:BUNDLE.*/m, `a=group:BUNDLE ${mids.join(' ')}`);
}

export function plainDescription(port: number, keyType: number, direction: Direction): string {
  version += 1;
  return [
    'v=0',
    `o=- 1 ${version} IN IP4 ${LOOPBACK}`,
    's=-',
    `c=IN IP4 ${LOOPBACK}`,
    't=0 0',
    `m=audio ${port} RTP/AVP ${PCMU} ${keyType}`,
    `a=rtpmap:${PCMU} PCMU/${SAMPLE_RATE}`,
    `a=rtpmap:${keyType} telephone-event/${SAMPLE_RATE}`,
    `a=ptime:${FRAME_MS}`,
    `a=${direction}`,
    '',
  ].join('\r\n');
}
