// ─── API: which callable function carries an operation ───────────────────────

/** Operations that are deployed as callables of their own name. */
export const DEDICATED_CALLABLES = [
  'startCarrierCall',
  'switchToMobile',
  'sendFax',
  'joinConference',
  'setMeetingE2ee',
] as const;

export type DedicatedCallable = (typeof DEDICATED_CALLABLES)[number];

/** All the others share this one, so that a rarely used screen still meets a warm instance. */
export const SHARED_CALLABLE = 'perform';
