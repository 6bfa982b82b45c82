// ─── Admin: laying an edit over what others have saved since it began ────────

import { isDeepStrictEqual } from 'node:util';

import type { z } from 'zod';

import type { Edited } from '#domain/admin/edit';
import { Refusal } from '#domain/refusal';
import type { FieldNames } from './changeText';

export interface EditRules<Values> {
  /** The fields to merge. Those that share a name are kept or replaced together. */
  names: FieldNames<Values>;
  /** Lists that merge item by item, each with what tells its items apart. */
  lists?: {
    [Field in keyof Values]?: Values[Field] extends (infer Item)[] | undefined
      ? (item: Item) => string
      : never;
  };
  /** Fields whose stored value means something to an admin, so that a refusal quotes it. */
  quoted?: (keyof Values)[];
  /** Two valid edits can add up to something invalid, such as a queue with nobody in it. */
  schema?: z.ZodType;
}

/** One thing as the edit found it, as the edit left it, and as it is stored now. */
interface Versions<Value> {
  from: Value;
  mine: Value;
  theirs: Value;
}

function mapVersions<Value, Mapped>(
  { from, mine, theirs }: Versions<Value>,
  map: (value: Value) => Mapped,
): Versions<Mapped> {
  return { from: map(from), mine: map(mine), theirs: map(theirs) };
}

function isEdited({ from, mine }: Versions<unknown>): boolean {
  return !isDeepStrictEqual(from, mine);
}

function isConflict(versions: Versions<unknown>): boolean {
  const { from, mine, theirs } = versions;
  return isEdited(versions) && !isDeepStrictEqual(theirs, from) && !isDeepStrictEqual(theirs, mine);
}

function mergeList<Item>(
  lists: Versions<unknown>,
  keyOf: (item: Item) => string,
): { items: Item[]; conflictingKeys: string[] } {
  const byKey = mapVersions(lists, (list) => {
    const items: Item[] = Array.isArray(list) ? list : [];
    return new Map(items.map((item) => [keyOf(item), item]));
  });
  const versionsOf = (key: string): Versions<Item | undefined> =>
    mapVersions(byKey, (items) => items.get(key));

  const keys = [...new Set([...byKey.mine.keys(), ...byKey.theirs.keys()])];
  return {
    items: keys.map(versionsOf).flatMap((item) => (isEdited(item) ? item.mine : item.theirs) ?? []),
    conflictingKeys: keys.filter((key) => isConflict(versionsOf(key))),
  };
}

function mergeFields<Values>(
  versions: Versions<Partial<Values>>,
  { names, lists = {}, quoted = [] }: EditRules<Values>,
): { merged: Partial<Values>; conflicts: string[] } {
  const fields = Object.keys(names) as (keyof Values)[];
  const merged: Partial<Record<keyof Values, unknown>> = {};
  const conflicts = new Set<string>();

  for (const field of fields) {
    const name = String(names[field]);
    const keyOf = lists[field];
    if (keyOf) {
      const list = mergeList(
        mapVersions(versions, (values) => values[field]),
        keyOf,
      );
      merged[field] = list.items;
      for (const key of list.conflictingKeys) conflicts.add(`${name} ${key}`);
      continue;
    }

    const together = fields.filter((other) => names[other] === name);
    const group = mapVersions(versions, (values) => together.map((each) => values[each] ?? null));
    const stored = versions.theirs[field];
    merged[field] = isEdited(group) ? versions.mine[field] : stored;
    if (isConflict(group)) {
      conflicts.add(stored && quoted.includes(field) ? `${name} (now “${stored}”)` : name);
    }
  }
  return { merged: merged as Partial<Values>, conflicts: [...conflicts] };
}

/** What to save: the stored values, with the edit's own changes. Call it in the transaction. */
export function mergeEdit<Values extends object>(
  input: Edited<NoInfer<Values>>,
  stored: Partial<NoInfer<Values>> | undefined,
  rules: EditRules<Values>,
): Values {
  const { edit, ...values } = input;
  const mine = values as Values;
  if (!edit) return mine;
  if (!stored) throw new Refusal('not-found', 'Someone else deleted this while you were editing.');

  const from = edit.from as Partial<Values>;
  const { merged, conflicts } = mergeFields({ from, mine, theirs: stored }, rules);
  if (conflicts.some((conflict) => !edit.overruled.includes(conflict))) {
    const message = `Not saved. While you were editing, someone else changed: ${conflicts.join(', ')}.`;
    throw new Refusal('failed-precondition', message, { conflicts });
  }

  const result = { ...mine, ...merged };
  const [issue] = rules.schema?.safeParse(result).error?.issues ?? [];
  if (issue) {
    const message = `Someone else has changed this too, and the two changes don’t fit together. ${issue.message}`;
    throw new Refusal('failed-precondition', message);
  }
  return result;
}
