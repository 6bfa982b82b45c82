// ─── Screen: rename a team ───────────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { chatOperations } from '#domain/api/chat';
import { ChatGate } from '../../components/chat/ChatGate';
import { TeamNameField } from '../../components/chat/TeamNameField';
import { FormPage } from '../../components/form/FormPage';
import { useChat } from '../../context/ChatContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { perform } from '../../services/server';

function RenameForm(): ReactNode {
  const { conversation, title } = useChat();
  const navigation = useNavigation();
  const submission = useSubmission({
    schema: chatOperations.renameTeam.input,
    initial: { conversationId: conversation.id, name: title },
    save: (input) => perform('renameTeam', input).then(navigation.goBack),
  });

  return (
    <FormPage title="Rename team" submission={submission}>
      <TeamNameField control={submission.form.control} name="name" />
    </FormPage>
  );
}

export function RenameTeamScreen(): ReactNode {
  return (
    <ChatGate>
      <RenameForm />
    </ChatGate>
  );
}
