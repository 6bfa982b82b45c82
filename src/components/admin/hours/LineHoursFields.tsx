// ─── Admin: when a receptionist or a queue is closed, and what then ──────────

import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { zoneCity } from '#domain/admin/timeZone';
import { hasClosedHours, type LineHours } from '#domain/model/callHandling';
import { useAccount } from '../../../context/AccountContext';
import { openingHoursText } from '../../../utils/scheduleText';
import { SwitchField } from '../../form/SwitchField';
import { Section } from '../../ui/Section';
import { DestinationField } from '../pickers/DestinationField';
import { GreetingField } from '../pickers/GreetingField';
import { HolidaysField } from './HolidaysField';
import { HoursField } from './HoursField';

export function LineHoursFields({ kind }: { kind: 'receptionist' | 'queue' }): ReactNode {
  const { timeZone, calendar } = useAccount().company;
  const { control } = useFormContext<LineHours>();
  const [followsCompanyHours, openingHours, holidays] = useWatch({
    control,
    name: ['followsCompanyHours', 'openingHours', 'holidays'],
  });
  const closes = hasClosedHours({ followsCompanyHours, openingHours, holidays });

  return (
    <>
      <Section title="Opening hours" hint={`In ${zoneCity(timeZone)} time.`}>
        <SwitchField
          control={control}
          name="followsCompanyHours"
          label="Use the company’s hours and holidays"
          hint={openingHoursText(calendar?.openingHours) || 'The company has set no weekly hours.'}
        />
        {!followsCompanyHours && (
          <>
            <HoursField />
            <HolidaysField />
          </>
        )}
      </Section>
      {closes && (
        <GreetingField
          control={control}
          name="closedGreetingId"
          label="Greeting when closed"
          purpose="closed"
        />
      )}
      <DestinationField
        control={control}
        name="whenClosed"
        label="Calls while closed"
        hint={closes ? undefined : 'Only “Close now” closes it.'}
        none={closes && kind === 'receptionist' ? 'Say goodbye' : 'Take a message'}
      />
    </>
  );
}
