// ─── Reports: narrowing the company’s call log ───────────────────────────────

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Counter } from '#domain/model/report';
import { COMPANY_FIGURES, kindOfSubject, SUBJECTS } from '#domain/reports/figures';
import { COUNTER_NAMES, type CallFilter } from '#domain/reports/tags';
import type { PeriodChoice } from '../../hooks/reports/usePeriod';
import { ChoiceSheet, type Choice } from '../ui/ChoiceSheet';
import { LinkRow } from '../ui/LinkRow';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Breakdowns } from './Breakdowns';
import { hourText, WEEKDAYS } from './figureText';
import { PeriodStepper, SPAN_CHOICES } from './PeriodPicker';

type NamedFilter = CallFilter & { name?: string };

const WHOLE_COMPANY = 'Whole company';

function counterChoices(subject: string | undefined): Choice<Counter>[] {
  const kind = kindOfSubject(subject);
  const figures = kind ? SUBJECTS[kind].figures : COMPANY_FIGURES;
  return [
    { value: 'calls', label: COUNTER_NAMES.calls },
    ...figures
      .filter(({ unit }) => unit === 'calls')
      .map(({ counter, name, definition }) => ({
        value: counter,
        label: name,
        detail: definition,
      })),
  ];
}

function counterText({ counter, weekday, hour }: CallFilter): string {
  const day = WEEKDAYS.find(({ value }) => value === weekday);
  return [COUNTER_NAMES[counter], day?.label, hour && hourText(hour)].filter(Boolean).join(', ');
}

export function CallFilters({
  filter,
  ...choice
}: PeriodChoice & { filter: NamedFilter }): ReactNode {
  const { dispatch } = useNavigation();
  const [sheet, setSheet] = useState<'Period' | 'Show' | 'Whose calls'>();
  const { period } = choice;
  const { counter, subject, name } = filter;

  const pills = [
    ['Period', SPAN_CHOICES.find(({ value }) => value === period.span)?.label ?? '', false],
    ['Show', counterText(filter), counter !== 'calls'],
    ['Whose calls', name ?? WHOLE_COMPANY, Boolean(subject)],
  ] as const;
  const close = (): void => setSheet(undefined);

  /** A weekday or an hour goes with any other change, and so does a figure that the subject lacks. */
  function narrow(to: NamedFilter): void {
    const isOffered = counterChoices(to.subject).some(({ value }) => value === to.counter);
    const params = { ...to, counter: isOffered ? to.counter : 'calls' };
    dispatch(CommonActions.replaceParams({ period: period.key, ...params }));
    close();
  }

  return (
    <>
      <PeriodStepper {...choice} />
      <Stack across gap="sm" style={styles.pills}>
        {pills.map(([title, label, isNarrowed]) => (
          <Pill
            key={title}
            label={label}
            aria-label={`${title}: ${label}`}
            chosen={isNarrowed}
            opensChoices
            onPress={() => setSheet(title)}
          />
        ))}
      </Stack>
      <ChoiceSheet
        title="Period"
        open={sheet === 'Period'}
        onClose={close}
        choices={SPAN_CHOICES}
        value={period.span}
        onChange={choice.chooseSpan}
      />
      <ChoiceSheet
        title="Show"
        open={sheet === 'Show'}
        onClose={close}
        choices={counterChoices(subject)}
        value={counter}
        onChange={(chosen) => narrow({ counter: chosen, ...(subject && { subject, name }) })}
      />
      <Sheet title="Whose calls" open={sheet === 'Whose calls'} onClose={close}>
        <LinkRow
          icon="business-outline"
          title={WHOLE_COMPANY}
          onPress={() => narrow({ counter })}
        />
        <Breakdowns
          period={period}
          onOpen={(share) => narrow({ counter, subject: share.subject, name: share.name })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ pills: { flexWrap: 'wrap' } });
