// ─── Form: text, phone-number and password fields ────────────────────────────

import { useState, type ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { GlyphButton } from '../ui/GlyphButton';
import { Labelled, type Binding } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues, Valid> = Binding<Values, Valid> & TextBoxProps;

export function TextField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  ...input
}: TextFieldProps<Values, Valid>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error, invalid } }) => (
        <Labelled label={label} hint={hint} error={error?.message}>
          <TextBox
            aria-label={label}
            {...input}
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            invalid={invalid}
          />
        </Labelled>
      )}
    />
  );
}

export function EmailField<Values extends FieldValues, Valid>(
  field: TextFieldProps<Values, Valid>,
): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...field} />;
}

/** Validate it with `typedNumber`. */
export function PhoneField<Values extends FieldValues, Valid>(
  field: TextFieldProps<Values, Valid>,
): ReactNode {
  return <TextField inputMode="tel" autoCorrect={false} {...field} />;
}

export function PasswordField<Values extends FieldValues, Valid>(
  field: TextFieldProps<Values, Valid>,
): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      secureTextEntry={!shown}
      trailing={
        <GlyphButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="quiet"
          label={shown ? 'Hide' : 'Show'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
