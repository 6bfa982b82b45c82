// ─── Outside phone: its voice and its bell ───────────────────────────────────

const VOICE_TONE_HERTZ = 600;
const BELL_HERTZ = 425;
const BELL_MS = 900;
const BELL_EVERY_MS = 3000;
const TONE_LEVEL = 0.15;

let sharedContext: AudioContext | undefined;

function audioContext(): AudioContext {
  sharedContext ??= new AudioContext();
  void sharedContext.resume();
  return sharedContext;
}

function startTone(frequency: number, output: AudioNode): OscillatorNode {
  const oscillator = new OscillatorNode(output.context, { frequency });
  oscillator.connect(new GainNode(output.context, { gain: TONE_LEVEL })).connect(output);
  oscillator.start();
  return oscillator;
}

/** Two tabs that share one microphone and one loudspeaker howl, so a tone can speak instead. */
export function toneAsVoice(): MediaStream {
  const output = audioContext().createMediaStreamDestination();
  startTone(VOICE_TONE_HERTZ, output);
  return output.stream;
}

/** Returns what silences it. */
export function ringBell(): () => void {
  function ringOnce(): void {
    const { destination, currentTime, state } = audioContext();
    if (state === 'running') startTone(BELL_HERTZ, destination).stop(currentTime + BELL_MS / 1000);
  }
  ringOnce();
  const timer = setInterval(ringOnce, BELL_EVERY_MS);
  return () => clearInterval(timer);
}
