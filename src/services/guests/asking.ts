// ─── Guests: from opening the link to being answered ─────────────────────────

import { signInWithCustomToken } from 'firebase/auth';

import { STILL_WAITING_EVERY_MS, type GuestClosure } from '#domain/meetings/guests';
import { guestsOf, type Guest } from '#domain/model/guest';
import { placeOfMeeting } from '#domain/model/meeting';
import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { useGuestStore, type GuestOutcome } from '../../stores/guestStore';
import {
  changeVisit,
  followVisit,
  useMeetingStore,
  visitNow,
  type Visit,
} from '../../stores/meetingStore';
import { showFailure } from '../../stores/toastStore';
import { unreachable } from '../../utils/failure';
import { watchDocument } from '../data/documents';
import { openMicrophone } from '../meetings/devices';
import { leave } from '../meetings/leaving';
import { beginVisit } from '../meetings/preview';
import { perform } from '../server';
import { enter } from './entering';
import { guestPass, lastGuestName, rememberGuestName } from './guestPass.web';

const PATIENCE = { timeout: 20_000 };

let stopWatching: (() => void) | undefined;

function closureIn(error: unknown): GuestClosure | undefined {
  return error instanceof Refusal ? (error.details.guestClosure as GuestClosure) : undefined;
}

function finish(outcome: GuestOutcome): void {
  useGuestStore.setState({ outcome });
  const { visit } = useMeetingStore.getState();
  if (visit) void leave(visit.id);
}

/** Being taken off the list gives no reason, but the link does. */
async function whyOffTheList(): Promise<GuestOutcome> {
  const error = await perform('openGuestLink', await guestPass()).catch((refusal) => refusal);
  return closureIn(error) ?? 'offTheList';
}

/** Outlasts the visit, so that somebody who has left is not offered a meeting that has ended. */
function watchAdmission({ id, userId, meeting }: Visit): () => void {
  const isWaiting = (): boolean => useGuestStore.getState().stage === 'waiting';

  function next(guest: Guest | null): void {
    if (!guest) return isWaiting() ? void whyOffTheList().then(finish) : finish('ended');
    if (guest.state === 'denied') return finish('notLetIn');
    if (guest.state === 'removed') return finish('removed');

    if (guest.meeting) changeVisit(id, { meeting: guest.meeting });
    if (guest.meeting?.e2eeOn) changeVisit(id, { way: 'video' });
    const visit = visitNow(id);
    if (visit && guest.state === 'admitted' && isWaiting()) void enter(visit);
  }

  async function keepWaiting(): Promise<void> {
    if (isWaiting() && visitNow(id)) await perform('keepWaiting', await guestPass());
  }

  // The server allows for several of these being lost.
  const timer = setInterval(() => keepWaiting().catch(() => undefined), STILL_WAITING_EVERY_MS);
  const stop = watchDocument(guestsOf(placeOfMeeting(meeting)), userId, {
    next,
    fail: () => finish('unreachable'),
  });
  return () => {
    clearInterval(timer);
    stop();
  };
}

async function signInAsGuest(name: string): Promise<void> {
  const { token } = await perform('askToJoin', { ...(await guestPass()), name }, PATIENCE);
  await signInWithCustomToken(appServices().backend.auth, token).catch(() => {
    throw unreachable();
  });
}

export async function askToJoin(id: string, name: string): Promise<void> {
  if (!visitNow(id)?.microphone) await openMicrophone(id);
  const visit = visitNow(id);
  if (!visit?.microphone) throw new Refusal('failed-precondition', 'Joining needs a microphone.');

  try {
    await Promise.all([signInAsGuest(name), rememberGuestName(name)]);
  } catch (error) {
    const closure = closureIn(error);
    if (closure) return finish(closure);
    throw error;
  }
  changeVisit(id, { name });
  if (useGuestStore.getState().stage !== 'checking') return;
  useGuestStore.setState({ stage: 'waiting' });
  stopWatching = watchAdmission(visit);
}

export async function stopWaiting(): Promise<void> {
  stopWatching?.();
  // If this never arrives, the server soon misses the page.
  await perform('stopWaiting', await guestPass(), PATIENCE).catch(() => undefined);
  useGuestStore.setState({ stage: 'checking' });
}

export async function openInvitation(): Promise<void> {
  stopWatching?.();
  useGuestStore.setState(useGuestStore.getInitialState());
  try {
    const invitation = await perform('openGuestLink', await guestPass(), PATIENCE);
    const { guestId: userId, meeting, earlier } = invitation;
    const name = earlier?.name ?? (await lastGuestName());
    useGuestStore.setState({ invitation });

    const { id } = beginVisit(meeting, 'video', { userId, name, isGuest: true });
    followVisit(id, {
      over: () => useGuestStore.setState(({ outcome }) => ({ outcome: outcome ?? 'left' })),
    });
    // A reload keeps a guest's place.
    if (earlier?.state === 'waiting') askToJoin(id, name).catch(showFailure);
  } catch (error) {
    finish(closureIn(error) ?? 'unreachable');
  }
}
