// ─── Test support: an answering rule ─────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { AnsweringRule } from '../../domain/model/answeringRule';

export const ruleFor = (
  extensionId: string,
  details: Partial<AnsweringRule> = {},
): AnsweringRule => ({
  id: randomUUID(),
  extensionId,
  name: 'Always',
  schedule: { days: [1, 2, 3, 4, 5, 6, 7], start: '00:00', end: '00:00' },
  action: 'ring_all',
  targetE164: null,
  targetId: null,
  ringSeconds: 20,
  priority: 1,
  ...details,
});
