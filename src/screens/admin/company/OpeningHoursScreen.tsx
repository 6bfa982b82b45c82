// ─── Screen: the company’s opening hours and holidays ────────────────────────

import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { zoneCity } from '#domain/admin/timeZone';
import { ALWAYS_OPEN } from '#domain/model/calendar';
import { calendarSchema } from '#domain/schemas/calendar';
import { EditorPage } from '../../../components/admin/EditorPage';
import { HolidaysField } from '../../../components/admin/hours/HolidaysField';
import { HoursField } from '../../../components/admin/hours/HoursField';
import { LinesByHours } from '../../../components/admin/hours/LinesByHours';
import { Section } from '../../../components/ui/Section';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { perform } from '../../../services/server';

export function OpeningHoursScreen(): ReactNode {
  const { calendar = ALWAYS_OPEN, timeZone } = useAccount().company;
  const editor = useEditor({
    schema: calendarSchema,
    initial: calendar,
    stored: calendar,
    save: (values) => perform('saveOpeningHours', values),
  });

  return (
    <EditorPage title="Opening hours" submission={editor}>
      <FormProvider {...editor.form}>
        <Section title="Each week" hint={`In ${zoneCity(timeZone)} time.`}>
          <HoursField />
        </Section>
        <Section title="Holidays">
          <HolidaysField />
        </Section>
      </FormProvider>
      <LinesByHours />
    </EditorPage>
  );
}
