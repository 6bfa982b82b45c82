// ─── Component: picks one customer ───────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import type { Customer } from '#domain/model/customer';
import { SearchBox } from '../list/SearchBox';
import { Gutters } from '../ui/Gutters';
import { Sheet } from '../ui/Sheet';
import { CustomerList } from './CustomerList';
import { CustomerRow } from './CustomerRow';

interface CustomerPickerProps {
  title: string;
  exceptId?: string;
  onPick(customer: Customer): void;
  onClose(): void;
  /** Shown above the search. */
  children?: ReactNode;
}

export function CustomerPicker({
  title,
  exceptId,
  onPick,
  onClose,
  children,
}: CustomerPickerProps): ReactNode {
  const [search, setSearch] = useState('');

  function pick(customer: Customer): void {
    onClose();
    onPick(customer);
  }

  return (
    <Sheet tall open title={title} onClose={onClose}>
      <Gutters>
        {children}
        <SearchBox label="Search by name or number" value={search} onChange={setSearch} />
      </Gutters>
      <CustomerList
        search={search}
        exceptId={exceptId}
        renderRow={(customer) => <CustomerRow customer={customer} onPress={() => pick(customer)} />}
      />
    </Sheet>
  );
}
