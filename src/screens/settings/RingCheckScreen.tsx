// ─── Screen: Will my phone ring? ─────────────────────────────────────────────

import { useEffect, type ReactNode } from 'react';

import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { CheckRow } from '../../components/ringCheck/CheckRow';
import { TestCallPanel } from '../../components/ringCheck/TestCallPanel';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useHandlingChecks } from '../../hooks/ringCheck/useHandlingChecks';
import { refreshPushRegistration } from '../../services/push/registration';
import { deviceChecks, lineFinding, type Check } from '../../services/ringCheck/checks';
import { useCallStore } from '../../stores/callStore';
import { useIsOnline } from '../../stores/networkStore';
import { useReadinessStore } from '../../stores/readinessStore';

function rowsOf(checks: Check[]): ReactNode {
  return checks.map((check) => <CheckRow key={check.title} {...check} />);
}

function Checks({ extensionId }: { extensionId: string }): ReactNode {
  const line = useCallStore((state) => state.line);
  const isOnline = useIsOnline();
  const readiness = useReadinessStore();
  const handling = useHandlingChecks(extensionId);

  // The server may have dropped the token since the app started.
  useEffect(() => void refreshPushRegistration(), []);

  return (
    <>
      <TestCallPanel />
      <Section title="This device">
        <CheckRow title="Phone line" {...lineFinding(line, isOnline)} />
        {rowsOf(deviceChecks(readiness))}
      </Section>
      <Section title="Your settings" hint="These can stop real calls. A test call ignores them.">
        {rowsOf(handling)}
      </Section>
    </>
  );
}

export function RingCheckScreen(): ReactNode {
  const { extensionId } = useAccount().user;
  return (
    <Page title="Will my phone ring?">
      <Scroller>
        {extensionId ? (
          <Checks extensionId={extensionId} />
        ) : (
          <Notice tone="warning" text="Not until your admin gives you an extension." />
        )}
      </Scroller>
    </Page>
  );
}
