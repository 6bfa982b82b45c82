// ─── Status: when, who covers, and what callers hear ─────────────────────────

import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Greeting } from '#domain/model/audio';
import type { Away } from '#domain/model/extension';
import { turningPointsOf } from '#domain/status';
import { canCover } from '#domain/whereCallsGo';
import { useAccount } from '../../context/AccountContext';
import { useNowAcross } from '../../hooks/data/useNowAcross';
import { useExtension } from '../../hooks/directory/useExtension';
import { ChoiceField, PillsField } from '../form/ChoiceField';
import { ExtensionField } from '../form/ExtensionField';
import { Labelled } from '../form/Labelled';
import { MomentField } from '../form/MomentField';
import { Notice } from '../ui/Notice';
import { RoundButton } from '../ui/RoundButton';
import { Segments } from '../ui/Segments';
import { Stack } from '../ui/Stack';
import { usualReturnDays, type AwayValues } from './awayForm';

interface AwayFieldsProps {
  control: Control<AwayValues, unknown, Away>;
}

const PLACES = [
  { value: 'voicemail', label: 'Voicemail' },
  { value: 'colleague', label: 'A colleague' },
] as const;

const STARTS = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Later' },
] as const;

function DateAndTime({ children: [date, time] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Stack across style={styles.moment}>
      <Stack style={styles.part}>{date}</Stack>
      <Stack style={styles.part}>{time}</Stack>
    </Stack>
  );
}

export function PeriodFields({ control }: AwayFieldsProps): ReactNode {
  const { field } = useController({ control, name: 'date' });
  const starts = useWatch({ control, name: 'starts' });
  const [days] = useState(() => usualReturnDays(Date.now()));
  return (
    <>
      <PillsField control={control} name="starts" label="Starts" choices={STARTS} />
      {starts === 'later' ? (
        <DateAndTime>
          <MomentField control={control} name="leavingDate" mode="date" label="Leaving on" />
          <MomentField control={control} name="leavingTime" mode="time" label="Leaving at" />
        </DateAndTime>
      ) : (
        <Labelled label="Until">
          <Segments
            as="radio"
            label="Away until"
            segments={days}
            value={field.value}
            onChange={field.onChange}
          />
        </Labelled>
      )}
      <DateAndTime>
        <MomentField control={control} name="date" mode="date" label="Back on" />
        <MomentField control={control} name="time" mode="time" label="Back at" />
      </DateAndTime>
    </>
  );
}

export function CoverFields({ control }: AwayFieldsProps): ReactNode {
  const { user } = useAccount();
  const [starts, callsGoTo, coverId] = useWatch({
    control,
    name: ['starts', 'callsGoTo', 'coverId'],
  });
  const cover = useExtension(callsGoTo === 'colleague' ? coverId : null).row;
  const now = useNowAcross(...turningPointsOf(cover));
  return (
    <>
      <PillsField control={control} name="callsGoTo" label="Send my calls to" choices={PLACES} />
      {callsGoTo === 'colleague' && (
        <ExtensionField
          control={control}
          name="coverId"
          label="Who covers"
          hint="If they don’t answer, callers reach your voicemail."
          isOffered={({ userId }) => userId !== null && userId !== user.id}
        />
      )}
      {starts === 'now' && cover && !canCover(cover, now) && (
        <Notice
          tone="warning"
          text={`${cover.name} isn’t taking calls now. Meanwhile yours go to voicemail.`}
        />
      )}
    </>
  );
}

export function AwayGreetingField({
  control,
  greetings,
  onRecord,
}: AwayFieldsProps & { greetings: Greeting[]; onRecord(): void }): ReactNode {
  const choices = [
    { value: null, label: 'My usual greeting' },
    ...greetings.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Stack across gap="sm" style={styles.greeting}>
      <Stack grow>
        <ChoiceField control={control} name="greetingId" label="Greeting" choices={choices} />
      </Stack>
      <RoundButton icon="mic" label="Record an away greeting" onPress={onRecord} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  moment: { flexWrap: 'wrap', alignItems: 'flex-start' },
  part: { flexGrow: 1, flexShrink: 1 },
  greeting: { alignItems: 'flex-end' },
});
