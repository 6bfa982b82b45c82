// ─── Switch contract: the name under which an app joins a meeting ────────────

const MEETING_SUFFIX = '-meeting';

/**
 * Asterisk applies an endpoint's media time-out to every stream, so a camera that is off, or a line
 * that only receives, would end the leg. Meetings use a second endpoint with the same login.
 */
export function meetingEndpointOf(accountId: string): string {
  return accountId + MEETING_SUFFIX;
}

export function accountOfEndpoint(endpoint: string): string {
  return endpoint.replace(MEETING_SUFFIX, '');
}
