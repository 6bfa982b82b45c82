// ─── Types: the part of eSpeak NG that the stand-in uses ─────────────────────

declare module '@echogarden/espeak-ng-emscripten' {
  export interface Speaker {
    set_voice(name: string): number;
    get_samplerate(): number;
    /** Has handed over every piece by the time it returns. */
    synthesize(text: string, onPiece: (samples: Int16Array) => void): void;
  }

  export default function load(): Promise<{ eSpeakNGWorker: new () => Speaker }>;
}
