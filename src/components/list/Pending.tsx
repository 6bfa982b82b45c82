// ─── List: what shows while live data has nothing to offer ───────────────────

import type { ReactNode } from 'react';

import type { LiveStatus } from '../../hooks/data/useLiveSource';
import { useIsConnected } from '../../stores/networkStore';
import { Blank, Waiting, type BlankProps } from '../ui/Blank';

export function Pending({ status, empty }: { status: LiveStatus; empty: BlankProps }): ReactNode {
  const online = useIsConnected();
  if (status.failure) {
    return (
      <Blank
        icon="alert-circle-outline"
        title="Couldn’t load this"
        hint={status.failure.message}
        action={{ label: 'Try again', run: status.retry }}
      />
    );
  }
  if (!status.loading) return <Blank {...empty} />;
  if (online) return <Waiting />;
  return (
    <Blank
      icon="cloud-offline-outline"
      title="Not on this device yet"
      hint="It will load when you’re back online."
    />
  );
}
