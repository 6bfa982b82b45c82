// ─── Service: saving, merging and deleting customers ─────────────────────────

import type { Edited } from '#domain/admin/edit';
import { numberHolderDetails, type CustomerInput } from '#domain/api/customers';
import type { Customer } from '#domain/model/customer';
import { Refusal } from '#domain/refusal';
import { isConnected, useNetworkStore } from '../../stores/networkStore';
import { askUser } from '../../stores/questionStore';
import { isPassingFailure } from '../../utils/failure';
import { askingAboutConflicts } from '../admin/questions';
import { queuedItems } from '../sendQueue/queueState';
import { discardQueued, enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';
import type { RefusedSave } from './senders';

/** One for all customers, since a number can pass from one to another. */
const LANE = 'customers';
const SAVE_TIMEOUT_MS = 10_000;

export function askToMerge(keptName: string, otherName: string, reason?: string): Promise<boolean> {
  const result = `They become one customer, named ${keptName}, with the numbers, details and history of both.`;
  return askUser({
    title: `Merge with ${otherName}?`,
    detail: reason ? `${reason} ${result}` : result,
    confirmLabel: 'Merge',
  });
}

async function saveOfferingMerge(input: Edited<CustomerInput>): Promise<void> {
  try {
    await perform('saveCustomer', input, { timeout: SAVE_TIMEOUT_MS });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const holder = numberHolderDetails.safeParse(error.details).data;
    if (!holder || !(await askToMerge(input.name, holder.holderName, error.message))) throw error;
    await saveOfferingMerge({ ...input, mergedIds: [...input.mergedIds, holder.holderId] });
  }
}

/** Saves at once where it can, so that the server's questions are asked while the form is open. */
export async function saveCustomer(input: Edited<CustomerInput>): Promise<'queued' | void> {
  const earlier = queuedItems('customerSave', 'customerDeletion').filter(({ failure }) => !failure);
  if (isConnected(useNetworkStore.getState()) && earlier.length === 0) {
    try {
      return await saveOfferingMerge(input);
    } catch (error) {
      if (!isPassingFailure(error)) throw error;
    }
  }
  const receipt = { done: 'Saved', waiting: `${input.name} isn’t saved yet` };
  await enqueue('customerSave', input, { lane: LANE, keepIfFailed: true, receipt });
  return 'queued';
}

/** Sends a queued save that was refused, now that its author is here to answer questions. */
export async function resolveRefusedSave({ id, input }: RefusedSave): Promise<void> {
  const { edit } = input;
  await askingAboutConflicts((overruled) =>
    saveOfferingMerge(edit ? { ...input, edit: { ...edit, overruled } } : input),
  );
  await discardQueued(id);
}

export function deleteCustomer({ id, name, numbers }: Customer): Promise<void> {
  const receipt = { done: 'Customer deleted', waiting: `${name} isn’t deleted yet` };
  return enqueue('customerDeletion', { id, numbers }, { lane: LANE, receipt });
}
