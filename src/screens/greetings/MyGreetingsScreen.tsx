// ─── Screen: the user's voicemail greetings ──────────────────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { extensionScope } from '#domain/mediaKeys';
import { ClipSheet } from '../../components/audio/ClipSheet';
import { GreetingCard } from '../../components/greetings/GreetingCard';
import { LiveList } from '../../components/list/LiveList';
import { Page } from '../../components/page/Page';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAccount } from '../../context/AccountContext';
import { useMyGreetings } from '../../hooks/greetings/useMyGreetings';
import { addGreeting } from '../../services/greetings/myGreetings';
import { SPACE } from '../../theme/metrics';

export function MyGreetingsScreen(): ReactNode {
  const { user, company, extension } = useAccount();
  const { greetings, chosenId, isCompanyGreeting, unsentChoice } = useMyGreetings();
  const [adding, setAdding] = useState(false);
  const count = greetings.rows.length;

  return (
    <Page
      title="Greetings"
      controls={
        unsentChoice?.state === 'waiting' ? (
          <Notice tone="warning" text="Not saved yet. Callers still hear your earlier choice." />
        ) : (
          isCompanyGreeting && <Notice text="Callers hear a greeting that your admin chose." />
        )
      }
      footer={<Button icon="mic" label="New greeting" onPress={() => setAdding(true)} />}
    >
      <LiveList
        list={greetings}
        ListHeaderComponent={<GreetingCard greeting={null} chosen={chosenId === null} />}
        ListHeaderComponentStyle={styles.standard}
        renderRow={(greeting) => (
          <GreetingCard greeting={greeting} chosen={greeting.id === chosenId} />
        )}
        empty={{
          icon: 'mic-outline',
          title: 'Greet callers in your own voice',
          hint: 'Record what they hear before leaving a message. You can keep several, such as one for holidays.',
        }}
      />
      {extension && (
        <ClipSheet
          open={adding}
          title="New greeting"
          scope={extensionScope(company.id, extension.id)}
          hint={`Try: “You’ve reached ${user.displayName} at ${company.name}. Leave a message and I’ll call you back.”`}
          suggestedName={count === 0 ? 'My greeting' : `Greeting ${count + 1}`}
          onSave={addGreeting}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ standard: { paddingBottom: SPACE.row } });
