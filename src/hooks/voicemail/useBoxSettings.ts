// ─── Hook: a box's settings, as one member sees them ─────────────────────────

import { useQuery } from '@tanstack/react-query';

import { boxSettingsOf } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { unsentOf, type Unsent } from '../../services/data/unsent';
import { keptPins } from '../../services/voicemail/keptPins';
import { KEPT_PINS_KEY } from '../../services/voicemail/boxSettings';
import { useLiveDocument } from '../data/useLiveDocument';

interface MyBoxSettings {
  loading: boolean;
  hasPin: boolean;
  /** Known only on the phone that set it. */
  pin: string | undefined;
  emailOn: boolean;
  emailUnsent: Unsent | null;
}

export function useBoxSettings(boxId: string): MyBoxSettings {
  const { user, company } = useAccount();
  const { row, loading } = useLiveDocument(boxSettingsOf(company.id), boxId);
  const { data: pins } = useQuery({
    queryKey: KEPT_PINS_KEY,
    queryFn: () => keptPins(user.id),
    networkMode: 'always',
    gcTime: 0,
  });

  const kept = pins?.[boxId];
  return {
    loading,
    hasPin: Boolean(row?.pinSetAt),
    pin: kept?.setAt === row?.pinSetAt ? kept?.pin : undefined,
    emailOn: row?.emailUserIds?.includes(user.id) ?? false,
    emailUnsent: unsentOf(row, 'emailUserIds'),
  };
}
