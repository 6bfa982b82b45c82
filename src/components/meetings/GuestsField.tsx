// ─── Meetings: inviting customers and other outsiders ────────────────────────

import { useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { addressListField } from '#domain/meetings/guestAddresses';
import type { Customer } from '#domain/model/customer';
import { CustomerPicker } from '../customers/CustomerPicker';
import { EmailField } from '../form/TextField';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { Section } from '../ui/Section';
import { InviteeRow } from './InviteeRow';
import { withAddresses, type PlanValues, type ValidPlan } from './planForm';

export function GuestsField({
  form,
}: {
  form: UseFormReturn<PlanValues, unknown, ValidPlan>;
}): ReactNode {
  const { control } = form;
  const { value: guests, onChange } = useController({ control, name: 'invitedGuests' }).field;
  const [picking, setPicking] = useState(false);

  function addTyped(): void {
    const { data: emails, error } = addressListField.safeParse(form.getValues('typedGuests'));
    if (error) return form.setError('typedGuests', { message: error.issues[0]?.message });
    onChange(withAddresses(guests, emails));
    form.resetField('typedGuests');
  }

  function addCustomer({ name, email }: Customer): void {
    form.clearErrors('typedGuests');
    if (email) onChange(withAddresses(guests, [email], name));
    else
      form.setError('typedGuests', {
        message: `${name} has no e-mail address saved. Type it here.`,
      });
  }

  return (
    <Section
      title="Guests"
      hint="They are e-mailed a link that needs no account, and wait until a colleague admits them."
    >
      {guests.map((guest) => (
        <InviteeRow
          key={guest.email}
          {...guest}
          onRemove={() => onChange(guests.filter(({ email }) => email !== guest.email))}
        />
      ))}
      <EmailField
        control={control}
        name="typedGuests"
        label="Guest’s e-mail"
        placeholder="name@company.com"
        submitBehavior="submit"
        onSubmitEditing={addTyped}
        trailing={<GlyphButton icon="add" label="Add guest" onPress={addTyped} />}
      />
      <Button
        look="glass"
        icon="people-outline"
        label="Add a customer"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CustomerPicker
          title="Invite a customer"
          onPick={addCustomer}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
