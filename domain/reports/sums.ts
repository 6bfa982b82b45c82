// ─── Reports: adding up named amounts ────────────────────────────────────────

import type { Sums } from '../model/report';

export type Sign = 1 | -1;

export function added<Key extends string>(
  sums: Sums<Key> | undefined,
  more: Sums<Key>,
  sign: Sign = 1,
): Sums<Key> {
  const result: Sums<Key> = { ...sums };
  for (const key of Object.keys(more) as Key[]) {
    result[key] = (result[key] ?? 0) + sign * (more[key] ?? 0);
    if (result[key] === 0) delete result[key];
  }
  return result;
}

export function sumOf<Key extends string>(all: Sums<Key>[]): Sums<Key> {
  return all.reduce<Sums<Key>>((sums, more) => added(sums, more), {});
}
