// ─── Admin: what a save says about where its edit began ──────────────────────

import { z } from 'zod';

const editSchema = z.object({
  /** What was stored when the editing began. Only what differs from it is saved. */
  from: z.record(z.string(), z.unknown()),
  /** The conflicts, as a refusal listed them, that the admin has agreed to overwrite. */
  overruled: z.array(z.string()),
});

/** With no `edit`, as for something new, every value is saved. */
export type Edited<Values> = Values & { edit?: z.infer<typeof editSchema> };

export function editable<Output, Input>(
  values: z.ZodType<Output, Input>,
): z.ZodType<Edited<Output>, Edited<Input>> {
  return values.and(z.object({ edit: editSchema.optional() }));
}
