// ─── Direct connections: taking part in an encrypted meeting ─────────────────

import type { Admission } from '#domain/api/meetings';
import { changeVisit, followVisit, ownSeat, visitNow } from '../../../stores/meetingStore';
import { isConnected, useNetworkStore } from '../../../stores/networkStore';
import { Mesh } from './mesh';
import type { PeerLink } from './peerLink';
import { securityCodeOf } from './securityCode';
import { reportUnreachable } from './unreachable';

/** Long enough for a seat that was just taken to show. */
const CHECK_SEAT_EVERY_MS = 4000;
const KEY_KIND: EcKeyGenParams = { name: 'ECDSA', namedCurve: 'P-256' };

function untilUnseated(id: string): Promise<void> {
  return new Promise((settle) => {
    const checker = setInterval(check, CHECK_SEAT_EVERY_MS);
    const stopFollowing = followVisit(id, { over: check });

    function check(): void {
      const visit = visitNow(id);
      if (visit && ownSeat(visit)) return;
      clearInterval(checker);
      stopFollowing();
      settle();
    }
  });
}

/** Settles when the visit is over, or has lost its seat. */
export async function runEncryptedLink(id: string, { iceServers }: Admission): Promise<void> {
  // One key for every connection, so that all devices can work out one security code.
  const certificate = await RTCPeerConnection.generateCertificate(KEY_KIND);
  const visit = visitNow(id);
  if (!visit?.microphone) return;
  let latest: (PeerLink | undefined)[] | undefined;

  async function publish(links: (PeerLink | undefined)[]): Promise<void> {
    latest = links;
    const [first, ...rest] = links.flatMap((link) => link?.fingerprints ?? []);
    // While this device reaches the server, the trouble is the others', and their tiles say so.
    const isCutOff = !first && !isConnected(useNetworkStore.getState());
    changeVisit(id, { link: isCutOff ? 'reconnecting' : 'good' });

    const isComplete = first !== undefined && rest.length + 1 === links.length;
    const securityCode = isComplete ? await securityCodeOf([first, ...rest]) : null;
    if (links === latest) changeVisit(id, { securityCode });
  }

  changeVisit(id, { route: 'direct' });
  const mesh = new Mesh(visit, {
    media: {
      microphone: visit.microphone,
      configuration: { iceServers, certificates: [certificate] },
    },
    aligned: publish,
  });
  const stopReporting = reportUnreachable(id);
  await untilUnseated(id);
  stopReporting();
  latest = undefined;
  mesh.close();
}
