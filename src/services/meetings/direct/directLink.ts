// ─── Encrypted meetings: taking part without the switch ──────────────────────

import type { IceServer } from '../../../../domain/api/calls';
import { signalsTo } from '../../../../domain/queries/meetings';
import { changeVisit, followVisit, visitNow, type Visit } from '../../../stores/meetingStore';
import { watchPages } from '../../data/pagedListener';
import { Mesh } from './mesh';

const CHECK_EVERY_MS = 4000;
/** Signals stay until the meeting ends, so this allows for many people coming and going. */
const MOST_SIGNALS = 500;
const KEY_KIND: EcKeyGenParams = { name: 'ECDSA', namedCurve: 'P-256' };

function holdsSeat({ id, attendees }: Visit): boolean {
  return attendees.some(({ visitId }) => visitId === id);
}

/** Returns the functions that stop it. */
function drive(mesh: Mesh, { id, meeting, userId }: Visit, end: () => void): (() => void)[] {
  let aligned: Visit | undefined;

  function changed(visit: Visit): void {
    if (visit.attendees === aligned?.attendees && visit.meeting === aligned.meeting) return;
    aligned = visit;
    mesh.align();
  }

  function check(): void {
    const visit = visitNow(id);
    if (visit && holdsSeat(visit)) mesh.align();
    else end();
  }

  const checker = setInterval(check, CHECK_EVERY_MS);
  const signals = watchPages(signalsTo(meeting.companyId, meeting.id, userId, id), MOST_SIGNALS, {
    next: ({ rows }) => mesh.takeSignals(rows),
    fail: end,
  });
  return [followVisit(id, { changed, over: end }), signals.stop, () => clearInterval(checker)];
}

/** Settles when the visit is over, or has lost its seat. */
export async function runDirectLink(id: string, iceServers: IceServer[]): Promise<void> {
  // One key for every connection, so that all devices can work out one security code.
  const certificate = await RTCPeerConnection.generateCertificate(KEY_KIND);
  const visit = visitNow(id);
  if (!visit?.microphone) return;

  // With one transport, the code covers the pictures as well as the sound.
  const configuration: RTCConfiguration = {
    iceServers,
    certificates: [certificate],
    bundlePolicy: 'max-bundle',
  };
  const mesh = new Mesh({ visitId: id, microphone: visit.microphone, configuration });
  changeVisit(id, { route: 'direct' });

  let stops: (() => void)[] = [];
  await new Promise<void>((end) => (stops = drive(mesh, visit, end)));
  stops.forEach((stop) => stop());
  mesh.close();
}
