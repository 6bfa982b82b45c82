// ─── Direct connections: the code that people compare ────────────────────────

import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

const GROUP_DIGITS = 5;

export interface Fingerprints {
  own: string;
  theirs: string;
}

/** From the finished handshake, and not from the offer, which passed through the server. */
export function fingerprintsIn(report: RTCStatsReport): Fingerprints | undefined {
  const byCertificate = new Map<string | undefined, string>();
  let transport: RTCTransportStats | undefined;
  report.forEach((stats) => {
    if (stats.type === 'certificate') byCertificate.set(stats.id, stats.fingerprint);
    if (stats.type === 'transport') transport = stats;
  });

  const own = byCertificate.get(transport?.localCertificateId);
  const theirs = byCertificate.get(transport?.remoteCertificateId);
  return own && theirs ? { own, theirs } : undefined;
}

/** Forty digits, the same on every device only if each is connected to the others' own keys. */
export async function securityCodeOf(links: [Fingerprints, ...Fingerprints[]]): Promise<string> {
  const keys = [links[0].own, ...links.map(({ theirs }) => theirs)];
  const text = keys
    .map((key) => key.toUpperCase())
    .sort()
    .join();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
  return (digest.match(/.{8}/g) ?? [])
    .map((hex) => String(parseInt(hex, 16) % 10 ** GROUP_DIGITS).padStart(GROUP_DIGITS, '0'))
    .join(' ');
}
