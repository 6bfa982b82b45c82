// ─── Service: offers to hand over a spare extension that is in the way ───────

import { Refusal } from '#domain/refusal';
import { askUser } from '../../stores/questionStore';

export async function offeringSpare<Result>(
  displayName: string,
  save: (takeOverSpare: boolean) => Promise<Result>,
): Promise<Result> {
  try {
    return await save(false);
  } catch (error) {
    const spareName = error instanceof Refusal && error.details.spareName;
    if (!spareName) throw error;

    const agreed = await askUser({
      title: 'Hand over this extension?',
      detail: `Nobody uses it now, but it’s listed as “${spareName}”. ${displayName} would get its voicemail, faxes and call history.`,
      confirmLabel: 'Hand it over',
    });
    if (!agreed) throw error;
    return save(true);
  }
}
