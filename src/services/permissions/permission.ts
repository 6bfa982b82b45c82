// ─── Permissions: where one of the system’s permissions stands ───────────────

/** `undetermined` while the system would still ask. Once `denied`, only its settings can allow it. */
export type Permission = 'granted' | 'denied' | 'undetermined';

/** Android says "denied" of notifications that it has never asked about, and asks twice. */
export function permissionIn(response: { status: string; canAskAgain: boolean }): Permission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
