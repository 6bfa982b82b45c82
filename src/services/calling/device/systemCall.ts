// ─── Device: a call as the operating system sees it ──────────────────────────

export interface SystemCall {
  /** A UUID in lower case. */
  id: string;
  number: string;
  name: string;
  direction: 'in' | 'out';
  stage: 'ringing' | 'connecting' | 'connected';
  held: boolean;
  muted: boolean;
  video?: boolean;
}

/** What the user did on the lock screen, a headset or a car's controls. */
export type SystemAction = { id: string } & (
  | { type: 'answer' }
  /** With `isRefusal`, the system itself would not let the call ring. */
  | { type: 'hangUp'; isRefusal?: true }
  | { type: 'hold'; held: boolean }
  | { type: 'mute'; muted: boolean }
  | { type: 'press'; keys: string }
);

/** Showing a call rings, routes its audio, and keeps the microphone alive in the background. */
export interface SystemCalls {
  start(): void;
  /** Adds the call or brings it up to date. */
  show(call: SystemCall): void;
  end(id: string): void;
  /** Returns the function that stops listening. */
  onAction(listener: (action: SystemAction) => void): () => void;
  chooseRoute(name: string): Promise<void>;
  /** Only a call's own screen may be seen on a locked phone. */
  coverLockScreen(covers: boolean): void;
}
