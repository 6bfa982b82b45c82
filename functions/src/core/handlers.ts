// ─── Core: the shape of an operation's handler ───────────────────────────────

import type { z } from 'zod';

import type { Operation, Operations, OutputOf } from '#domain/api/operation';
import type { User } from '#domain/model/user';

/** Runs after access and input have been checked. It refuses by throwing a Refusal. */
export type Handler<Declared extends Operation> = (
  input: z.output<Declared['input']>,
  caller: Declared['access'] extends 'public' ? undefined : User,
) => Promise<OutputOf<Declared>>;

export type Handlers<Declared extends Operations> = {
  [Name in keyof Declared]: Handler<Declared[Name]>;
};
