// ─── Admin: a searchable list of options, for a tall sheet ───────────────────

import { useState, type ReactNode } from 'react';

import type { LiveRows } from '../../../hooks/data/useLiveList';
import { LiveList } from '../../list/LiveList';
import { SearchBox } from '../../list/SearchBox';
import type { BlankProps } from '../../ui/Blank';
import { Gutters } from '../../ui/Gutters';
import { OptionRow } from '../../ui/OptionRow';
import { NO_MATCHES } from '../ListPage';
import { searchOptions, type Option } from './options';

interface OptionListProps {
  options: LiveRows<Option>;
  /** An array makes the rows tick boxes. */
  chosen: string | null | string[];
  onPick(id: string): void;
  empty?: BlankProps;
}

const SEEN_AT_A_GLANCE = 5;

export function OptionList({
  options,
  chosen,
  onPick,
  empty = NO_MATCHES,
}: OptionListProps): ReactNode {
  const [search, setSearch] = useState('');
  // What was chosen comes first, and no row moves while it is being ticked.
  const [chosenBefore] = useState(() => [chosen].flat());
  const rank = ({ id }: Option): number => (chosenBefore.includes(id) ? 0 : 1);
  const rows = searchOptions(options.rows, search).sort((a, b) => rank(a) - rank(b));
  return (
    <>
      {options.rows.length > SEEN_AT_A_GLANCE && (
        <Gutters>
          <SearchBox label="Search" value={search} onChange={setSearch} />
        </Gutters>
      )}
      <LiveList
        list={{ ...options, rows }}
        empty={search ? NO_MATCHES : empty}
        renderRow={({ id, name, detail }) => (
          <OptionRow
            title={name}
            detail={detail}
            role={Array.isArray(chosen) ? 'checkbox' : 'radio'}
            chosen={[chosen].flat().includes(id)}
            onPress={() => onPick(id)}
          />
        )}
      />
    </>
  );
}
