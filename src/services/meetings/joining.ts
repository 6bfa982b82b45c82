// ─── Meetings: joining, and rejoining after every break ──────────────────────

import type { Admission } from '#domain/api/meetings';
import { Refusal } from '#domain/refusal';
import { changeVisit, visitNow, type Visit } from '../../stores/meetingStore';
import { showToast } from '../../stores/toastStore';
import { perform } from '../server';
import { shareDeviceAudio } from './deviceAudio';
import { closeCamera, openMicrophone, restCameraWhenUnseen } from './devices';
import { runEncryptedLink } from './direct/encryptedLink';
import { obeyHostMute } from './hostMute';
import { giveUpSeat, leaveBecause } from './leaving';
import { followMessages } from './messages';
import { sharePresence } from './presence';
import { watchRoom } from './roomWatch';
import { stopSharingWhenOverruled } from './screenShare';
import { runSwitchLink } from './switchLink';

const ANSWER_WITHIN_MS = 20_000;
/** The least time from the start of one try to the next. A link that lasted is retried at once. */
const TRY_EVERY_MS = 3000;

const DISCONNECTED: Partial<Visit> = {
  route: null,
  link: 'reconnecting',
  switchPictures: {},
  directPictures: {},
  securityCode: null,
};

/** Undefined when the user has left meanwhile. */
async function takeSeat(visit: Visit): Promise<Admission | undefined> {
  const { id, meeting, way, joinedAt, seatedAt } = visit;
  const isRejoin = joinedAt !== null;
  const request = { meetingId: meeting.id, visitId: id, way, isRejoin, seatedAt };
  const admission = await perform('joinConference', request, { timeout: ANSWER_WITHIN_MS });
  changeVisit(id, { seatedAt: admission.seatedAt });
  if (visitNow(id)) return admission;

  await giveUpSeat(meeting.id, id);
  return undefined;
}

/** The refusal of an audio seat can come a moment before the news of encryption. */
function isFinal(error: unknown): error is Refusal {
  return (
    error instanceof Refusal &&
    error.code !== 'unavailable' &&
    error.details.closure !== 'encrypted'
  );
}

export function offersAudio(error: unknown): error is Refusal {
  return error instanceof Refusal && error.details.offersAudio === true;
}

/** For somebody whose seat was taken while they had no network. */
function fallBackToAudio(id: string, detail: string): void {
  const visit = visitNow(id);
  if (!visit || visit.meeting.e2eeOn) return;
  closeCamera(visit);
  changeVisit(id, { way: 'audio' });
  showToast({ icon: 'call', title: 'You’re back with audio only', detail });
}

async function stayConnected(id: string, first: Admission): Promise<void> {
  let admission: Admission | undefined = first;

  for (let visit = visitNow(id); visit; visit = visitNow(id)) {
    const pause = new Promise((resume) => setTimeout(resume, TRY_EVERY_MS));
    try {
      admission ??= await takeSeat(visit);
      if (admission) await (admission.e2eeOn ? runEncryptedLink : runSwitchLink)(id, admission);
    } catch (error) {
      if (offersAudio(error)) fallBackToAudio(id, error.message);
      else if (isFinal(error)) leaveBecause(id, error.message);
    }
    admission = undefined;
    changeVisit(id, DISCONNECTED);
    await pause;
  }
}

/** Rejects with the server's refusal, and the preview then stays open. */
export async function join(id: string, way: Visit['way']): Promise<void> {
  if (!visitNow(id)?.microphone) await openMicrophone(id);
  if (visitNow(id)?.microphone) await visitNow(id)?.makeMeeting?.();
  const asking = visitNow(id);
  const admission = asking?.microphone && (await takeSeat({ ...asking, way }));
  const visit = visitNow(id);
  if (!admission || !visit || visit.joinedAt !== null) return;

  if (way === 'audio') closeCamera(visit);
  changeVisit(id, { way, joinedAt: Date.now(), cameraTrouble: null });
  shareDeviceAudio(id);
  restCameraWhenUnseen(id);
  watchRoom(visit);
  obeyHostMute(visit);
  stopSharingWhenOverruled(id);
  sharePresence(id);
  followMessages(id);
  void stayConnected(id, admission);
}
