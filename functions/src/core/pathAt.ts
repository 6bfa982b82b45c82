// ─── Core: a path at a service’s address ─────────────────────────────────────

/** The address may have a path of its own, and may end with a slash. */
export function pathAt(address: string, path: string): string {
  return address.replace(/\/$/, '') + path;
}
