// ─── Admin: a warning while emergency calls have no address ──────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { mayRegisterForEmergency } from '#domain/callerId';
import { useAccount } from '../../context/AccountContext';
import { useCompanyNumbers } from '../../hooks/admin/useSetUpLists';
import { Notice } from '../ui/Notice';

/** It waits until the company has a number to register, which the checklist asks for first. */
export function EmergencyWarning(): ReactNode {
  const { company } = useAccount();
  const { navigate } = useNavigation();
  const numbers = useCompanyNumbers();
  if (company.emergency || !numbers.rows.some(mayRegisterForEmergency)) return null;

  return (
    <Notice
      tone="warning"
      text="Emergency calls from desk phones have no registered address."
      action={{ label: 'Register', run: () => navigate('AdminEmergency') }}
    />
  );
}
