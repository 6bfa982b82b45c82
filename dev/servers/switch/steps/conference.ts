// ─── Stand-in switch: the conference step ────────────────────────────────────

import { Room } from './room';
import { DONE, type StepOf, type StepResult, type Turn } from './turn';
import { abortOf } from './waiting';

export async function conference(
  { exchange, leg, signal }: Turn,
  step: StepOf<'conference'>,
): Promise<StepResult> {
  await leg.answer();
  signal.throwIfAborted();

  const room = exchange.rooms.get(step.room) ?? new Room();
  if (!room.admit(leg, step.video)) return { outcome: 'full' };
  exchange.rooms.set(step.room, room);

  if (step.muted) room.setMuted(leg, true);
  if (step.passesKeys) leg.keyListeners = room.members;

  await abortOf(signal);
  room.release(leg);
  if (room.members.size === 0) exchange.rooms.delete(step.room);
  return DONE;
}
