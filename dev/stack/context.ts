// ─── Dev stack: what each part is started with ───────────────────────────────

import type { SettingValues } from '#functions/src/core/settings';

export interface StackContext {
  /** A git-ignored folder for whatever a part keeps. */
  dataFolder: string;
  settings: SettingValues;
  /** This machine's address on the local network, when a real phone is to reach it. */
  lanAddress?: string;
  /** Shows a line to the developer. Tests stay quiet. */
  report(line: string): void;
}

export type Stop = () => Promise<void>;

export type StartPart = (context: StackContext) => Promise<Stop>;

/** Something that the developer can put right; its message is the one line that says how. */
export class SetupProblem extends Error {}
