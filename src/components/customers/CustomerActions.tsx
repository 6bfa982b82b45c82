// ─── Component: the buttons above the Customers group ────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { exportCustomers } from '../../services/customers/exportCustomers';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { RoundButton } from '../ui/RoundButton';

function ImportOrExport(): ReactNode {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const exporting = useAction(exportCustomers);
  const items: MenuItem[] = [
    {
      icon: 'download-outline',
      title: 'Import',
      detail: 'Add customers from an Excel or CSV file',
      run: () => navigation.navigate('AdminCustomerImport'),
    },
    {
      icon: 'share-outline',
      title: 'Export',
      detail: 'Every customer, as a CSV file',
      run: () => exporting.run(),
    },
  ];
  return (
    <>
      <RoundButton
        icon="swap-vertical"
        label="Import or export"
        busy={exporting.busy}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        open={open}
        title="Import or export"
        items={items}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function CustomerActions(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  return (
    <>
      {user.role === 'admin' && <ImportOrExport />}
      <RoundButton
        fill="brand"
        icon="add"
        label="New customer"
        onPress={() => navigation.navigate('CustomerEditor')}
      />
    </>
  );
}
