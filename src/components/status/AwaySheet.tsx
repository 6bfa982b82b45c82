// ─── Status: going away, changing it, and coming back early ──────────────────

import { useState, type ReactNode } from 'react';

import { extensionScope } from '#domain/mediaKeys';
import { NO_STATUS } from '#domain/status';
import { useAccount } from '../../context/AccountContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { useMyGreetings } from '../../hooks/greetings/useMyGreetings';
import { useMyStatus } from '../../hooks/status/useMyStatus';
import { storeGreeting } from '../../services/greetings/myGreetings';
import { changeCallHandling } from '../../services/myPhone/callHandling';
import { ClipSheet } from '../audio/ClipSheet';
import { SubmitButton } from '../form/SubmitButton';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useAfterSheet } from '../ui/useAfterSheet';
import { Words } from '../ui/Words';
import { AwayGreetingField, CoverFields, ReturnFields } from './AwayFields';
import { awayFormSchema, awayValuesOf } from './awayForm';

type Shown = 'form' | 'recorder';

export function AwaySheet({ onClose }: { onClose(): void }): ReactNode {
  const { user, company, extension } = useAccount();
  const { away, change } = useMyStatus();
  const { greetings } = useMyGreetings();
  const { afterwards, onGone } = useAfterSheet();
  const [shown, setShown] = useState<Shown | null>('form');
  const [initial] = useState(() => awayValuesOf(away, Date.now()));

  const submission = useSubmission({
    schema: awayFormSchema,
    initial,
    async save(values) {
      const mayExist =
        greetings.loading || greetings.rows.some(({ id }) => id === values.greetingId);
      const greetingId = mayExist ? values.greetingId : null;
      await changeCallHandling({ ...NO_STATUS, away: { ...values, greetingId } });
      onClose();
    },
  });
  const { control, setValue } = submission.form;

  function swapTo(next: Shown): void {
    setShown(null);
    afterwards(() => setShown(next));
  }

  function comeBack(): void {
    change({ away: null });
    onClose();
  }

  return (
    <>
      <Sheet
        open={shown === 'form'}
        title="Away until…"
        pinned={submission.unsaved}
        onClose={onClose}
        onGone={onGone}
      >
        <ReturnFields control={control} />
        <CoverFields control={control} />
        <AwayGreetingField
          control={control}
          greetings={greetings.rows}
          onRecord={() => swapTo('recorder')}
        />
        <Words kind="hint" tone="quiet">
          Queues skip you, alerts stay quiet and colleagues see that you’re away. It ends by itself.
        </Words>
        <SubmitButton label={away ? 'Save' : 'Start now'} submission={submission} />
        {away && <Button look="glass" label="I’m back" onPress={comeBack} />}
      </Sheet>
      {extension && (
        <ClipSheet
          open={shown === 'recorder'}
          title="Away greeting"
          scope={extensionScope(company.id, extension.id)}
          hint={`Try: “This is ${user.displayName}. I’m away at the moment. Leave a message and I’ll call you when I’m back.”`}
          suggestedName="Away"
          onSave={async (clip) =>
            setValue('greetingId', await storeGreeting(clip), { shouldDirty: true })
          }
          onClose={() => swapTo('form')}
          onGone={onGone}
        />
      )}
    </>
  );
}
