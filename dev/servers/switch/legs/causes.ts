// ─── Stand-in switch: Q.850 hang-up causes and their SIP statuses ────────────

export const CAUSE = {
  unallocated: 1,
  normal: 16,
  busy: 17,
  noResponse: 18,
  noAnswer: 19,
  declined: 21,
  answeredElsewhere: 26,
  invalidNumber: 28,
  congestion: 34,
  failure: 38,
  temporaryFailure: 41,
  mediaLost: 44,
  cancelled: 127,
} as const;

// Asterisk's two mappings, which are not each other's inverse.
const STATUS_OF_CAUSE: Record<number, number> = {
  [CAUSE.unallocated]: 404,
  [CAUSE.busy]: 486,
  [CAUSE.noResponse]: 408,
  [CAUSE.noAnswer]: 480,
  [CAUSE.declined]: 403,
  [CAUSE.invalidNumber]: 484,
  [CAUSE.congestion]: 503,
  [CAUSE.failure]: 500,
  [CAUSE.temporaryFailure]: 503,
};
const CAUSE_OF_STATUS: Record<number, number> = {
  403: CAUSE.declined,
  404: CAUSE.unallocated,
  408: CAUSE.noResponse,
  480: CAUSE.noAnswer,
  484: CAUSE.invalidNumber,
  486: CAUSE.busy,
  503: CAUSE.congestion,
  600: CAUSE.busy,
  603: CAUSE.declined,
};
const DECLINE = 603;

export function statusOfCause(cause: number): number {
  return STATUS_OF_CAUSE[cause] ?? DECLINE;
}

export function causeOfStatus(status: number = 0): number {
  return CAUSE_OF_STATUS[status] ?? CAUSE.failure;
}

export function reasonHeader(cause: number): string {
  return cause === CAUSE.answeredElsewhere
    ? 'Reason: SIP;cause=200;text="Call completed elsewhere"'
    : `Reason: Q.850;cause=${cause}`;
}
