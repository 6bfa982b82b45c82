// ─── Stand-in switch: two legs talking ───────────────────────────────────────

import { looped, type AudioSource } from '../audio/frames';
import type { Exchange } from '../exchange';
import type { Leg } from '../legs/leg';
import { DONE, type StepOf, type StepResult, type Turn } from './turn';
import { abortOf, lookFor } from './waiting';

const FIRST_AUDIO_SECONDS = 5;

function listenTo({ sounds }: Exchange, leg: Leg, partner: Leg): void {
  let music: AudioSource | undefined;
  let loading: Promise<unknown> | undefined;

  leg.partner = partner;
  leg.hears = () => {
    if (!partner.isHolding) return partner.voice;
    loading ??= sounds.music(leg.holdMusic).then((samples) => {
      music = looped(samples);
    });
    return music?.();
  };
}

/** Lasts until either leg leaves. The other has no steps of its own, so left alone it is hung up. */
export async function talk({ exchange, leg, signal }: Turn, other: Leg): Promise<StepResult> {
  const otherSignal = other.takeOver();
  listenTo(exchange, leg, other);
  listenTo(exchange, other, leg);
  leg.answer().catch(leg.fail);
  other.answer().catch(other.fail);

  await Promise.race([abortOf(signal), abortOf(otherSignal)]);
  if (!otherSignal.aborted) other.hangUp();
  return DONE;
}

export async function bridge(turn: Turn, { legId }: StepOf<'bridge'>): Promise<StepResult> {
  const { exchange, leg, signal } = turn;
  // A new leg must prove its audio before it takes a call away from another phone.
  const isProven = Boolean(leg.answeredAt);
  await leg.answer();
  const isAudible = await lookFor(() => isProven || leg.voice, signal, FIRST_AUDIO_SECONDS);
  signal.throwIfAborted();

  const other = exchange.legs.get(legId);
  return isAudible && other && other !== leg ? talk(turn, other) : { outcome: 'failed' };
}
