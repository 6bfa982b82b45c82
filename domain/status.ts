// ─── Status: Away and Do Not Disturb, which end by themselves ────────────────

import type { Away, Extension } from './model/extension';

export type Status = Pick<Extension, 'away' | 'doNotDisturb' | 'doNotDisturbUntil'>;

export const NO_STATUS: Required<Status> = {
  away: null,
  doNotDisturb: false,
  doNotDisturbUntil: null,
};

export function awayAt({ away }: Status, now: number): Away | undefined {
  return away && now < away.until ? away : undefined;
}

export function isOnDoNotDisturb(status: Status, now: number): boolean {
  return status.doNotDisturb && now < (status.doNotDisturbUntil ?? Infinity);
}
