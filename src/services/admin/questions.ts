// ─── Service: saves that the server refuses until the admin agrees ───────────

import { Refusal } from '#domain/refusal';
import { askUser, type Question } from '../../stores/questionStore';

/** Saves again, with the refusal in hand, if the admin agrees to the question that it raises. */
async function askingIfRefused<Result>(
  save: (agreedDespite: Refusal | null) => Promise<Result>,
  questionFor: (refusal: Refusal) => Question | false,
): Promise<Result> {
  try {
    return await save(null);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const question = questionFor(error);
    if (!question || !(await askUser(question))) throw error;
    return save(error);
  }
}

function conflictsIn(refusal: Refusal | null): string[] {
  const conflicts = refusal?.details.conflicts;
  return Array.isArray(conflicts) ? conflicts : [];
}

export function askingAboutConflicts<Result>(
  save: (overruled: string[]) => Promise<Result>,
): Promise<Result> {
  return askingIfRefused(
    (refusal) => save(conflictsIn(refusal)),
    (refusal) =>
      conflictsIn(refusal).length > 0 && {
        title: 'Replace their change?',
        detail: refusal.message,
        confirmLabel: 'Replace with mine',
        cancelLabel: 'Keep editing',
        destructive: true,
      },
  );
}

export function offeringSpare<Result>(
  displayName: string,
  save: (takeOverSpare: boolean) => Promise<Result>,
): Promise<Result> {
  return askingIfRefused(
    (refusal) => save(refusal !== null),
    ({ details: { spareName } }) =>
      typeof spareName === 'string' && {
        title: 'Hand over this extension?',
        detail: `Nobody uses “${spareName}” now. ${displayName} would get its voicemail, faxes and call history.`,
        confirmLabel: 'Hand it over',
      },
  );
}

export function askingToMoveNumber<Result>(
  save: (takeOverNumber: boolean) => Promise<Result>,
): Promise<Result> {
  return askingIfRefused(
    (refusal) => save(refusal !== null),
    ({ message, details }) =>
      details.isNumberInUse === true && {
        title: 'Move this number?',
        detail: `${message} Its callers would hear this receptionist instead.`,
        confirmLabel: 'Move it',
      },
  );
}
