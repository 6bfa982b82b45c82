// ─── Admin: keeps apart things that are picked by name ───────────────────────

import type { Named } from '#domain/model/callEvent';
import type { Query } from '#domain/collection';
import { Refusal } from '#domain/refusal';
import { foldText } from '#domain/search';
import { findRows } from '../core/database';
import type { Scope } from './changeLog';

const MOST_COMPARED = 1000;

export function findNamed<Row>({ transaction }: Scope, query: Query<Row>): Promise<Row[]> {
  return findRows(query, MOST_COMPARED, transaction);
}

export function namesakeOf({ id, name }: Named, others: Named[]): Named | undefined {
  return others.find((other) => other.id !== id && foldText(other.name) === foldText(name));
}

export function requireFreeName(noun: string, named: Named, others: Named[]): void {
  const namesake = namesakeOf(named, others);
  if (!namesake) return;
  const message = `There’s already a ${noun} named “${namesake.name}”. Choose another name.`;
  throw new Refusal('already-exists', message, { field: 'name' });
}
