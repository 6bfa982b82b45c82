// ─── Component: one customer in a list ───────────────────────────────────────

import type { ReactNode } from 'react';

import { customerSummary } from '#domain/customers/customerText';
import type { Customer } from '#domain/model/customer';
import { useAccount } from '../../context/AccountContext';
import { unsentOf } from '../../services/data/unsent';
import { useIsCramped } from '../../theme/useIsCramped';
import { Monogram } from '../ui/Monogram';
import { Row, type RowProps } from '../ui/Row';

interface CustomerRowProps extends Pick<RowProps, 'actions' | 'opens' | 'onPress'> {
  customer: Customer;
}

export function CustomerRow({ customer, ...row }: CustomerRowProps): ReactNode {
  const { country } = useAccount().company;
  const cramped = useIsCramped();
  return (
    <Row
      {...row}
      title={customer.name}
      detail={customerSummary(customer, country)}
      leading={!cramped && <Monogram name={customer.name} />}
      unsent={unsentOf(customer)}
    />
  );
}
