// ─── Meetings: one colleague or guest who is invited ─────────────────────────

import type { ReactNode } from 'react';

import { Monogram } from '../ui/Monogram';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';

interface InviteeRowProps {
  name: string;
  email?: string;
  onRemove?(): void;
}

export function InviteeRow({ name, email = '', onRemove }: InviteeRowProps): ReactNode {
  const title = name || email;
  return (
    <Row
      title={title}
      detail={name && email ? email : undefined}
      leading={<Monogram name={title} size={36} />}
      actions={
        onRemove && <RoundButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
      }
    />
  );
}
