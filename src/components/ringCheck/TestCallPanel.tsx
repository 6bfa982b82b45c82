// ─── Ring check: the test call, and how the last one went ────────────────────

import type { ReactNode } from 'react';

import { TEST_CALL_DELAY_SECONDS } from '#domain/testCall';
import { useSecondsSince } from '../../hooks/calls/useSecondsSince';
import { useAction } from '../../hooks/data/useAction';
import { requestTestCall } from '../../services/ringCheck/testCall';
import { testCallResult } from '../../services/ringCheck/testCallResult';
import { useIsOnCall } from '../../stores/callStore';
import { useReadinessStore } from '../../stores/readinessStore';
import { useTestCallStore, type TestCall } from '../../stores/testCallStore';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { CheckRow } from './CheckRow';

const ECHO_HINT =
  'Answer to hear your own voice played back. The test ignores Do Not Disturb and your rules.';

function RingMeButton({ disabled }: { disabled?: boolean }): ReactNode {
  const request = useAction(requestTestCall);
  return (
    <Button
      icon="call"
      label={`Ring me in ${TEST_CALL_DELAY_SECONDS} seconds`}
      busy={request.busy}
      disabled={useIsOnCall() || disabled}
      onPress={request.run}
    />
  );
}

function LastTest({ test, getsPushes }: { test: TestCall; getsPushes: boolean }): ReactNode {
  const result = testCallResult(test, useSecondsSince(test.dueAt), getsPushes);
  return (
    <>
      <RingMeButton disabled={result.verdict === 'checking'} />
      <CheckRow {...result} />
    </>
  );
}

export function TestCallPanel(): ReactNode {
  const test = useTestCallStore(({ last }) => last);
  const getsPushes = useReadinessStore(({ notifications }) => notifications !== 'unavailable');
  return (
    <Section
      title="Try it"
      hint={getsPushes ? `Tap below, then lock your phone. ${ECHO_HINT}` : ECHO_HINT}
    >
      {test ? <LastTest test={test} getsPushes={getsPushes} /> : <RingMeButton />}
    </Section>
  );
}
