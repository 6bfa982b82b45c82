// ─── Meetings: joining, and rejoining after every break ──────────────────────

import type { Admission } from '../../../domain/api/meetings';
import { Refusal } from '../../../domain/refusal';
import { changeVisit, visitNow, type Visit } from '../../stores/meetingStore';
import { perform } from '../server';
import { shareDeviceAudio } from './deviceAudio';
import { closeCamera, openMicrophone } from './devices';
import { runDirectLink } from './direct/directLink';
import { giveUpSeat, leaveBecause } from './leaving';
import { sharePresence } from './presence';
import { watchRoom } from './roomWatch';
import { runSwitchLink } from './switchLink';

const ANSWER_WITHIN_MS = 20_000;
/** The least time from the start of one try to the next. A link that lasted is retried at once. */
const TRY_EVERY_MS = 3000;

/** Undefined when the user has left meanwhile. */
async function takeSeat(visit: Visit): Promise<Admission | undefined> {
  const { id, meeting, way, joinedAt } = visit;
  const request = { meetingId: meeting.id, visitId: id, way, isRejoin: joinedAt !== null };
  const admission = await perform('joinConference', request, { timeout: ANSWER_WITHIN_MS });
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

async function stayConnected(id: string, first: Admission): Promise<void> {
  let admission: Admission | undefined = first;

  for (let visit = visitNow(id); visit; visit = visitNow(id)) {
    const pause = new Promise((resume) => setTimeout(resume, TRY_EVERY_MS));
    try {
      admission ??= await takeSeat(visit);
      if (admission)
        await (admission.e2eeOn ? runDirectLink(id, admission.iceServers) : runSwitchLink(id));
    } catch (error) {
      if (isFinal(error)) leaveBecause(id, error.message);
    }
    admission = undefined;
    changeVisit(id, { route: null, link: 'reconnecting', pictures: {}, securityCode: null });
    await pause;
  }
}

/** Rejects with the server's refusal, and the preview then stays open. */
export async function join(id: string, way: Visit['way']): Promise<void> {
  if (!visitNow(id)?.microphone) await openMicrophone(id);
  const asking = visitNow(id);
  const admission = asking?.microphone && (await takeSeat({ ...asking, way }));
  const visit = visitNow(id);
  if (!admission || !visit || visit.joinedAt !== null) return;

  if (way === 'audio') closeCamera(visit);
  changeVisit(id, { way, joinedAt: Date.now(), cameraTrouble: null });
  shareDeviceAudio(id);
  watchRoom(visit);
  sharePresence(id);
  void stayConnected(id, admission);
}
