// ─── Hook: opens the calls behind a figure ───────────────────────────────────

import { useNavigation } from '@react-navigation/native';

import type { Period } from '#domain/reports/periods';
import type { CallFilter } from '#domain/reports/tags';

export function useOpenCalls(): (period: Period, filter: CallFilter & { name?: string }) => void {
  const navigation = useNavigation();
  return (period, filter) => navigation.navigate('AdminCallLog', { period: period.key, ...filter });
}
