// ─── Tests: cameras, the active speaker and the grid ─────────────────────────

import type { Attendee, Presence } from '../../model/meeting';
import { gridFor } from '../grid';
import {
  activeSpeaker,
  lineLender,
  nextTurn,
  presenterIn,
  raisedHands,
  surplusCameras,
} from '../room';

const presence = (id: string, changes: Partial<Presence>): Presence => ({
  id,
  micOn: true,
  cameraTurn: null,
  speakingTurn: 0,
  seenAt: 0,
  ...changes,
});

test('the first six cameras stay on, whatever order a device lists them in', () => {
  const turns = [1, 2, null, 3, 4, 5, 6, 6, 7];
  const room = turns.map((cameraTurn, index) => presence(`p${index}`, { cameraTurn }));

  expect(surplusCameras(room)).toEqual(['p7', 'p8']);
  expect(surplusCameras([...room].reverse())).toEqual(['p7', 'p8']);
  expect(nextTurn(room, 'cameraTurn')).toBe(8);
});

test('the active speaker is the last to have spoken, until they mute', () => {
  const earlier = presence('a', { speakingTurn: 1 });
  expect(activeSpeaker([presence('a', {})])).toBeUndefined();
  expect(activeSpeaker([presence('b', { speakingTurn: 2 }), earlier])).toBe('b');
  expect(
    activeSpeaker([presence('b', { speakingTurn: 2, micOn: false }), earlier]),
  ).toBeUndefined();
});

test('the first to share keeps the room’s screen, and hands keep their order', () => {
  const room = [
    presence('c', { screenTurn: 1, handTurn: 1 }),
    presence('b', { screenTurn: 1, handTurn: null }),
    presence('a', { screenTurn: 2, handTurn: 2 }),
  ];
  expect([presenterIn(room), presenterIn([...room].reverse())]).toEqual(['b', 'b']);
  expect(presenterIn([presence('a', {})])).toBeUndefined();
  expect(raisedHands(room)).toEqual(['c', 'a']);
});

test('a presenter with no video line is lent one, by somebody off camera if possible', () => {
  const seats = Array.from(
    { length: 16 },
    (_, index) => ({ id: `p${index}`, joinedAt: index, lacksCameraLine: index === 15 }) as Attendee,
  );
  const onCamera = seats.slice(0, 15).map(({ id }) => presence(id, { cameraTurn: 1 }));
  const sharing = presence('p15', { screenTurn: 1 });

  expect(lineLender(seats, onCamera)).toBeUndefined();
  expect(lineLender(seats, [...onCamera, sharing])).toBe('p14');
  expect(lineLender(seats, [...onCamera.slice(1), sharing])).toBe('p0');
  expect(lineLender(seats.slice(1), [...onCamera, sharing])).toBeUndefined();
});

test.each([
  [1, 1, 1],
  [2, 1, 2],
  [4, 2, 2],
  [6, 2, 3],
  [12, 3, 4],
  [16, 4, 4],
])('on a phone %i tiles take %i columns and %i rows', (tiles, columns, rows) => {
  expect(gridFor(tiles, 370, 660)).toEqual({ columns, rows });
});

test('on a desktop two tiles stand side by side, and sixteen make a square', () => {
  expect(gridFor(2, 1260, 620)).toEqual({ columns: 2, rows: 1 });
  expect(gridFor(16, 1260, 620)).toEqual({ columns: 4, rows: 4 });
});
