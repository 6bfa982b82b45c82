// ─── Component: stops a fax that the server is sending ───────────────────────

import type { ReactNode } from 'react';

import { useAction } from '../../hooks/data/useAction';
import { cancelFax } from '../../services/fax/faxActions';
import type { ShownFax } from '../../services/fax/shownFax';
import { askUser } from '../../stores/questionStore';
import { RoundButton } from '../ui/RoundButton';

export function CancelFaxButton({ fax }: { fax: ShownFax }): ReactNode {
  const cancel = useAction(async () => {
    const agreed = await askUser({
      title: 'Cancel this fax?',
      detail: 'Pages that have already gone through can’t be taken back.',
      confirmLabel: 'Stop sending',
      cancelLabel: 'Keep sending',
      destructive: true,
    });
    if (agreed) await cancelFax(fax.id);
  });

  return (
    <RoundButton
      captioned
      icon="close"
      label="Cancel fax"
      tone="danger"
      disabled={fax.cancelling}
      onPress={cancel.run}
    />
  );
}
