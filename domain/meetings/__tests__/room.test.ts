// ─── Tests: cameras, the active speaker and the grid ─────────────────────────

import type { Presence } from '../../model/meeting';
import { gridFor } from '../grid';
import { activeSpeaker, nextTurn, surplusCameras } from '../room';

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
