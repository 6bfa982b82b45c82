// ─── Calls: a past call’s facts, and how it was handled ──────────────────────

import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { timelineOf } from '#domain/callTimeline';
import type { CallLog } from '#domain/model/call';
import type { CallRecord } from '#domain/model/callRecord';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { Fact } from '../ui/Fact';
import { Pane } from '../ui/Pane';
import { Section } from '../ui/Section';
import { CallTimeline } from './CallTimeline';

interface CallParticularsProps extends Pick<ViewProps, 'tabIndex'> {
  call: CallLog | CallRecord;
  businessE164: string | null;
  /** The facts that come before the business number. */
  children: ReactNode;
}

export function CallParticulars({
  call,
  businessE164,
  tabIndex,
  children,
}: CallParticularsProps): ReactNode {
  const { country } = useAccount().company;
  const steps = timelineOf(call, country);

  return (
    <>
      <Pane tabIndex={tabIndex}>
        {children}
        {businessE164 && (
          <Fact
            name={call.direction === 'out' ? 'Caller ID' : 'They dialled'}
            value={displayNumber(businessE164, country)}
          />
        )}
      </Pane>
      {steps.length > 0 && (
        <Section title="How it was handled">
          <CallTimeline steps={steps} />
        </Section>
      )}
    </>
  );
}
