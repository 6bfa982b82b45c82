// ─── Hook: numbers in the operator's stock ───────────────────────────────────

import { useQuery } from '@tanstack/react-query';

import type { Identified } from '#domain/collection';
import type { NumberType } from '#domain/model/phoneNumber';
import type { Refusal } from '#domain/refusal';
import { perform } from '../../services/server';
import type { LiveRows } from '../data/useLiveList';
import { fixedList } from './fixedList';

export function useFreeNumbers(type: NumberType): LiveRows<Identified> {
  const {
    data = [],
    error,
    isPending,
    refetch,
  } = useQuery<string[], Refusal>({
    queryKey: ['freeNumbers', type],
    queryFn: () => perform('listFreeNumbers', { type }),
    gcTime: 0,
  });
  return {
    ...fixedList(data.map((id) => ({ id }))),
    loading: isPending,
    failure: error ?? undefined,
    retry: () => void refetch(),
  };
}
