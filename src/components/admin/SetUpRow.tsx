// ─── Admin: a part of the set-up, leading to its editor ──────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Reference } from '#domain/admin/references';
import { LinkRow } from '../ui/LinkRow';
import { SUBJECT_ICONS } from './subjectIcons';

interface SetUpRowProps {
  item: Omit<Reference, 'uses'>;
  /** Why it is listed. */
  remark: string;
  onOpen?(): void;
}

const KIND_NAMES: Record<Reference['kind'], string> = {
  rule: 'Answering rule',
  extension: 'Spare extension',
  number: 'Phone number',
  voicemailBox: 'Voicemail box',
  receptionist: 'Receptionist',
  queue: 'Queue',
  rota: 'On-call rota',
  closure: 'Company setting',
  supportDesk: 'Company setting',
  emergency: 'Company setting',
};

const EDITORS = {
  extension: 'AdminExtension',
  number: 'AdminNumber',
  voicemailBox: 'AdminBox',
  receptionist: 'AdminReceptionist',
  queue: 'AdminQueue',
  rota: 'AdminRota',
} as const;

export function SetUpRow({ item, remark, onOpen }: SetUpRowProps): ReactNode {
  const { navigate, dispatch } = useNavigation();
  const { kind, id, name, extensionId = '' } = item;

  function open(): void {
    onOpen?.();
    if (kind === 'rule') navigate('RuleEditor', { extensionId, ruleId: id });
    else if (kind === 'supportDesk') navigate('AdminSupportDesk');
    else if (kind === 'emergency') navigate('AdminEmergency');
    else if (kind === 'closure') navigate('AdminCloseNow');
    else dispatch(StackActions.push(EDITORS[kind], { id }));
  }

  return (
    <LinkRow
      icon={SUBJECT_ICONS[kind]}
      title={name}
      detail={`${KIND_NAMES[kind]}: ${remark}`}
      onPress={open}
    />
  );
}

export function ReferenceRows({
  references,
  onOpen,
}: { references: Reference[] } & Pick<SetUpRowProps, 'onOpen'>): ReactNode {
  return references.map(({ uses, ...item }) => (
    <SetUpRow
      key={`${item.kind}/${item.id}`}
      item={item}
      remark={uses.join(', ')}
      onOpen={onOpen}
    />
  ));
}
