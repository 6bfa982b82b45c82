// ─── Domain: which addresses production may use ──────────────────────────────

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export type Scheme = 'http' | 'ws' | 'smtp';

export function isLoopback(address: string): boolean {
  return LOOPBACK_HOSTS.includes(new URL(address).hostname);
}

/** The address has the scheme's encrypted form. Only loopback may go without. */
export function isSecure(address: string, scheme: Scheme): boolean {
  const { protocol } = new URL(address);
  return protocol === `${scheme}s:` || (protocol === `${scheme}:` && isLoopback(address));
}
