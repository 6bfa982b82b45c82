// ─── Component: a team's members, with adding, removing and leaving ──────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { memberName } from '#domain/chat/conversations';
import { useChat } from '../../context/ChatContext';
import { useAction } from '../../hooks/data/useAction';
import { forgetConversation } from '../../services/chat/forgetConversation';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { AddPeopleButton, type Colleague } from './AddPeopleButton';
import { MemberRow } from './MemberRow';

export function TeamMembers(): ReactNode {
  const { conversation, userId, title } = useChat();
  const { id: conversationId, memberIds } = conversation;
  const navigation = useNavigation();
  const others = memberIds
    .filter((id) => id !== userId)
    .map((id) => ({ userId: id, name: memberName(conversation, id) }))
    .sort((a, b) => a.name.localeCompare(b.name));

  const add = useAction((people: Colleague[]) =>
    perform('addTeamMembers', { conversationId, userIds: people.map((person) => person.userId) }),
  );

  const remove = useAction(async (person: Colleague) => {
    const agreed = await askUser({
      title: `Remove ${person.name}?`,
      detail: `They will no longer see the messages, tasks and files in ${title}.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await perform('removeTeamMember', { conversationId, userId: person.userId });
  });

  const leave = useAction(async () => {
    const agreed = await askUser({
      title: `Leave ${title}?`,
      detail:
        others.length > 0
          ? 'You will no longer see its messages, tasks and files. Any member can add you again.'
          : 'You are its last member, so its messages, tasks and files will be deleted for good.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (!agreed) return;
    await perform('removeTeamMember', { conversationId, userId });
    navigation.dispatch(StackActions.popToTop());
    forgetConversation(conversationId);
  });

  return (
    <>
      <Section title="Members">
        <MemberRow name={memberName(conversation, userId)} />
        {others.map((person) => (
          <MemberRow key={person.userId} name={person.name} onRemove={() => remove.run(person)} />
        ))}
        <AddPeopleButton memberIds={memberIds} busy={add.busy} onAdd={add.run} />
      </Section>
      <Button
        look="caution"
        icon="exit-outline"
        label="Leave team"
        busy={leave.busy}
        onPress={leave.run}
      />
    </>
  );
}
