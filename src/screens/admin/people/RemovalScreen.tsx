// ─── Screen: removing a person, and choosing who takes over ──────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { USERS, type User } from '#domain/model/user';
import { SuccessorField } from '../../../components/admin/pickers/SuccessorField';
import { ReferenceRows } from '../../../components/admin/SetUpRow';
import { Stored } from '../../../components/admin/Stored';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Page } from '../../../components/page/Page';
import { Scroller } from '../../../components/page/Scroller';
import { Waiting } from '../../../components/ui/Blank';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useAccount } from '../../../context/AccountContext';
import { useDependents } from '../../../hooks/admin/useSetUpChecks';
import { useSubmission } from '../../../hooks/form/useSubmission';
import { useParams } from '../../../navigation/useParams';
import { perform } from '../../../services/server';
import { showToast } from '../../../stores/toastStore';
import { failureMessage } from '../../../utils/failure';

const SUCCESSOR_HINT =
  'They take this person’s place everywhere, and hear their voicemail, old and new.';
const NOBODY_HINT =
  'Calls and faxes go on to the spare extension, and its messages wait for whoever gets it next.';
const MEETINGS_NOTE =
  'Any meetings that they host pass to whoever takes over, with a new access code. If nobody does, they are cancelled.';

function wordsFor({
  displayName,
  invitedAt,
}: User): Record<'title' | 'verb' | 'warning' | 'done', string> {
  if (invitedAt !== null) {
    return {
      title: 'Withdraw invitation',
      verb: 'Withdraw',
      warning: 'The link in their e-mail stops working.',
      done: 'Invitation withdrawn',
    };
  }
  return {
    title: 'Remove from company',
    verb: 'Remove',
    warning: `${displayName} is signed out and cut off from any call at once. Voicemail PINs they knew are cancelled.`,
    done: `${displayName} removed`,
  };
}

function Removal({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const { conferencing } = useAccount().company;
  const { title, verb, warning, done } = wordsFor(user);
  const { rows: dependents, loading, failure, retry } = useDependents(user.id);
  const mayBeNeeded = user.extensionId !== null && (dependents.length > 0 || failure !== undefined);

  const successorId = z
    .string()
    .min(mayBeNeeded ? 1 : 0, 'Choose who takes over, or “Nobody for now”.')
    .nullable();
  const submission = useSubmission({
    schema: z.object({ successorId }),
    initial: { successorId: '' },
    async save(values) {
      await perform('removePerson', { userId: user.id, successorId: values.successorId || null });
      showToast({ icon: 'trash', title: done });
      // Back past the person's own screen, which has nobody left to show.
      if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
    },
  });
  const { control } = submission.form;
  const isNobody = useWatch({ control, name: 'successorId' }) === null;

  return (
    <Page
      title={title}
      subtitle={user.displayName}
      footer={!loading && <SubmitButton look="destructive" label={verb} submission={submission} />}
    >
      <Scroller>
        <Notice
          tone="warning"
          text={
            user.extensionId
              ? `${warning} Their extension stays as a spare, with its messages and call history.`
              : warning
          }
        />
        {user.extensionId !== null && (
          <SuccessorField
            control={control}
            name="successorId"
            label="Who takes over"
            hint={isNobody ? NOBODY_HINT : SUCCESSOR_HINT}
            leaverId={user.id}
          />
        )}
        {conferencing && user.invitedAt === null && <Notice icon="videocam" text={MEETINGS_NOTE} />}
        {loading && <Waiting />}
        {failure && (
          <Notice
            tone="danger"
            text={failureMessage(failure)}
            action={{ label: 'Retry', run: retry }}
          />
        )}
        {dependents.length > 0 && (
          <Section title="What depends on them" hint="Open one to give it to someone else first.">
            <ReferenceRows references={dependents} />
          </Section>
        )}
      </Scroller>
    </Page>
  );
}

export function RemovalScreen(): ReactNode {
  const { id } = useParams<'AdminRemoval'>();
  return (
    <Stored title="Person" collection={USERS} id={id}>
      {(user) => user && <Removal user={user} />}
    </Stored>
  );
}
