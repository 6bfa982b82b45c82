// ─── Admin: a searchable list, with a way to add to it ───────────────────────

import type { ReactElement, ReactNode } from 'react';

import type { Identified } from '#domain/collection';
import type { LiveRows } from '../../hooks/data/useLiveList';
import { LiveList } from '../list/LiveList';
import { SearchBox } from '../list/SearchBox';
import { Page } from '../page/Page';
import type { BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';

interface ListPageProps<Row> {
  title: string;
  list: LiveRows<Row>;
  renderRow(row: Row): ReactElement;
  search: string;
  onSearch(search: string): void;
  /** Explains what these things are, to someone who has none yet. */
  empty: BlankProps;
  add: { label: string; run(): void };
  filters?: ReactNode;
  otherWayToAdd?: ReactNode;
}

export const NO_MATCHES: BlankProps = {
  icon: 'search-outline',
  title: 'Nothing found',
  hint: 'Check the spelling, or try fewer letters.',
};

export function ListPage<Row extends Identified>({
  title,
  list,
  renderRow,
  search,
  onSearch,
  empty,
  add,
  filters,
  otherWayToAdd,
}: ListPageProps<Row>): ReactNode {
  return (
    <Page
      title={title}
      controls={
        <>
          <SearchBox label={`Search ${title.toLowerCase()}`} value={search} onChange={onSearch} />
          {filters}
        </>
      }
      footer={
        <>
          <Button icon="add" label={add.label} onPress={add.run} />
          {/* Above a keyboard, the matches need its room. */}
          {search === '' && otherWayToAdd}
        </>
      }
    >
      <LiveList list={list} renderRow={renderRow} empty={search ? NO_MATCHES : empty} />
    </Page>
  );
}
