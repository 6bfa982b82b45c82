// ─── Calls: asking for a mobile number to verify ─────────────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

import { displayNumber } from '#domain/phoneDisplay';
import { typedNumber } from '#domain/typedNumber';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { removeMobile, sendMobileCode, type SentCode } from '../../services/calling/verifiedMobile';
import { FormPage } from '../form/FormPage';
import { PhoneField } from '../form/TextField';
import { GlyphTile } from '../ui/GlyphTile';
import { Notice } from '../ui/Notice';
import { Pane } from '../ui/Pane';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface MobileNumberFormProps {
  /** A code that has been sent already, and can still be entered. */
  earlier: SentCode | null;
  onSent(sent: SentCode): void;
}

function VerifiedNumber({ number }: { number: string }): ReactNode {
  const { country } = useAccount().company;
  const remove = useAction(removeMobile);
  return (
    <Row
      icon="shield-checkmark-outline"
      title={displayNumber(number, country)}
      detail="Verified"
      actions={
        <RoundButton
          icon="trash-outline"
          tone="danger"
          label="Remove this number"
          busy={remove.busy}
          onPress={remove.run}
        />
      }
    />
  );
}

export function MobileNumberForm({ earlier, onSent }: MobileNumberFormProps): ReactNode {
  const { user, company } = useAccount();
  const submission = useSubmission({
    schema: z.object({ mobileNumber: typedNumber(company.country) }),
    initial: { mobileNumber: '' },
    save: async ({ mobileNumber }) => onSent(await sendMobileCode(mobileNumber)),
  });

  return (
    <FormPage title="Mobile number" submission={submission} submitLabel="Text me a code">
      <Pane>
        <Stack across>
          <GlyphTile name="cellular" />
          <Words kind="bar">For Carrier calls</Words>
        </Stack>
        <Words tone="quiet">
          When data is poor, Dialfinch rings your mobile and connects you over the mobile network.
          It also rings it for any on-call rota that you’re on. Colleagues and the people you call
          never see this number.
        </Words>
      </Pane>
      {user.mobileNumber && <VerifiedNumber number={user.mobileNumber} />}
      {earlier && (
        <Notice
          icon="chatbox-ellipses"
          text={`A code has been sent to ${displayNumber(earlier.mobileNumber, company.country)}.`}
          action={{ label: 'Enter it', run: () => onSent(earlier) }}
        />
      )}
      <PhoneField
        control={submission.form.control}
        name="mobileNumber"
        label={user.mobileNumber ? 'New mobile number' : 'Your mobile number'}
        hint="We’ll text it a code to check that it’s yours."
        autoComplete="tel"
        onSubmitEditing={submission.submit}
      />
    </FormPage>
  );
}
