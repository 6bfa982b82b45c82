// ─── Screen: which calls are recorded, and for how long ──────────────────────

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Identified } from '#domain/collection';
import type { RecordingTarget } from '#domain/model/callRecording';
import { leadsToPeople } from '#domain/model/phoneNumber';
import { displayNumber } from '#domain/phoneDisplay';
import { NO_MATCHES } from '../../../components/admin/ListPage';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LiveList } from '../../../components/list/LiveList';
import { SearchBox } from '../../../components/list/SearchBox';
import { Page } from '../../../components/page/Page';
import { RecordingModeRow, RetentionRow } from '../../../components/recording/RecordingChoices';
import { Blank } from '../../../components/ui/Blank';
import { Segments, type Segment } from '../../../components/ui/Segments';
import { Stack } from '../../../components/ui/Stack';
import { Words } from '../../../components/ui/Words';
import { useAccount } from '../../../context/AccountContext';
import { useCompanyNumbers, useQueues } from '../../../hooks/admin/useSetUpLists';
import type { LiveRows } from '../../../hooks/data/useLiveList';
import { useAllExtensions } from '../../../hooks/directory/useDirectory';
import { SPACE } from '../../../theme/metrics';

type Kind = RecordingTarget['kind'];

const TITLE = 'Call recording';

const KINDS: Segment<Kind>[] = [
  { value: 'number', label: 'Lines' },
  { value: 'queue', label: 'Queues' },
  { value: 'extension', label: 'People' },
];

function Introduction(): ReactElement {
  return (
    <Stack style={styles.introduction}>
      <RetentionRow />
      <Words kind="hint" tone="quiet">
        Everybody on a recorded call hears an announcement first. Admins and those who took part can
        listen afterwards.
      </Words>
    </Stack>
  );
}

interface TargetsProps<Row> {
  kind: Kind;
  search: string;
  list: LiveRows<Row>;
  nameOf(row: Row): string;
}

function Targets<Row extends Identified>({
  kind,
  search,
  list,
  nameOf,
}: TargetsProps<Row>): ReactNode {
  const none = { icon: SUBJECT_ICONS[kind], title: 'None yet', hint: 'Add one in Admin first.' };
  return (
    <LiveList
      list={list}
      ListHeaderComponent={search ? null : Introduction}
      empty={search ? NO_MATCHES : none}
      renderRow={(row) => <RecordingModeRow kind={kind} id={row.id} name={nameOf(row)} />}
    />
  );
}

function Lines({ search }: { search: string }): ReactNode {
  const { country } = useAccount().company;
  const numbers = useCompanyNumbers(search);
  return (
    <Targets
      kind="number"
      search={search}
      list={{ ...numbers, rows: numbers.rows.filter(({ route }) => leadsToPeople(route)) }}
      nameOf={({ label, e164 }) =>
        [displayNumber(e164, country), label].filter(Boolean).join(' · ')
      }
    />
  );
}

function Queues({ search }: { search: string }): ReactNode {
  return (
    <Targets kind="queue" search={search} list={useQueues(search)} nameOf={({ name }) => name} />
  );
}

function People({ search }: { search: string }): ReactNode {
  const extensions = useAllExtensions(search);
  return <Targets kind="extension" search={search} list={extensions} nameOf={({ name }) => name} />;
}

const LISTS = { number: Lines, queue: Queues, extension: People };

export function RecordingScreen(): ReactNode {
  const [kind, setKind] = useState<Kind>('number');
  const [search, setSearch] = useState('');
  const List = LISTS[kind];

  if (!useAccount().company.recording) {
    return (
      <Page title={TITLE}>
        <Blank
          icon={SUBJECT_ICONS.recording}
          title="Not in your plan"
          hint="Ask your phone service provider to add call recording."
        />
      </Page>
    );
  }
  return (
    <Page
      title={TITLE}
      controls={
        <>
          <Segments<Kind> label="What to record" segments={KINDS} value={kind} onChange={setKind} />
          <SearchBox label="Search" value={search} onChange={setSearch} />
        </>
      }
    >
      <List search={search} />
    </Page>
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: SPACE.md } });
