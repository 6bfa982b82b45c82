// ─── Directory: a sheet for choosing colleagues ──────────────────────────────

import { useState, type ReactElement, type ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { useDirectory } from '../../hooks/directory/useDirectory';
import { LiveList } from '../list/LiveList';
import { SearchBox } from '../list/SearchBox';
import { Button } from '../ui/Button';
import { Gutters } from '../ui/Gutters';
import { Monogram } from '../ui/Monogram';
import { OptionRow } from '../ui/OptionRow';
import { Row } from '../ui/Row';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface DirectoryPickerProps {
  onPick(extension: Extension): void;
  /** Given, rows become tick boxes. */
  isTicked?(extension: Extension): boolean;
  isOffered?(extension: Extension): boolean;
  autoFocus?: boolean;
}

export function DirectoryPicker({
  onPick,
  isTicked,
  isOffered,
  autoFocus,
}: DirectoryPickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const directory = useDirectory(search);

  function renderRow(extension: Extension): ReactElement {
    const row = {
      title: extension.name,
      detail: `Ext. ${extension.number}`,
      leading: <Monogram name={extension.name} size={40} />,
      onPress: () => onPick(extension),
    };
    return isTicked ? (
      <OptionRow {...row} role="checkbox" chosen={isTicked(extension)} />
    ) : (
      <Row {...row} />
    );
  }

  return (
    <>
      <Gutters>
        <SearchBox
          label="Search by name or extension"
          value={search}
          autoFocus={autoFocus}
          onChange={setSearch}
        />
      </Gutters>
      <LiveList
        list={isOffered ? { ...directory, rows: directory.rows.filter(isOffered) } : directory}
        renderRow={renderRow}
        empty={{
          icon: 'people-outline',
          title: 'Nobody found',
          hint: 'Try another name or number.',
        }}
      />
    </>
  );
}

/** Picking one closes it; with tick boxes it stays open until Done. */
export function DirectorySheet({
  open,
  title,
  onClose,
  onPick,
  ...picker
}: DirectoryPickerProps & Pick<SheetProps, 'open' | 'title' | 'onClose'>): ReactNode {
  function pick(extension: Extension): void {
    if (!picker.isTicked) onClose();
    onPick(extension);
  }

  return (
    <Sheet tall open={open} title={title} onClose={onClose}>
      <DirectoryPicker {...picker} onPick={pick} />
      {picker.isTicked && (
        <Gutters below>
          <Button label="Done" onPress={onClose} />
        </Gutters>
      )}
    </Sheet>
  );
}
