// ─── Screen: the company's name and time zone ────────────────────────────────

import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { zoneCity } from '#domain/admin/timeZone';
import { companyDetailsInput } from '#domain/api/admin/company';
import { PLAN_FEATURE_NAMES, PLAN_FEATURES } from '#domain/plan';
import { EditorPage } from '../../../components/admin/EditorPage';
import { COUNTRIES, timeZonesSeenFrom } from '../../../components/admin/pickers/geography';
import { OptionList } from '../../../components/admin/pickers/OptionList';
import { PickerField } from '../../../components/admin/pickers/PickerField';
import { TextField } from '../../../components/form/TextField';
import { Fact } from '../../../components/ui/Fact';
import { Pane } from '../../../components/ui/Pane';
import { Section } from '../../../components/ui/Section';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { fixedList } from '../../../hooks/data/fixedList';
import { perform } from '../../../services/server';

export function CompanyScreen(): ReactNode {
  const { company } = useAccount();
  const { name, timeZone, country } = company;
  const editor = useEditor({
    schema: companyDetailsInput,
    initial: { name, timeZone },
    stored: { name, timeZone },
    save: (values) => perform('saveCompanyDetails', values),
  });
  const { control } = editor.form;
  const chosenZone = useWatch({ control, name: 'timeZone' });
  const zones = useMemo(() => fixedList(timeZonesSeenFrom(country)), [country]);

  return (
    <EditorPage title="Company details" submission={editor}>
      <TextField control={control} name="name" label="Company name" autoCapitalize="words" />
      <PickerField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Opening hours and everyone’s answering rules follow this clock."
        shown={zoneCity(chosenZone)}
      >
        {({ pick }) => <OptionList options={zones} chosen={chosenZone} onPick={pick} />}
      </PickerField>
      <Section title="Your plan" hint="Only your phone service can change these.">
        <Pane>
          <Fact
            name="Country"
            value={COUNTRIES.find(({ id }) => id === country)?.name ?? country}
          />
          {PLAN_FEATURES.map((feature) => (
            <Fact
              key={feature}
              name={PLAN_FEATURE_NAMES[feature]}
              value={company[feature] ? 'Included' : 'Not included'}
            />
          ))}
        </Pane>
      </Section>
    </EditorPage>
  );
}
