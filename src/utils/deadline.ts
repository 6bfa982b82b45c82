// ─── Utility: giving up on a slow promise ────────────────────────────────────

export function withDeadline<Value>(work: Promise<Value>, ms: number, late: Error): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(late), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
