// ─── Screen: one history of a customer, or of any number ─────────────────────

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '#domain/history/entries';
import { EntryRecording } from '../../components/history/EntryRecording';
import { EntryRow } from '../../components/history/EntryRow';
import { HistoryHeader } from '../../components/history/HistoryHeader';
import { NoteButton } from '../../components/history/NoteButton';
import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { Waiting, type BlankProps } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { RoundButton } from '../../components/ui/RoundButton';
import type { LiveRows } from '../../hooks/data/useLiveList';
import { useHistory } from '../../hooks/history/useHistory';
import { useParty } from '../../hooks/history/useParty';
import { useParams } from '../../navigation/useParams';
import { useIsConnected } from '../../stores/networkStore';
import { SPACE } from '../../theme/metrics';

const NOTHING_YET: BlankProps = {
  icon: 'time-outline',
  title: 'No history yet',
  hint: 'Your calls and messages with them will be here, with everybody’s notes.',
};

function TimelineEnd({ history }: { history: LiveRows<HistoryEntry> }): ReactNode {
  const { rows, loading, failure, hasMore, retry, loadMore } = history;
  const connected = useIsConnected();

  if (rows.length === 0) return <Pending status={history} empty={NOTHING_YET} />;
  if (failure) {
    return (
      <Notice
        tone="danger"
        text="Part of this history didn’t load."
        action={{ label: 'Try again', run: retry }}
      />
    );
  }
  if (!connected && (loading || hasMore))
    return <Notice text="The rest will load when you’re back online." />;
  return hasMore && <Button look="glass" label="Show older" onPress={loadMore} />;
}

interface TimelineProps {
  /** Null while they are looked up. The user's own lines load meanwhile. */
  numbers: string[] | null;
  /** An element, so that it is not drawn again as each of the history's queries answers. */
  header: ReactElement | null;
}

function Timeline({ numbers, header }: TimelineProps): ReactNode {
  const history = useHistory(numbers);
  if (!numbers) return <Waiting />;
  return (
    <FlashList
      data={history.rows}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <View style={styles.entry}>
          <EntryRow entry={item} />
          <EntryRecording entry={item} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<TimelineEnd history={history} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const { number, customerId } = useParams<'History'>();
  const { customer, numbers } = useParty(number, customerId);

  return (
    <Page
      title="History"
      actions={
        customer && (
          <RoundButton
            icon="pencil"
            label="Edit customer"
            onPress={() => navigation.navigate('CustomerEditor', { customerId: customer.id })}
          />
        )
      }
      footer={<NoteButton look="primary" number={number} name={null} />}
    >
      <Timeline
        numbers={numbers}
        header={numbers && <HistoryHeader number={number} numbers={numbers} customer={customer} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter },
  header: { paddingBottom: SPACE.gutter },
  entry: { gap: SPACE.xs, paddingBottom: SPACE.row },
});
