// ─── Call flow: what every part of it works with ─────────────────────────────

import type { Collection, Query } from '../../collection';
import type { Usage } from '../../destinationPolicy';
import { COMPANIES, type Company } from '../../model/company';
import type { Meeting } from '../../model/meeting';
import { Refusal } from '../../refusal';
import { idField } from '../../schemas/fields';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import type { Activity, ActivityOf, Next } from '../state/activity';
import type { Call, Leg } from '../state/call';
import type { Effect } from './effects';

/** The company's set-up, which is only read, and on demand: a call costs the same in a company of any size. */
export interface Setup {
  find<Row>(collection: Collection<Row>, id: string): Promise<Row | undefined>;
  list<Row>(query: Query<Row>, limit: number): Promise<Row[]>;
  count<Row>(query: Query<Row>): Promise<number>;
  urlOf(mediaKey: string, companyId: string): Promise<string>;
  /** The slow hash under which PINs and access codes are stored. */
  hashCode(code: string, salt: string): Promise<string>;
  rateWindowId(key: string): string;
  /** Stands for a caller's number in one meeting, and does not give it away. */
  markOfNumber(meeting: Meeting, number: string): string;
  conferenceSize(room: string, switchId?: string): Promise<number>;
}

export interface RowAddress {
  collection: Collection<unknown>;
  id: string;
}

/** A row to store with the call. The change is tried again if the row has changed since it was read. */
export interface Write extends RowAddress {
  /** Null removes it. */
  row: object | null;
}

/** A second call that the same change edits. Both are stored, or neither. */
export interface OtherCall {
  before: Call;
  call: Call;
}

/** One change to one call. `call` is a private copy, which the parts edit in place. */
export interface Flow {
  readonly setup: Setup;
  readonly call: Call;
  readonly at: number;
  readonly effects: Effect[];
  /** New usage by payer, to be stored with the call. */
  readonly usage: Map<string, Usage>;
  readonly writes: Write[];
  /** Rows that are not written, but must still be as they were read when the change is stored. */
  readonly guards: RowAddress[];
  readonly otherCalls: OtherCall[];
}

/** How an activity responds to what happens to its leg. */
export interface Behaviour<Kind extends Activity['kind']> {
  finished(
    flow: Flow,
    leg: Leg,
    activity: ActivityOf<Kind>,
    event: EventOf<'finished'>,
  ): Next | Promise<Next>;
  /** The leg's ring was picked up. This can come late, even after the leg has ended. */
  answered?(flow: Flow, leg: Leg, activity: ActivityOf<Kind>, answerer: Leg): void;
  /** The switch reports that the leg has gone. */
  ended?(
    flow: Flow,
    leg: Leg,
    activity: ActivityOf<Kind>,
    event: EventOf<'ended'>,
  ): void | Promise<void>;
  /** The leg was closed with no such report. */
  lost?(flow: Flow, leg: Leg, activity: ActivityOf<Kind>): void | Promise<void>;
  /** Decides the step after a command, in place of the one that was stored with the command. */
  commanded?(
    flow: Flow,
    leg: Leg,
    activity: ActivityOf<Kind>,
    event: EventOf<'commanded'>,
  ): Step | Promise<Step>;
  /** Takes a result, and any recording, from the leg's ending: once, and even after `lost`. */
  takeResult?(flow: Flow, leg: Leg, activity: ActivityOf<Kind>, event: EventOf<'ended'>): void;
  /** When the call is given up, whether or not the switch can be reached. */
  deadline?(leg: Leg, activity: ActivityOf<Kind>): number;
}

export type Behaviours<Kind extends Activity['kind']> = { [Each in Kind]: Behaviour<Each> };

export function newFlow(setup: Setup, call: Call, at: number): Flow {
  const blank = { effects: [], usage: new Map(), writes: [], guards: [], otherCalls: [] };
  return { setup, call: structuredClone(call), at, ...blank };
}

export async function companyOf({ setup, call }: Flow): Promise<Company> {
  const company = await setup.find(COMPANIES, call.companyId);
  if (!company) throw new Refusal('not-found', 'That company no longer exists.');
  return company;
}

/** A document of the call's own company, so that no id can lead a call into another's. */
export async function findOwn<Row>(
  { setup, call }: Flow,
  collectionOf: (companyId: string) => Collection<Row>,
  id: string | null | undefined,
): Promise<Row | undefined> {
  const checked = idField.safeParse(id).data;
  return checked ? setup.find(collectionOf(call.companyId), checked) : undefined;
}
