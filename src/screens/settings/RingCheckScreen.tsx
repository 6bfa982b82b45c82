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

function CheckSection({ title, checks }: { title: string; checks: Check[] }): ReactNode {
  if (checks.length === 0) return null;
  return (
    <Section title={title}>
      {checks.map((check) => (
        <CheckRow key={check.title} {...check} />
      ))}
    </Section>
  );
}

function Checks({ extensionId }: { extensionId: string }): ReactNode {
  const line = useCallStore((state) => state.line);
  const checks = [
    { title: 'Phone line', ...lineFinding(line, useIsOnline()) },
    ...deviceChecks(useReadinessStore()),
    ...useHandlingChecks(extensionId),
  ];
  const failures = checks.filter(({ verdict }) => verdict === 'fail');
  const others = checks.filter(({ verdict }) => verdict !== 'fail');

  // The server may have dropped the token since the app started.
  useEffect(() => void refreshPushRegistration(), []);

  return (
    <>
      <CheckSection title="Needs attention" checks={failures} />
      <TestCallPanel />
      <CheckSection title={failures.length > 0 ? 'Other checks' : 'Checks'} checks={others} />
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
