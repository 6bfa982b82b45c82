// ─── Sheet: sets or removes a box's PIN ──────────────────────────────────────

import type { ReactNode } from 'react';

import { voicemailOperations } from '#domain/api/voicemail';
import { PIN_DIGITS, type VoicemailBox } from '#domain/model/voicemail';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { removePin, setPin } from '../../services/voicemail/boxSettings';
import { showDone } from '../../stores/toastStore';
import { SubmitButton } from '../form/SubmitButton';
import { PasswordField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface PinSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  box: VoicemailBox;
  hasPin: boolean;
}

const pinSchema = voicemailOperations.setVoicemailPin.input.pick({ pin: true });

export function PinSheet({ box, hasPin, open, onClose }: PinSheetProps): ReactNode {
  return (
    <Sheet open={open} title={hasPin ? 'Change PIN' : 'Set a PIN'} onClose={onClose}>
      {box.kind === 'shared' && <Notice text={`Everyone in ${box.name} shares this PIN.`} />}
      <PinForm box={box} hasPin={hasPin} onClose={onClose} />
    </Sheet>
  );
}

/** Inside the sheet, so that what was typed goes when it closes. */
function PinForm({ box, hasPin, onClose }: Omit<PinSheetProps, 'open'>): ReactNode {
  const submission = useSubmission({
    schema: pinSchema,
    initial: { pin: '' },
    async save({ pin }) {
      await setPin(box.id, pin);
      onClose();
      showDone('PIN saved');
    },
  });
  const removal = useAction(async () => {
    await removePin(box.id).finally(onClose);
    showDone('PIN removed');
  });

  return (
    <>
      <PasswordField
        control={submission.form.control}
        name="pin"
        label="New PIN"
        hint={`${PIN_DIGITS.fewest} to ${PIN_DIGITS.most} digits.`}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Save PIN" submission={submission} />
      {hasPin && (
        <Button look="caution" label="Remove PIN" busy={removal.busy} onPress={removal.run} />
      )}
    </>
  );
}
