// ─── Core: the shape of an operation's handler ───────────────────────────────

import type { z } from 'zod';

import type { Operation, Operations, OutputOf } from '#domain/api/operation';
import type { Guest } from '#domain/model/guest';
import type { Caller } from './caller';

type CallerFor<Given> = Given extends 'public'
  ? undefined
  : Given extends 'memberOrGuest'
    ? Caller | Guest
    : Caller;

/** Runs after access and input have been checked. It refuses by throwing a Refusal. */
export type Handler<Declared extends Operation> = (
  input: z.output<Declared['input']>,
  caller: CallerFor<Declared['access']>,
) => Promise<OutputOf<Declared>>;

export type Handlers<Declared extends Operations> = {
  [Name in keyof Declared]: Handler<Declared[Name]>;
};
