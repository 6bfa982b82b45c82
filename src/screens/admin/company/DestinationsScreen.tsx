// ─── Screen: where the company's people may call ─────────────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

import { destinationPolicySchema } from '#domain/schemas/company';
import { EditorPage } from '../../../components/admin/EditorPage';
import { CountriesField } from '../../../components/admin/pickers/CountriesField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useAccount } from '../../../context/AccountContext';
import { useEditor } from '../../../hooks/admin/useEditor';
import { perform } from '../../../services/server';

function typedLimit(limit: z.ZodNumber): z.ZodType<number, string> {
  const range = `${limit.minValue} to ${limit.maxValue?.toLocaleString()}`;
  return z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && limit.safeParse(Number(text)).success,
      `Enter a number from ${range}, in digits only.`,
    )
    .transform(Number);
}

const { maxSimultaneousCalls, maxDailyUses } = destinationPolicySchema.shape;
const policyForm = destinationPolicySchema.extend({
  maxSimultaneousCalls: typedLimit(maxSimultaneousCalls),
  maxDailyUses: typedLimit(maxDailyUses),
});

export function DestinationsScreen(): ReactNode {
  const policy = useAccount().company.destinationPolicy;
  const editor = useEditor({
    schema: policyForm,
    initial: {
      ...policy,
      maxSimultaneousCalls: String(policy.maxSimultaneousCalls),
      maxDailyUses: String(policy.maxDailyUses),
    },
    stored: policy,
    save: (values) => perform('saveDestinationPolicy', values),
  });
  const { control } = editor.form;

  return (
    <EditorPage title="Allowed destinations" submission={editor}>
      <Notice
        icon="shield-checkmark"
        text="These guard your bill. They cover calls, forwarding, faxes and texts, and never stop an emergency call."
      />
      <CountriesField control={control} name="allowedCountries" label="Allowed countries" />
      <SwitchField
        control={control}
        name="allowPremiumRate"
        label="Premium-rate numbers"
        hint="Allow paid lines that charge a lot by the minute."
      />
      <SwitchField
        control={control}
        name="allowPersonalNumbers"
        label="Personal numbers"
        hint="Allow pagers and “follow me” numbers. They look like mobiles but cost far more."
      />
      <Section title="Limits for each person">
        <TextField
          control={control}
          name="maxSimultaneousCalls"
          label="Simultaneous calls"
          hint="Outside calls at the same moment, counting forwarded ones."
          inputMode="numeric"
        />
      </Section>
      <TextField
        control={control}
        name="maxDailyUses"
        label="Daily use"
        hint="Outside calls, faxes and texts in one day."
        inputMode="numeric"
      />
    </EditorPage>
  );
}
