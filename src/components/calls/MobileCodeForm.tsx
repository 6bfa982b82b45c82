// ─── Calls: confirming the code that was texted ──────────────────────────────

import type { ReactNode } from 'react';

import { callControlOperations, MOBILE_CODE_LENGTH } from '#domain/api/callControl';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useSecondsSince } from '../../hooks/calls/useSecondsSince';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { sendMobileCode, type SentCode } from '../../services/calling/verifiedMobile';
import { perform } from '../../services/server';
import { durationText } from '../../utils/timeText';
import { FormPage } from '../form/FormPage';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface MobileCodeFormProps {
  sent: SentCode;
  onSent(sent: SentCode): void;
  onChangeNumber(): void;
  onVerified(): Promise<void>;
}

function ResendButton({ sent, onSent }: Pick<MobileCodeFormProps, 'sent' | 'onSent'>): ReactNode {
  const secondsLeft = -useSecondsSince(sent.resendAt);
  const resend = useAction(async () => onSent(await sendMobileCode(sent.mobileNumber)));
  return (
    <Button
      look="glass"
      label={secondsLeft > 0 ? `Send again in ${durationText(secondsLeft)}` : 'Send again'}
      disabled={secondsLeft > 0}
      busy={resend.busy}
      onPress={resend.run}
    />
  );
}

export function MobileCodeForm({
  sent,
  onSent,
  onChangeNumber,
  onVerified,
}: MobileCodeFormProps): ReactNode {
  const shownNumber = displayNumber(sent.mobileNumber, useAccount().company.country);
  const submission = useSubmission({
    schema: callControlOperations.confirmMobileCode.input,
    initial: { code: '' },
    async save(input) {
      await perform('confirmMobileCode', input);
      await onVerified();
    },
  });

  return (
    <FormPage title="Check your texts" submission={submission} submitLabel="Verify">
      <Notice
        icon="chatbox-ellipses"
        text={`We’ve sent a ${MOBILE_CODE_LENGTH}-digit code to ${shownNumber}.`}
        action={{ label: 'Change', run: onChangeNumber }}
      />
      <TextField
        control={submission.form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <ResendButton sent={sent} onSent={onSent} />
    </FormPage>
  );
}
