// ─── Component: the company's extensions, with presence ──────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { useIsListPane } from '../../context/PaneContext';
import { useCompanyContacts } from '../../hooks/contacts/useCompanyContacts';
import { LiveList } from '../list/LiveList';
import { Sheet } from '../ui/Sheet';
import { ColleagueDetails } from './ColleagueDetails';
import { ColleagueRow } from './ColleagueRow';
import { NO_MATCH } from './DeviceContactList';

export function CompanyContacts({ search }: { search: string }): ReactNode {
  const { navigate } = useNavigation();
  const hasDetailPane = useIsListPane();
  const contacts = useCompanyContacts(search);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = contacts.rows.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);

  function open(extensionId: string): void {
    if (hasDetailPane) navigate('Colleague', { extensionId });
    else setOpenId(extensionId);
  }

  function renderRow(extension: Extension): ReactElement {
    return <ColleagueRow extension={extension} onPress={() => open(extension.id)} />;
  }

  return (
    <>
      <LiveList list={contacts} renderRow={renderRow} empty={NO_MATCH} />
      {opened && (
        <Sheet open title={opened.name} onClose={close}>
          <ColleagueDetails extension={opened} onReached={close} />
        </Sheet>
      )}
    </>
  );
}
