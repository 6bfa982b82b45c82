// ─── Status: going away, changing it, and coming back early ──────────────────

import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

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
import { AwayGreetingField, CoverFields, PeriodFields } from './AwayFields';
import { awayFormSchema, awayValuesOf } from './awayForm';

type Shown = 'form' | 'recorder';

export function AwaySheet({ onClose }: { onClose(): void }): ReactNode {
  const { user, company, extension } = useAccount();
  const { away, booked, change } = useMyStatus();
  const { greetings } = useMyGreetings();
  const { afterwards, onGone } = useAfterSheet();
  const [shown, setShown] = useState<Shown | null>('form');
  const [initial] = useState(() => awayValuesOf(away ?? booked, Date.now()));

  const submission = useSubmission({
    schema: awayFormSchema,
    initial,
    async save(values) {
      const mayExist =
        greetings.loading || greetings.rows.some(({ id }) => id === values.greetingId);
      const greetingId = mayExist ? values.greetingId : null;
      // Only an Away that starts now takes the place of Do Not Disturb.
      const replaced = values.from ? {} : NO_STATUS;
      await changeCallHandling({ ...replaced, away: { ...values, greetingId } });
      onClose();
    },
  });
  const { control, setValue } = submission.form;
  const startLabel = useWatch({ control, name: 'starts' }) === 'now' ? 'Start now' : 'Book it';

  function swapTo(next: Shown): void {
    setShown(null);
    afterwards(() => setShown(next));
  }

  function endAway(): void {
    change({ away: null });
    onClose();
  }

  return (
    <>
      <Sheet
        open={shown === 'form'}
        title="Away"
        pinned={submission.unsaved}
        onClose={onClose}
        onGone={onGone}
      >
        <PeriodFields control={control} />
        <CoverFields control={control} />
        <AwayGreetingField
          control={control}
          greetings={greetings.rows}
          onRecord={() => swapTo('recorder')}
        />
        <Words kind="hint" tone="quiet">
          Queues skip you, alerts stay quiet and colleagues see that you’re away. It ends by itself.
        </Words>
        <SubmitButton label={(away ?? booked) ? 'Save' : startLabel} submission={submission} />
        {away && <Button look="glass" label="I’m back" onPress={endAway} />}
        {booked && <Button look="glass" label="Cancel this booking" onPress={endAway} />}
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
