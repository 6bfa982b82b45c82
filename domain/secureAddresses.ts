// ─── Domain: which addresses production may use ──────────────────────────────

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type Scheme = 'http' | 'ws' | 'smtp';

/** The address has the scheme's encrypted form. Only loopback may go without. */
export function isSecure(address: string, scheme: Scheme): boolean {
  const { protocol, hostname } = new URL(address);
  return (
    protocol === `${scheme}s:` || (protocol === `${scheme}:` && LOOPBACK_HOSTS.includes(hostname))
  );
}
