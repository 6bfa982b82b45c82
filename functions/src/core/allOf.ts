// ─── Core: waiting for work of which a part may fail ─────────────────────────

/** Like Promise.all, but the rest finishes first, since a function gets no CPU once it has failed. */
export async function allOf(work: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(work);
  await Promise.all(work);
}
