// ─── Admin: the way to a colleague's answering rules ─────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkRow } from '../../ui/LinkRow';
import { SUBJECT_ICONS } from '../subjectIcons';

export function RulesRow({ extensionId }: { extensionId: string }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <LinkRow
      icon={SUBJECT_ICONS.rule}
      title="Answering rules"
      detail="When calls ring, are forwarded or go to voicemail."
      onPress={() => navigate('AnsweringRules', { extensionId })}
    />
  );
}
