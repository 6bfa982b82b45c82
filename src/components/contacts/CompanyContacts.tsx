// ─── Component: the company's extensions, with presence ──────────────────────

import { useState, type ReactElement, type ReactNode } from 'react';

import type { Extension } from '#domain/model/extension';
import { useAccount } from '../../context/AccountContext';
import { useCompanyContacts } from '../../hooks/contacts/useCompanyContacts';
import { placeCall } from '../../services/calling/placeCall';
import { LiveList } from '../list/LiveList';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { ColleagueSheet } from './ColleagueSheet';
import { NO_MATCH } from './DeviceContactList';
import { PresenceAvatar, PresenceLine } from './Presence';

export function CompanyContacts({ search }: { search: string }): ReactNode {
  const { user } = useAccount();
  const contacts = useCompanyContacts(search);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = contacts.rows.find(({ id }) => id === openId);

  function renderRow(extension: Extension): ReactElement {
    const { id, name, number } = extension;
    const isOwn = id === user.extensionId;
    return (
      <Row
        title={isOwn ? `${name} (you)` : name}
        leading={<PresenceAvatar extension={extension} />}
        detail={<PresenceLine extension={extension} />}
        actions={
          !isOwn && (
            <RoundButton
              icon="call-outline"
              label={`Call ${name}`}
              onPress={() => placeCall(number)}
            />
          )
        }
        onPress={() => setOpenId(id)}
      />
    );
  }

  return (
    <>
      <LiveList list={contacts} renderRow={renderRow} empty={NO_MATCH} />
      {opened && <ColleagueSheet extension={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}
