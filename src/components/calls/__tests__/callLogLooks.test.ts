// ─── Tests: what Recent says of a call ───────────────────────────────────────

import type { CallLog } from '#domain/model/call';
import { outcomeText } from '../callLogLooks';

test.each<[string, Partial<CallLog>, string | undefined]>([
  ['a busy number', { direction: 'out', outcome: 'busy' }, 'Busy'],
  ['a colleague’s greeting', { direction: 'out', outcome: 'missed', durationSec: 4 }, 'No answer'],
  ['a conversation', { direction: 'out', outcome: 'answered', durationSec: 4 }, undefined],
  ['a call that a teammate took', { direction: 'in', outcome: 'answered' }, 'A colleague took it'],
  ['an older unanswered call', { direction: 'out' }, 'No answer'],
  ['an older conversation', { direction: 'out', durationSec: 4 }, undefined],
  ['an older missed call', { direction: 'missed' }, 'Missed'],
])('%s', (_what, row, text) => {
  expect(outcomeText({ durationSec: 0, ...row } as CallLog)).toBe(text);
});
