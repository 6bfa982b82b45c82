// ─── Stand-in switch: the steps that play to a caller and take their keys ────

import type { Music, Sound } from '#domain/switchContract/steps';
import { looped, playedOnce, secondsOf, type Samples } from '../audio/frames';
import { DONE, type StepOf, type StepResult, type Turn } from './turn';
import { wait, waitFor } from './waiting';

export const END_KEY = '#';

async function answerAndLoad({ exchange, leg, signal }: Turn, sounds: Sound[]): Promise<Samples> {
  const [samples] = await Promise.all([exchange.sounds.load(sounds), leg.answer()]);
  signal.throwIfAborted();
  return samples;
}

export async function playSamples({ leg, signal }: Turn, samples: Samples): Promise<void> {
  await waitFor(signal, (finish) => {
    leg.hears = playedOnce(samples, finish);
  });
}

export async function play(turn: Turn, { sounds }: { sounds: Sound[] }): Promise<StepResult> {
  await playSamples(turn, await answerAndLoad(turn, sounds));
  return DONE;
}

async function nextKey({ leg, signal }: Turn, seconds: number): Promise<string | undefined> {
  if (leg.unreadKeys.length === 0) {
    await waitFor(signal, (finish) => {
      const timer = setTimeout(stopWaiting, seconds * 1000);
      leg.once('key', stopWaiting);

      function stopWaiting(): void {
        clearTimeout(timer);
        leg.off('key', stopWaiting);
        finish();
      }
    });
  }
  return leg.unreadKeys.shift();
}

/** The first key cuts the prompt short, and each key starts the wait afresh. */
export async function gather(turn: Turn, step: Omit<StepOf<'gather'>, 'do'>): Promise<StepResult> {
  const prompt = await answerAndLoad(turn, step.sounds);
  turn.leg.hears = playedOnce(prompt);

  let digits = '';
  while (digits.length < step.maxDigits) {
    const key = await nextKey(turn, step.seconds + (digits ? 0 : secondsOf(prompt)));
    turn.leg.hears = undefined;
    if (key === undefined) return { outcome: digits ? 'done' : 'timeout', digits };
    if (key === END_KEY) break;
    digits += key;
  }
  return { outcome: 'done', digits };
}

export async function startMusic(
  { exchange, leg, signal }: Turn,
  track: Music | undefined,
): Promise<void> {
  const [music] = await Promise.all([exchange.sounds.music(track), leg.answer()]);
  signal.throwIfAborted();
  leg.holdMusic = track;
  leg.hears = looped(music);
}

export async function playMusic(turn: Turn, step: StepOf<'music'>): Promise<StepResult> {
  await startMusic(turn, step.music);
  await wait(step.seconds, turn.signal);
  return DONE;
}
