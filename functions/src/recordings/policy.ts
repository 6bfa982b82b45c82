// ─── Recordings: which calls a company records, and for how long ─────────────

import type { InputOf } from '#domain/api/catalogue';
import { queuesOf } from '#domain/model/callHandling';
import {
  DEFAULT_RECORDING_POLICY,
  RECORDING_MODE_NAMES,
  recordingModeOf,
  type RecordingPolicy,
  type RecordingTarget,
} from '#domain/model/callRecording';
import { extensionsOf } from '#domain/model/extension';
import { PHONE_NUMBERS } from '#domain/model/phoneNumber';
import { displayNumber } from '#domain/phoneDisplay';
import { Refusal } from '#domain/refusal';
import { type Actor, type Logged, type Scope } from '../admin/changeLog';
import { reviseCompany } from '../admin/company';
import { findRow, requireRow } from '../core/database';

interface Revision extends Logged {
  changes: Partial<RecordingPolicy>;
}

function revisePolicy(
  admin: Actor,
  revise: (before: RecordingPolicy, scope: Scope) => Promise<Revision>,
): Promise<void> {
  return reviseCompany(
    admin,
    async (company, scope) => {
      if (!company.recording) {
        throw new Refusal(
          'permission-denied',
          'Your company’s plan does not include call recording.',
        );
      }

      const before = company.recordingPolicy ?? DEFAULT_RECORDING_POLICY;
      const { changes, summary } = await revise(before, scope);
      return { changes: { recordingPolicy: { ...before, ...changes } }, summary };
    },
    'recording',
  );
}

async function nameOf(
  { companyId, transaction }: Scope,
  { kind, id }: RecordingTarget,
): Promise<string> {
  if (kind === 'queue') return (await requireRow(kind, queuesOf(companyId), id, transaction)).name;
  if (kind === 'extension') {
    return (await requireRow(kind, extensionsOf(companyId), id, transaction)).name;
  }

  const number = await findRow(PHONE_NUMBERS, id, transaction);
  if (number?.companyId !== companyId) throw new Refusal('not-found', 'That number is not yours.');
  return displayNumber(id, number.country);
}

export function setRecordingMode(choice: InputOf<'setRecordingMode'>, admin: Actor): Promise<void> {
  return revisePolicy(admin, async (before, scope) => {
    const name = await nameOf(scope, choice);
    if (recordingModeOf(before, choice) === choice.mode) return { changes: {}, summary: null };

    const others = before.targets.filter(
      ({ kind, id }) => kind !== choice.kind || id !== choice.id,
    );
    return {
      changes: { targets: choice.mode === 'off' ? others : [...others, choice] },
      summary: `Set call recording for ${name} to “${RECORDING_MODE_NAMES[choice.mode]}”`,
    };
  });
}

export function setRecordingRetention(
  { days }: InputOf<'setRecordingRetention'>,
  admin: Actor,
): Promise<void> {
  return revisePolicy(admin, async ({ retentionDays }) => ({
    changes: { retentionDays: days },
    summary: days === retentionDays ? null : `Set call recordings to be kept for ${days} days`,
  }));
}
