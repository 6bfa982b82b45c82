// ─── Component: one person in a team ─────────────────────────────────────────

import type { ReactNode } from 'react';

import { Monogram } from '../ui/Monogram';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';

interface MemberRowProps {
  name: string;
  /** Left out for the user's own row. */
  onRemove?: () => void;
}

export function MemberRow({ name, onRemove }: MemberRowProps): ReactNode {
  return (
    <Row
      title={name}
      detail={onRemove ? undefined : 'You'}
      leading={<Monogram name={name} size={40} />}
      actions={
        onRemove && (
          <RoundButton icon="remove" tone="danger" label={`Remove ${name}`} onPress={onRemove} />
        )
      }
    />
  );
}
