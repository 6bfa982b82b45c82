// ─── Component: the customers that match a search ────────────────────────────

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Customer } from '#domain/model/customer';
import { useCustomers } from '../../hooks/customers/useCustomers';
import { SPACE } from '../../theme/metrics';
import { NO_MATCH } from '../contacts/DeviceContactList';
import { LiveList } from '../list/LiveList';
import type { BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';

interface CustomerListProps {
  search: string;
  renderRow(customer: Customer): ReactElement;
  /** A customer to leave out. */
  exceptId?: string;
  /** Offered while the company has no customers. */
  firstStep?: BlankProps['action'];
}

const LOOK_FURTHER = 'Look further';

export function CustomerList({
  search,
  renderRow,
  exceptId,
  firstStep,
}: CustomerListProps): ReactNode {
  const { lookFurther, rows, ...status } = useCustomers(search.trim());
  const noCustomers: BlankProps = {
    icon: 'people-outline',
    title: exceptId ? 'No other customers' : 'No customers yet',
    hint: 'Save a caller once, and everybody here sees their name when they ring.',
    action: firstStep,
  };
  const noMatch = lookFurther
    ? {
        ...NO_MATCH,
        title: 'Nobody found so far',
        action: { label: LOOK_FURTHER, run: lookFurther },
      }
    : NO_MATCH;
  const footer = lookFurther && (
    <Button look="glass" label={LOOK_FURTHER} onPress={lookFurther} style={styles.further} />
  );

  return (
    <LiveList
      list={{ ...status, rows: rows.filter(({ id }) => id !== exceptId) }}
      renderRow={renderRow}
      empty={search.trim() ? noMatch : noCustomers}
      {...(footer && { ListFooterComponent: footer })}
    />
  );
}

const styles = StyleSheet.create({ further: { marginTop: SPACE.gutter } });
