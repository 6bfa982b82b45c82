// ─── Domain: the call with which a user tests their own phone ────────────────

export const TEST_CALL_DELAY_SECONDS = 10;
export const TEST_CALL_RING_SECONDS = 25;

const ID_PREFIX = 'echo-';

/** The id is all that a push and an INVITE have in common, so it is what marks a test call. */
export function testCallId(unique: string): string {
  return ID_PREFIX + unique;
}

export function isTestCall(callId: string | null): boolean {
  return Boolean(callId?.startsWith(ID_PREFIX));
}
