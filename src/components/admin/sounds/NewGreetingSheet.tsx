// ─── Admin: recording a company greeting, with words to say ──────────────────

import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { companyScope } from '#domain/mediaKeys';
import type { Greeting } from '#domain/model/audio';
import { useAccount } from '../../../context/AccountContext';
import { perform } from '../../../services/server';
import { ClipSheet } from '../../audio/ClipSheet';

interface Purpose {
  kind: Greeting['kind'];
  name: string;
  script(companyName: string): string;
}

const GREETING_PURPOSES = {
  welcome: {
    kind: 'receptionist',
    name: 'Welcome',
    script: (company) =>
      `Thank you for calling ${company}. For sales, press 1. For accounts, press 2.`,
  },
  closed: {
    kind: 'receptionist',
    name: 'We’re closed',
    script: (company) => `${company} is closed just now. We’re open on weekdays from nine to five.`,
  },
  closure: {
    kind: 'receptionist',
    name: 'Closed for now',
    script: (company) =>
      `${company} has had to close because of the weather. We’re sorry, and will be back soon.`,
  },
  queue: {
    kind: 'queue',
    name: 'Please hold',
    script: () => 'Thanks for calling. Please hold, and we’ll be with you as soon as we can.',
  },
  voicemail: {
    kind: 'voicemail',
    name: 'Leave a message',
    script: () => 'Sorry we missed you. Leave your name and number, and we’ll call you back.',
  },
} satisfies Record<string, Purpose>;

export type GreetingPurpose = keyof typeof GREETING_PURPOSES;

interface NewGreetingSheetProps {
  open: boolean;
  purpose: GreetingPurpose;
  onClose(): void;
  onSaved?(greetingId: string): void;
}

export function NewGreetingSheet({ purpose, onSaved, ...sheet }: NewGreetingSheetProps): ReactNode {
  const { company } = useAccount();
  const [id, setId] = useState(() => randomUUID());
  const { kind, name: suggestedName, script }: Purpose = GREETING_PURPOSES[purpose];
  return (
    <ClipSheet
      {...sheet}
      title="New greeting"
      scope={companyScope(company.id)}
      hint={`Say something like: “${script(company.name)}”`}
      suggestedName={suggestedName}
      onSave={async ({ name, ...clip }) => {
        await perform('saveCompanyGreeting', { id, name, kind, clip });
        onSaved?.(id);
        setId(randomUUID());
      }}
    />
  );
}
