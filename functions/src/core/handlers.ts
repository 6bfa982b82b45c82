// ─── Core: the shape of an operation's handler ───────────────────────────────

import type { z } from 'zod';

import type { Operation, Operations, OutputOf } from '#domain/api/operation';
import type { Caller } from './caller';

/** Runs after access and input have been checked. It refuses by throwing a Refusal. */
export type Handler<Declared extends Operation> = (
  input: z.output<Declared['input']>,
  caller: Declared['access'] extends 'public' ? undefined : Caller,
) => Promise<OutputOf<Declared>>;

export type Handlers<Declared extends Operations> = {
  [Name in keyof Declared]: Handler<Declared[Name]>;
};
