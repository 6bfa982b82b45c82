// ─── Screen: the Contacts tab ────────────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { CompanyContacts } from '../../components/contacts/CompanyContacts';
import { DeviceContacts } from '../../components/contacts/DeviceContacts';
import { SearchBox } from '../../components/list/SearchBox';
import { TabPage } from '../../components/page/TabPage';
import { Segments } from '../../components/ui/Segments';

const GROUPS = [
  { value: 'company', label: 'Company' },
  { value: 'device', label: 'Device contacts' },
] as const;

type Group = (typeof GROUPS)[number]['value'];

export function ContactsTab(): ReactNode {
  const [group, setGroup] = useState<Group>('company');
  // One search each, so that the name of a personal contact never goes out in a directory query.
  const [searches, setSearches] = useState<Record<Group, string>>({ company: '', device: '' });
  const search = searches[group];

  return (
    <TabPage
      title="Contacts"
      controls={
        <>
          <Segments<Group>
            label="Contact group"
            segments={GROUPS}
            value={group}
            onChange={setGroup}
          />
          <SearchBox
            label="Search by name or number"
            value={search}
            onChange={(typed) => setSearches({ ...searches, [group]: typed })}
          />
        </>
      }
    >
      {group === 'company' ? (
        <CompanyContacts search={search} />
      ) : (
        <DeviceContacts search={search} />
      )}
    </TabPage>
  );
}
