// ─── Tests: the stand-in's conference room ───────────────────────────────────

import { FRAME_SAMPLES, FULL_SCALE, type Samples } from '../audio/frames';
import { Leg } from '../legs/leg';
import { Room } from '../steps/room';

class Speaker extends Leg {
  heardLevel?: number;

  constructor(private readonly level?: number) {
    super('trunk');
    this.markAnswered();
  }

  protected nextVoice() {
    return this.level ? new Int16Array(FRAME_SAMPLES).fill(this.level) : undefined;
  }

  protected deliver(frame: Samples) {
    this.heardLevel = frame[0];
  }

  protected disconnect() {}
}

function roomOf(speakers: Speaker[]) {
  const room = new Room();
  speakers.forEach((speaker) => room.admit(speaker, false));
  return room;
}

function levelsHeard(room: Room, speakers: Speaker[]) {
  speakers.forEach((speaker) => speaker.listen());
  room.mixVoices();
  speakers.forEach((speaker) => speaker.play());
  return speakers.map(({ heardLevel }) => heardLevel);
}

test('each member hears the others, and nobody hears a muted one', () => {
  const speakers = [new Speaker(1), new Speaker(20), new Speaker(300), new Speaker()];
  const room = roomOf(speakers);
  expect(levelsHeard(room, speakers)).toEqual([320, 301, 21, 321]);

  room.setMuted(speakers[2], true);
  expect(levelsHeard(room, speakers)).toEqual([20, 1, 21, 21]);
});

test('loud voices clip and do not wrap round', () => {
  const speakers = [new Speaker(30_000), new Speaker(30_000), new Speaker()];
  expect(levelsHeard(roomOf(speakers), speakers)).toEqual([30_000, 30_000, FULL_SCALE]);
});

test('the room holds exactly 1,000, and a place that is left can be taken', () => {
  const speakers = Array.from({ length: 1000 }, () => new Speaker());
  const room = roomOf(speakers);
  expect(room.members.size).toBe(1000);
  expect(room.admit(new Speaker(), false)).toBe(false);

  room.release(speakers[0]);
  expect(room.admit(new Speaker(), false)).toBe(true);
});
