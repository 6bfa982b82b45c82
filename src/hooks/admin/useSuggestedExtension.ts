// ─── Hook: fills an empty extension field with the next free number ──────────

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { FieldPath, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';

import { perform } from '../../services/server';

export function useFreeExtensionNumber(wanted: boolean): string | null {
  const { data = null } = useQuery({
    queryKey: ['suggestedExtension'],
    queryFn: () => perform('suggestExtensionNumber', {}),
    enabled: wanted,
    gcTime: 0,
  });
  return wanted ? data : null;
}

export function useSuggestedExtension<Values extends FieldValues, Valid>(
  form: UseFormReturn<Values, unknown, Valid>,
  name: FieldPath<Values>,
  wanted: boolean,
): void {
  const suggestion = useFreeExtensionNumber(wanted);

  useEffect(() => {
    if (!suggestion || form.getValues(name)) return;
    form.setValue(name, suggestion as PathValue<Values, FieldPath<Values>>);
  }, [form, name, suggestion]);
}
