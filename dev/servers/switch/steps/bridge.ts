// ─── Stand-in switch: two legs talking ───────────────────────────────────────

import { looped, type AudioSource } from '../audio/frames';
import type { Exchange } from '../exchange';
import type { Leg } from '../legs/leg';
import { DONE, type StepOf, type StepResult, type Turn } from './turn';
import { lookFor, waitFor } from './waiting';

const FIRST_AUDIO_SECONDS = 5;

function listenTo({ sounds }: Exchange, leg: Leg, partner: Leg): void {
  let music: AudioSource | undefined;
  let loading: Promise<unknown> | undefined;

  leg.answer().catch(leg.fail);
  leg.partner = partner;
  leg.hears = () => {
    if (!partner.isHolding) return partner.voice;
    loading ??= sounds.music(leg.holdMusic).then((samples) => {
      music = looped(samples);
    });
    return music?.();
  };
}

export function pair(exchange: Exchange, first: Leg, second: Leg): void {
  first.leavePartner();
  second.leavePartner();
  listenTo(exchange, first, second);
  listenTo(exchange, second, first);
}

export async function talk({ exchange, leg, signal }: Turn, other: Leg): Promise<StepResult> {
  // As on Asterisk, a leg that is talking already stays in its own step, with a new partner.
  if (!other.partner) other.takeOver();
  await waitFor(signal, (finish) => {
    pair(exchange, leg, other);
    leg.whenLeftAlone = finish;
  });
  return DONE;
}

export async function bridge(
  turn: Turn,
  { legId, awaitsAudio }: StepOf<'bridge'>,
): Promise<StepResult> {
  const { exchange, leg, signal } = turn;
  // A new leg must prove its audio before it takes a call away from another phone.
  const isProven = !awaitsAudio || Boolean(leg.answeredAt);
  await leg.answer();
  const isAudible = await lookFor(() => isProven || leg.voice, signal, FIRST_AUDIO_SECONDS);
  signal.throwIfAborted();

  const other = exchange.legs.get(legId);
  if (!isAudible || !other || other === leg) return { outcome: 'failed' };

  other.callId = leg.callId;
  return talk(turn, other);
}
