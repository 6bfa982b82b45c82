// ─── Hook: how loud a microphone is, in a browser ────────────────────────────

import { useEffect, useState } from 'react';

const LISTEN_EVERY_MS = 100;

/** From 0 to 100. */
export function useMicrophoneLevel(microphone: MediaStream | null): number {
  const [level, setLevel] = useState(0);

  useEffect(() => {
    if (!microphone) return undefined;
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(microphone).connect(analyser);

    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      // The square root lets quiet speech move the meter too.
      setLevel(Math.round(100 * Math.sqrt(Math.min(1, Math.max(0, ...samples)))));
    }, LISTEN_EVERY_MS);
    return () => {
      clearInterval(timer);
      void context.close();
    };
  }, [microphone]);

  return microphone ? level : 0;
}
