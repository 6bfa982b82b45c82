// ─── Admin: what still uses something, each leading to its editor ────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Reference } from '#domain/admin/references';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';
import { Words } from '../ui/Words';
import { SUBJECT_ICONS } from './subjectIcons';

interface ReferencesSheetProps {
  references: Reference[];
  onClose(): void;
}

const KIND_NAMES: Record<Reference['kind'], string> = {
  rule: 'Answering rule',
  extension: 'Spare extension',
  number: 'Phone number',
  voicemailBox: 'Voicemail box',
  receptionist: 'Receptionist',
  queue: 'Queue',
  supportDesk: 'Company setting',
};

const EDITORS = {
  extension: 'AdminExtension',
  number: 'AdminNumber',
  voicemailBox: 'AdminBox',
  receptionist: 'AdminReceptionist',
  queue: 'AdminQueue',
} as const;

export function ReferencesSheet({ references, onClose }: ReferencesSheetProps): ReactNode {
  const { navigate, dispatch } = useNavigation();

  function open({ kind, id, extensionId = '' }: Reference): void {
    onClose();
    if (kind === 'rule') navigate('RuleEditor', { extensionId, ruleId: id });
    else if (kind === 'supportDesk') navigate('AdminSupportDesk');
    else dispatch(StackActions.push(EDITORS[kind], { id }));
  }

  return (
    <Sheet open={references.length > 0} title="This is still in use" onClose={onClose}>
      <Words tone="quiet">
        Nothing has been deleted, so that no caller is cut off. Change each of these first, then try
        again.
      </Words>
      {references.map((reference) => (
        <LinkRow
          key={`${reference.kind}/${reference.id}`}
          icon={SUBJECT_ICONS[reference.kind]}
          title={reference.name}
          detail={`${KIND_NAMES[reference.kind]}: ${reference.uses.join(', ')}`}
          onPress={() => open(reference)}
        />
      ))}
    </Sheet>
  );
}
