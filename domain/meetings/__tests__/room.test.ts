// ─── Tests: cameras, the active speaker, picture size and the grid ───────────

import type { Presence } from '../../model/meeting';
import { gridFor } from '../grid';
import { activeSpeaker, nextTurn, pictureLimit, surplusCameras } from '../room';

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

test('pictures step down with the head count, sooner when encrypted, and on a poor link', () => {
  const lines = (isEncrypted: boolean) =>
    [2, 3, 4, 6, 16].map((people) => pictureLimit(people, isEncrypted, false).lines);
  expect(lines(false)).toEqual([720, 720, 540, 360, 180]);
  expect(lines(true)).toEqual([720, 540, 360, 180, 180]);
  expect(pictureLimit(2, false, true).lines).toBe(180);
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
