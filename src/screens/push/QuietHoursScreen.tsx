// ─── Screen: quiet hours ─────────────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { scheduleField, type Schedule } from '#domain/schemas/fields';
import { FormPage } from '../../components/form/FormPage';
import { ScheduleField } from '../../components/form/ScheduleField';
import { SwitchField } from '../../components/form/SwitchField';
import { Notice } from '../../components/ui/Notice';
import { Pane } from '../../components/ui/Pane';
import { Words } from '../../components/ui/Words';
import { useAccount } from '../../context/AccountContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { changePreferences } from '../../services/session/preferences';

const WORKING_WEEK: Schedule = { days: [1, 2, 3, 4, 5], start: '08:00', end: '18:00' };

const typedHours = z.object({ on: z.boolean(), except: scheduleField });
type TypedHours = z.infer<typeof typedHours>;

export function QuietHoursScreen(): ReactNode {
  const navigation = useNavigation();
  const { on = false, except = WORKING_WEEK } = useAccount().user.preferences.quietHours ?? {};
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  const submission = useSubmission({
    // Switching them off hides the days and times, so whatever was left in those must not count.
    schema: z
      .transform((typed: TypedHours) => (typed.on ? typed : { ...typed, except }))
      .pipe(typedHours),
    initial: { on, except },
    async save(hours) {
      await changePreferences({ quietHours: { ...hours, timeZone } });
      navigation.goBack();
    },
  });
  const { control } = submission.form;
  const isOn = useWatch({ control, name: 'on' });

  return (
    <FormPage title="Quiet hours" submission={submission}>
      <SwitchField
        control={control}
        name="on"
        label="Keep quiet outside my hours"
        hint="On all your phones"
      />
      {isOn && (
        <Pane>
          <ScheduleField control={control} name="except" label="Alert me only on" />
          <Words kind="hint" tone="quiet">
            Times are in {timeZone.replaceAll('_', ' ')}.
          </Words>
        </Pane>
      )}
      <Notice text="Calls still ring, and emergency and on-call alerts still come. Everything else waits for you in the app." />
    </FormPage>
  );
}
