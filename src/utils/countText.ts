// ─── Utility: a count with its noun ──────────────────────────────────────────

export function countText(count: number, one: string, many: string = `${one}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? one : many}`;
}
