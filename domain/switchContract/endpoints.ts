// ─── Switch contract: the other names under which an account appears ─────────

const MEETING_SUFFIX = '-meeting';
const LINK_SUFFIX = '-link';

/**
 * Asterisk applies an endpoint's media time-out to every stream, so a camera that is off, or a line
 * that only receives, would end the leg. Meetings use a second endpoint with the same login.
 */
export function meetingEndpointOf(accountId: string): string {
  return accountId + MEETING_SUFFIX;
}

/** Stands for the account, or the trunk, at both ends of a leg between two switches. */
export function linkEndpointOf(accountId: string): string {
  return accountId + LINK_SUFFIX;
}

export function isLinkEndpoint(endpoint: string): boolean {
  return endpoint.endsWith(LINK_SUFFIX);
}

export function accountOfEndpoint(endpoint: string): string {
  return endpoint.replace(MEETING_SUFFIX, '').replace(LINK_SUFFIX, '');
}
