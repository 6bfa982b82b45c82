// ─── Component: sent and received faxes ──────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { searchedFaxes } from '#domain/history/searchedLists';
import { useAccount } from '../../context/AccountContext';
import { useFaxes } from '../../hooks/fax/useFaxes';
import { useOwnFaxNumber } from '../../hooks/fax/useOwnFaxNumber';
import { SPACE } from '../../theme/metrics';
import { PartyList } from '../list/PartyList';
import { Words } from '../ui/Words';
import { FaxRow } from './FaxRow';

export function FaxList(): ReactNode {
  const navigation = useNavigation();
  const ownNumber = useOwnFaxNumber();
  const howToReceive = ownNumber
    ? `Your fax number is ${ownNumber}.`
    : 'To receive faxes, ask your admin for a fax number.';

  return (
    <PartyList
      searched={searchedFaxes(useAccount().user)}
      list={useFaxes()}
      renderRow={(fax) => <FaxRow fax={fax} />}
      ListHeaderComponent={
        ownNumber ? (
          <Words kind="hint" tone="quiet" selectable style={styles.ownNumber}>
            {howToReceive}
          </Words>
        ) : null
      }
      empty={{
        icon: 'print-outline',
        title: 'No faxes yet',
        hint: `Fax a photo, a PDF or a Word document. ${howToReceive}`,
        action: { label: 'Send a fax', run: () => navigation.navigate('NewFax') },
      }}
    />
  );
}

const styles = StyleSheet.create({
  ownNumber: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.row },
});
