// ─── Recording: an admin’s choices, each saved as it is made ─────────────────

import type { ReactNode } from 'react';

import {
  DEFAULT_RECORDING_POLICY,
  RECORDING_MODE_NAMES,
  RECORDING_MODES,
  recordingModeOf,
  RETENTION_DAYS,
  type RecordingMode,
  type RecordingPolicy,
  type RecordingTarget,
} from '#domain/model/callRecording';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { perform } from '../../services/server';
import { askUser } from '../../stores/questionStore';
import { SUBJECT_ICONS } from '../admin/subjectIcons';
import { ChoiceRow } from '../ui/ChoiceRow';

const MODE_DETAILS: Record<RecordingMode, string> = {
  off: 'Not recorded, unless another line, queue or person on the call is.',
  onRequest: 'Whoever is on the call can start recording it.',
  always: 'Every call with somebody outside the company. It can still be paused.',
};

const MODES = RECORDING_MODES.map((value) => ({
  value,
  label: RECORDING_MODE_NAMES[value],
  detail: MODE_DETAILS[value],
}));

type Retention = (typeof RETENTION_DAYS)[number];

const IN_YEARS: Partial<Record<Retention, string>> = {
  365: '1 year',
  730: '2 years',
  1825: '5 years',
};

function periodOf(days: Retention): string {
  return IN_YEARS[days] ?? `${days} days`;
}

const PERIODS = RETENTION_DAYS.map((value) => ({ value, label: periodOf(value) }));

function usePolicy(): RecordingPolicy {
  return useAccount().company.recordingPolicy ?? DEFAULT_RECORDING_POLICY;
}

export function RecordingModeRow({
  name,
  ...target
}: RecordingTarget & { name: string }): ReactNode {
  const mode = recordingModeOf(usePolicy(), target);
  const save = useAction((chosen: RecordingMode) =>
    perform('setRecordingMode', { ...target, mode: chosen }),
  );

  return (
    <ChoiceRow
      icon={mode === 'off' ? SUBJECT_ICONS[target.kind] : 'radio-button-on'}
      title={name}
      choices={MODES}
      value={mode}
      onChange={save.run}
    />
  );
}

export function RetentionRow(): ReactNode {
  const { retentionDays } = usePolicy();
  const save = useAction(async (days: Retention) => {
    const agreed =
      days >= retentionDays ||
      (await askUser({
        title: `Keep recordings for only ${periodOf(days)}?`,
        detail: 'Any that are older will be deleted for good within a day.',
        confirmLabel: 'Shorten',
        destructive: true,
      }));
    if (agreed) await perform('setRecordingRetention', { days });
  });

  return (
    <ChoiceRow
      icon="time-outline"
      title="Keep recordings for"
      choices={PERIODS}
      value={RETENTION_DAYS.find((days) => days === retentionDays)}
      onChange={save.run}
    />
  );
}
