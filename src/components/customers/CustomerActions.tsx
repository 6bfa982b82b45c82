// ─── Component: the buttons above the Customers group ────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RoundButton } from '../ui/RoundButton';

export function CustomerActions(): ReactNode {
  const navigation = useNavigation();
  return (
    <RoundButton
      fill="brand"
      icon="add"
      label="New customer"
      onPress={() => navigation.navigate('CustomerEditor')}
    />
  );
}
