// ─── Admin: the types of number, explained ───────────────────────────────────

import { NUMBER_TYPE_NAMES } from '#domain/admin/routeText';
import { NUMBER_TYPES, type NumberType } from '#domain/model/phoneNumber';
import type { Segment } from '../../ui/Segments';

export const NUMBER_TYPE_CHOICES: Segment<NumberType>[] = NUMBER_TYPES.map((value) => ({
  value,
  label: NUMBER_TYPE_NAMES[value],
}));

export const NUMBER_TYPE_HINTS: Record<NumberType, string> = {
  local: 'Has a town’s area code, so you look close by. Most companies start with one.',
  freephone: 'Free for your customers to call. Your company pays for the calls instead.',
  nongeographic: 'Tied to no town, so you look nationwide.',
};
