// ─── Screen: calling or writing to the support desk ──────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DIAGNOSTIC_NAMES, supportQuestionSchema } from '#domain/api/support';
import { displayNumber } from '#domain/phoneDisplay';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { Fact } from '../../components/ui/Fact';
import { LinkRow } from '../../components/ui/LinkRow';
import { Pane } from '../../components/ui/Pane';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useExtension } from '../../hooks/directory/useExtension';
import { useSubmission } from '../../hooks/form/useSubmission';
import { useDiagnostics } from '../../hooks/settings/useDiagnostics';
import { placeCall } from '../../services/calling/placeCall';
import { perform } from '../../services/server';
import { showToast } from '../../stores/toastStore';

export function SupportDeskScreen(): ReactNode {
  const { user, company } = useAccount();
  const { extensionId = null, email } = company.supportDesk;
  const phone = useExtension(extensionId).row?.number ?? company.supportDesk.phone;
  const navigation = useNavigation();
  const diagnostics = useDiagnostics();

  const submission = useSubmission({
    schema: supportQuestionSchema,
    initial: { subject: '', details: '' },
    async save(question) {
      await perform('sendSupportRequest', { ...question, diagnostics });
      showToast({
        icon: 'checkmark',
        title: 'Request sent',
        detail: `The reply will go to ${user.email}.`,
      });
      navigation.goBack();
    },
  });
  const { control } = submission.form;

  return (
    <FormPage title="Support desk" submitLabel="Send request" submission={submission}>
      {phone !== null && (
        <LinkRow
          icon="call-outline"
          title="Call the support desk"
          detail={displayNumber(phone, company.country)}
          onPress={() => placeCall(phone)}
        />
      )}
      {email !== null && <Row icon="mail-outline" title="Your request goes to" detail={email} />}
      <TextField control={control} name="subject" label="Subject" />
      <TextField control={control} name="details" label="What happened?" multiline />
      <Section title="Sent with your request">
        <Pane>
          {DIAGNOSTIC_NAMES.map(([key, name]) => (
            <Fact key={key} name={name} value={diagnostics[key]} />
          ))}
        </Pane>
      </Section>
    </FormPage>
  );
}
