// ─── Component: offline changes to customers that need a decision ────────────

import { useState, type ReactNode } from 'react';

import { customerSummary } from '#domain/customers/customerText';
import { useAccount } from '../../context/AccountContext';
import { useRefusedSaves } from '../../hooks/customers/useRefusedSaves';
import { useAction } from '../../hooks/data/useAction';
import { resolveRefusedSave } from '../../services/customers/customerActions';
import type { RefusedSave } from '../../services/customers/senders';
import { discardQueued } from '../../services/sendQueue/sendQueue';
import { showDone } from '../../stores/toastStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

function Review({ item }: { item: RefusedSave }): ReactNode {
  const { name, email, detail } = item.input;
  const summary = customerSummary(item.input, useAccount().company.country);
  const [open, setOpen] = useState(false);
  const discard = useAction(() => discardQueued(item.id));
  const save = useAction(async () => {
    setOpen(false);
    await resolveRefusedSave(item);
    showDone('Saved');
  });

  return (
    <>
      <Notice
        tone="danger"
        text={`${name} wasn’t saved.`}
        action={{ label: 'Review', run: () => setOpen(true) }}
      />
      <Sheet open={open} title="Not saved" onClose={() => setOpen(false)}>
        <Notice tone="danger" text={item.failure} />
        <Row title={name} detail={[summary, email, detail].filter(Boolean).join('\n')} />
        <Button label="Try again" busy={save.busy} onPress={() => save.run()} />
        <Button look="caution" label="Discard" onPress={() => discard.run()} />
      </Sheet>
    </>
  );
}

/** One at a time, oldest first, since a later change may build on an earlier one. */
export function RefusedSaves(): ReactNode {
  const [item] = useRefusedSaves();
  return item && <Review key={item.id} item={item} />;
}
