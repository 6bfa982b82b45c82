// ─── Screen: create a team ───────────────────────────────────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { chatOperations } from '#domain/api/chat';
import { AddPeopleButton, type Colleague } from '../../components/chat/AddPeopleButton';
import { MemberRow } from '../../components/chat/MemberRow';
import { TeamNameField } from '../../components/chat/TeamNameField';
import { FormPage } from '../../components/form/FormPage';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { perform } from '../../services/server';

const schema = chatOperations.createTeam.input.pick({ name: true });

export function NewTeamScreen(): ReactNode {
  const { user } = useAccount();
  const navigation = useNavigation();
  const [people, setPeople] = useState<Colleague[]>([]);
  const userIds = people.map(({ userId }) => userId);

  const submission = useSubmission({
    schema,
    initial: { name: '' },
    async save({ name }) {
      const created = await perform('createTeam', { name, userIds });
      navigation.dispatch(StackActions.replace('Conversation', created));
    },
  });

  return (
    <FormPage title="New team" submitLabel="Create team" submission={submission}>
      <TeamNameField control={submission.form.control} name="name" />
      <Section title="Members" hint="Only members see its messages, tasks and files.">
        <MemberRow name={user.displayName} />
        {people.map((person) => (
          <MemberRow
            key={person.userId}
            name={person.name}
            onRemove={() => setPeople(people.filter((other) => other !== person))}
          />
        ))}
        <AddPeopleButton
          memberIds={[user.id, ...userIds]}
          onAdd={(added) => setPeople([...people, ...added])}
        />
      </Section>
    </FormPage>
  );
}
