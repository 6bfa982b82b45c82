// ─── Screen: the Contacts tab ────────────────────────────────────────────────

import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CompanyContacts } from '../../components/contacts/CompanyContacts';
import { DeviceContacts } from '../../components/contacts/DeviceContacts';
import { CustomerActions } from '../../components/customers/CustomerActions';
import { CustomerContacts } from '../../components/customers/CustomerContacts';
import { RefusedSaves } from '../../components/customers/RefusedSaves';
import { SearchBox } from '../../components/list/SearchBox';
import { TabPage } from '../../components/page/TabPage';
import { Segments, type Segment } from '../../components/ui/Segments';
import type { TabParams } from '../../navigation/tabs';
import { useIsCramped } from '../../theme/useIsCramped';

const LISTS = { company: CompanyContacts, customers: CustomerContacts, device: DeviceContacts };

type Group = keyof typeof LISTS;

/** In a narrower window the three pills would take two lines. */
const FULL_LABELS_WIDTH = 360;

function useGroups(): Segment<Group>[] {
  const isNarrow = useWindowDimensions().width < FULL_LABELS_WIDTH;
  const cramped = useIsCramped();
  return [
    { value: 'company', label: 'Company' },
    { value: 'customers', label: 'Customers' },
    { value: 'device', label: isNarrow || cramped ? 'Device' : 'Device contacts' },
  ];
}

export function ContactsTab(): ReactNode {
  const groups = useGroups();
  const { params } = useRoute<RouteProp<TabParams, 'Contacts'>>();
  const [group, setGroup] = useState<Group>(
    params?.group === 'customers' ? 'customers' : 'company',
  );
  // One search each, so that the name of a personal contact never goes out in a directory query.
  const [searches, setSearches] = useState<Partial<Record<Group, string>>>({});
  const search = searches[group] ?? '';
  const List = LISTS[group];

  return (
    <TabPage
      title="Contacts"
      actions={group === 'customers' && <CustomerActions />}
      controls={
        <>
          <Segments<Group>
            label="Contact group"
            segments={groups}
            value={group}
            onChange={setGroup}
          />
          <SearchBox
            label="Search by name or number"
            value={search}
            onChange={(typed) => setSearches({ ...searches, [group]: typed })}
          />
          <RefusedSaves />
        </>
      }
    >
      <List search={search} />
    </TabPage>
  );
}
