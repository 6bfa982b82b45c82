// ─── Screen: where the user is signed in ─────────────────────────────────────

import type { ReactNode } from 'react';

import { LiveList } from '../../components/list/LiveList';
import { Page } from '../../components/page/Page';
import { DeviceRow } from '../../components/settings/DeviceRow';
import { useSignIns } from '../../hooks/session/useSignIns';

export function DevicesScreen(): ReactNode {
  return (
    <Page title="Devices">
      <LiveList
        list={useSignIns()}
        renderRow={(signIn) => <DeviceRow key={signIn.id} signIn={signIn} />}
        empty={{
          icon: 'phone-portrait-outline',
          title: 'No devices listed yet',
          hint: 'Each shows here once Dialfinch has been opened on it, online.',
        }}
      />
    </Page>
  );
}
