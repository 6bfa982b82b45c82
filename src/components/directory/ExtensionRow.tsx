// ─── Directory: a row for a colleague who is known by their extension’s id ───

import type { ReactNode } from 'react';

import { useExtension } from '../../hooks/directory/useExtension';
import { useIsCramped } from '../../theme/useIsCramped';
import { Monogram } from '../ui/Monogram';
import { RoundButton } from '../ui/RoundButton';
import { Row, type RowProps } from '../ui/Row';

interface ExtensionRowProps extends Pick<RowProps, 'detail' | 'highlighted' | 'actions'> {
  extensionId: string | undefined;
  onMoveUp?: () => void;
  onRemove?: () => void;
}

export function ExtensionRow({
  extensionId,
  onMoveUp,
  onRemove,
  ...rest
}: ExtensionRowProps): ReactNode {
  const { row, loading, failure } = useExtension(extensionId);
  const cramped = useIsCramped();
  const whyMissing = failure ? 'Couldn’t load this person' : 'Deleted extension';
  const name = row?.name ?? (loading ? 'Loading…' : whyMissing);
  return (
    <Row
      title={name}
      detail={row && `Ext. ${row.number}`}
      leading={!cramped && <Monogram name={row?.name ?? ''} size={40} />}
      actions={
        onRemove && (
          <>
            {onMoveUp && (
              <RoundButton icon="arrow-up" label={`Move ${name} up`} onPress={onMoveUp} />
            )}
            <RoundButton icon="remove" tone="danger" label={`Remove ${name}`} onPress={onRemove} />
          </>
        )
      }
      {...rest}
    />
  );
}
