// ─── Admin: a long list in batches ───────────────────────────────────────────

export function inGroupsOf<Item>(size: number, items: Item[]): Item[][] {
  const groups = Array.from({ length: Math.ceil(items.length / size) });
  return groups.map((_, index) => items.slice(index * size, (index + 1) * size));
}
