// ─── Admin: saving company greetings and hold music ──────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { Edited } from '#domain/admin/edit';
import type { CompanyGreetingInput, HoldMusicInput } from '#domain/api/admin/sounds';
import { companyScope, isInScope } from '#domain/mediaKeys';
import { greetingsOf, musicOnHoldOf, type Clip } from '#domain/model/audio';
import { COMPANIES } from '#domain/model/company';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { clipSchema } from '#domain/schemas/audio';
import { findRow, refTo, requireRow } from '../core/database';
import { addJob, type FirstTry } from '../jobs/addJob';
import { makeChange } from './changeLog';
import { editText } from './changeText';
import { REMOVE_FILE } from './cleanUps';
import { GREETING_EDIT, HOLD_MUSIC_EDIT } from './editRules';
import { mergeEdit } from './mergeEdit';

function clipToKeep(companyId: string, offered: Clip | null, present: Clip | undefined): Clip {
  const clip = offered ?? present;
  if (!clip) {
    throw new Refusal('invalid-argument', 'Record or upload the sound first.', { field: 'clip' });
  }
  if (!isInScope(clip.mediaKey, companyScope(companyId))) {
    throw new Refusal('permission-denied', 'You do not have access to that file.');
  }
  return clipSchema.parse(clip);
}

function discardIfReplaced(transaction: Transaction, after: Clip, before?: Clip): FirstTry[] {
  const isReplaced = before && before.mediaKey !== after.mediaKey;
  return isReplaced ? [addJob(transaction, REMOVE_FILE, before.mediaKey)] : [];
}

export async function saveCompanyGreeting(
  input: Edited<CompanyGreetingInput>,
  admin: User,
): Promise<void> {
  await makeChange(admin, 'greeting', async ({ companyId, transaction }) => {
    const before = await findRow(greetingsOf(companyId), input.id, transaction);
    if (before && before.ownerId !== companyId) {
      throw new Refusal('permission-denied', 'Only its owner can change a personal greeting.');
    }

    const { clip, ...fields } = mergeEdit(input, before, GREETING_EDIT);
    const after = { ...fields, ...clipToKeep(companyId, clip, before), ownerId: companyId };
    transaction.set(refTo(greetingsOf(companyId), after.id), after);
    const names = { ...GREETING_EDIT.names, mediaKey: 'recording' };
    return {
      firstTries: discardIfReplaced(transaction, after, before),
      summary: editText(`the greeting “${after.name}”`, before, after, names),
    };
  });
}

export async function saveHoldMusic(input: Edited<HoldMusicInput>, admin: User): Promise<void> {
  const { id } = input;
  await makeChange(admin, 'music', async ({ companyId, transaction }) => {
    const before = await findRow(musicOnHoldOf(companyId), id, transaction);
    const company = await requireRow('company', COMPANIES, companyId, transaction);
    const wasPlaying = company.defaultMusicOnHoldId === id;
    const stored = before && { ...before, playing: wasPlaying };
    const { name, clip, playing } = mergeEdit(input, stored, HOLD_MUSIC_EDIT);

    const after = { id, companyId, name, ...clipToKeep(companyId, clip, before) };
    transaction.set(refTo(musicOnHoldOf(companyId), id), after);
    if (playing !== wasPlaying) {
      transaction.update(refTo(COMPANIES, companyId), {
        defaultMusicOnHoldId: playing ? id : null,
      });
    }

    const summary = editText(
      `the hold music “${name}”`,
      stored,
      { ...after, playing },
      { name: 'name', mediaKey: 'recording', playing: playing ? 'now playing' : 'switched off' },
    );
    return { firstTries: discardIfReplaced(transaction, after, before), summary };
  });
}
