// ─── Admin: choosing a company greeting, or recording one on the spot ────────

import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { greetingsOf } from '#domain/model/audio';
import { useAccount } from '../../../context/AccountContext';
import { useCompanyGreetings } from '../../../hooks/admin/useSetUpLists';
import { useLiveDocument } from '../../../hooks/data/useLiveDocument';
import { PlayButton } from '../../audio/PlayButton';
import type { Binding } from '../../form/Labelled';
import { RoundButton } from '../../ui/RoundButton';
import { EXPLANATIONS } from '../explanations';
import { greetingSummary } from '../sounds/greetingSummary';
import { NewGreetingSheet, type GreetingPurpose } from '../sounds/NewGreetingSheet';
import { OptionList } from './OptionList';
import { PickerField } from './PickerField';

const NO_GREETINGS = {
  ...EXPLANATIONS.greeting,
  hint: 'Close this and tap the microphone to record your own.',
};

export function GreetingField<Values extends FieldValues, Valid>({
  purpose,
  ...binding
}: Binding<Values, Valid> & { purpose: GreetingPurpose }): ReactNode {
  const { company } = useAccount();
  const { field } = useController({ control: binding.control, name: binding.name });
  const [recording, setRecording] = useState(false);
  const chosen = useLiveDocument(greetingsOf(company.id), field.value).row;
  const greetings = useCompanyGreetings();
  const rows = greetings.rows.map((greeting) => ({
    ...greeting,
    detail: greetingSummary(greeting),
  }));

  return (
    <>
      <PickerField
        {...binding}
        shown={chosen?.name}
        none="Standard greeting"
        beside={
          <>
            {chosen && <PlayButton clip={chosen} name={chosen.name} />}
            <RoundButton
              icon="mic"
              label={`Record a new ${binding.label.toLowerCase()}`}
              onPress={() => setRecording(true)}
            />
          </>
        }
      >
        {({ pick }) => (
          <OptionList
            options={{ ...greetings, rows }}
            chosen={field.value}
            onPick={pick}
            empty={NO_GREETINGS}
          />
        )}
      </PickerField>
      <NewGreetingSheet
        open={recording}
        purpose={purpose}
        onClose={() => setRecording(false)}
        onSaved={field.onChange}
      />
    </>
  );
}
