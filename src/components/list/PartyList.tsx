// ─── List: calls or messages, with a search by name or number ────────────────

import { useState, type ReactNode } from 'react';

import type { Identified } from '#domain/collection';
import type { SearchedList } from '#domain/history/searchedLists';
import { nothingToFetch } from '../../hooks/data/fixedList';
import { usePartySearch, type FoundRows } from '../../hooks/history/usePartySearch';
import { useIsConnected } from '../../stores/networkStore';
import { Waiting, type BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Gutters } from '../ui/Gutters';
import { Notice } from '../ui/Notice';
import { LiveList, type LiveListProps } from './LiveList';
import { SearchBox } from './SearchBox';

interface PartyListProps<Row> extends LiveListProps<Row> {
  searched: SearchedList<Row>;
  searchLabel?: string;
  /** Between the search box and the rows. */
  filter?: ReactNode;
}

const TYPE_MORE = 'Type more of the name or number to find the rest.';

function nothingFound({ hasMore, isVague, loadMore }: FoundRows<unknown>): BlankProps {
  const icon = 'search-outline';
  if (hasMore) {
    const action = { label: 'Look further', run: loadMore };
    return { icon, title: 'No match so far', hint: 'There may be an older one.', action };
  }
  return isVague
    ? { icon, title: 'No match so far', hint: 'Type more of the name or number.' }
    : { icon, title: 'No match', hint: 'Check the spelling, or try part of the number.' };
}

function ResultsEnd({ found }: { found: FoundRows<unknown> }): ReactNode {
  const connected = useIsConnected();
  if (!connected) return <Notice text="Offline, only what is on this device is searched." />;
  if (found.failure) {
    return (
      <Notice
        tone="danger"
        text="The search didn’t finish."
        action={{ label: 'Try again', run: found.retry }}
      />
    );
  }
  if (found.loading) return <Waiting />;
  if (found.hasMore) return <Button look="glass" label="Look further" onPress={found.loadMore} />;
  return found.isVague && <Notice text={TYPE_MORE} />;
}

export function PartyList<Row extends Identified>({
  searched,
  searchLabel = 'Search by name or number',
  filter,
  ...whole
}: PartyListProps<Row>): ReactNode {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const found = usePartySearch(whole.list, searched, search);

  return (
    <>
      {(typed !== '' || whole.list.rows.length > 0) && (
        <Gutters>
          <SearchBox label={searchLabel} value={typed} onChange={setTyped} />
        </Gutters>
      )}
      {filter}
      {search === '' ? (
        <LiveList {...whole} />
      ) : (
        <LiveList
          key="found"
          // A search reads its next page only when asked.
          list={{ ...found, hasMore: false, loadMore: nothingToFetch }}
          renderRow={whole.renderRow}
          empty={nothingFound(found)}
          ListFooterComponent={
            <Gutters below>
              <ResultsEnd found={found} />
            </Gutters>
          }
        />
      )}
    </>
  );
}
