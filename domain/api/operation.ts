// ─── API: how an operation is declared ───────────────────────────────────────

import type { z } from 'zod';

/** `memberOrGuest` also takes a guest who has been admitted to a meeting. */
export type Access = 'public' | 'memberOrGuest' | 'member' | 'admin';

/** One thing that the app may ask of the server. Forms validate with the same `input`. */
export interface Operation {
  access: Access;
  input: z.ZodType;
  output?: Returns<unknown>;
}

export type Operations = Record<string, Operation>;

interface Returns<Output> {
  /** Never set: it only carries the type. */
  value?: Output;
}

export function returns<Output>(): Returns<Output> {
  return {};
}

export type OutputOf<Declared> = Declared extends { output: Returns<infer Output> } ? Output : void;
