// ─── Hook: numbers in the operator's stock ───────────────────────────────────

import type { Identified } from '#domain/collection';
import type { NumberType } from '#domain/model/phoneNumber';
import { perform } from '../../services/server';
import type { LiveRows } from '../data/useLiveList';
import { useAskedList } from './useAskedList';

export function useFreeNumbers(type: NumberType): LiveRows<Identified> {
  const numbers = useAskedList(['freeNumbers', type], () => perform('listFreeNumbers', { type }));
  return { ...numbers, rows: numbers.rows.map((id) => ({ id })) };
}
