// ─── Tests: wording a call’s events ──────────────────────────────────────────

import { timelineOf } from '../callTimeline';
import type { CallEvent } from '../model/callEvent';

const ROBIN = { id: 'robin', name: 'Robin' };
const SAM = { id: 'sam', name: 'Sam' };

const stepsOf = (...events: object[]) =>
  timelineOf({ events: events.map((event) => ({ at: 0, ...event }) as CallEvent) }, 'GB').map(
    ({ text, detail }) => (detail ? `${text} (${detail})` : text),
  );

test('a row stored as words shows those words', () => {
  const steps = timelineOf({ path: ['Main number', 'voicemail'] }, 'GB');
  expect(steps).toEqual([{ text: 'Main number' }, { text: 'voicemail' }]);
});

test('each queue has its own wait, and names those whom it rang', () => {
  expect(
    stepsOf(
      { type: 'queueReached', queue: { name: 'Sales' } },
      { type: 'rung', people: [ROBIN] },
      { type: 'answered', by: ROBIN, device: 'app' },
      { type: 'queueLeft', waitSec: 14 },
      { type: 'transferred', by: ROBIN },
      { type: 'queueReached', queue: { name: 'Accounts queue' } },
      { type: 'rung', people: [SAM] },
      { type: 'queueLeft', waitSec: 60 },
    ),
  ).toEqual([
    'Sales queue, waited 14 s (Rang Robin)',
    'answered by Robin',
    'transferred by Robin',
    'Accounts queue, waited 60 s (Rang Sam)',
  ]);
});

test('an event that this app does not know is left out', () => {
  expect(stepsOf({ type: 'teleported' }, { type: 'noPhone' })).toEqual(['no phone to ring']);
});
