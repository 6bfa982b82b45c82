// ─── Admin: the queue editor's form ──────────────────────────────────────────

import { z } from 'zod';

import { queueFields, type QueueInput } from '#domain/api/admin/callHandling';
import { NO_RING_BACK_TERMS } from '#domain/model/callHandling';
import { typedNumber } from '#domain/typedNumber';

export type TypedQueue = Omit<QueueInput, 'overflowE164'> & { overflowE164: string };

export const BLANK_QUEUE: Omit<TypedQueue, 'id'> = {
  name: '',
  memberExtensionIds: [],
  strategy: 'simultaneous',
  greetingId: null,
  maxWaitSec: 120,
  overflowAction: 'voicemail',
  overflowBoxId: null,
  overflowE164: '',
  ...NO_RING_BACK_TERMS,
};

/** The forwarding number is checked only while its field shows. */
export function queueForm(country: string): z.ZodType<QueueInput, TypedQueue> {
  return queueFields.extend({ overflowE164: z.string() }).transform((queue, context) => {
    if (queue.overflowAction === 'voicemail') return { ...queue, overflowE164: null };

    const { data, error } = typedNumber(country).safeParse(queue.overflowE164);
    if (data) return { ...queue, overflowE164: data };
    context.addIssue({
      code: 'custom',
      path: ['overflowE164'],
      message: error?.issues[0]?.message,
    });
    return z.NEVER;
  });
}
