// ─── Outside the phone: its owner's company and colleagues ───────────────────

import { randomUUID } from 'node:crypto';

import type { RelayedPush } from '#dev/servers/push/start';
import { openJournal } from '#dev/stack/journal';
import { conversationScope } from '#domain/mediaKeys';
import { placeOfMeeting, signalsOf, type Meeting } from '#domain/model/meeting';
import { performAs } from '../../support/api';
import { addRule, linkDesk } from '../../support/callHandling';
import { addTeam, putTask } from '../../support/chat';
import { addCompany, addDirectNumber, addEmployee } from '../../support/company';
import { eventually } from '../../support/eventually';
import { addFax } from '../../support/fax/faxes';
import { STACK_FOLDER } from '../../support/folders';
import { uploadAs } from '../../support/media';
import { addMeeting, attendees, pretendSeats } from '../../support/meetings';
import { findRow, refTo } from '../../support/server';
import { openDeskPhone } from '../../support/telephony/phone';
import { boxOf, leaveMessage } from '../../support/voicemail';

export { addMeeting };
export { registeredTokensOf } from '../../support/push';

export type Office = Awaited<ReturnType<typeof addOffice>>;

const pushes = openJournal<RelayedPush>(STACK_FOLDER, 'push');

/** The phone's owner is on 101, and a colleague on 102. */
export async function addOffice() {
  const company = await addCompany({ conferencing: true });
  // The lower id makes the offer on a direct connection.
  const id = `0${randomUUID().slice(1)}`;
  const [owner, colleague] = await Promise.all([
    addEmployee(company, '101', { id, role: 'admin' }),
    addEmployee(company, '102', { displayName: 'Tom Ferreira' }),
  ]);
  // The longest ring leaves a busy machine time for a cold start.
  await Promise.all([addDirectNumber(owner), addRule(owner, { ringSeconds: 60 })]);
  return { owner, colleague };
}

export async function openColleaguesPhone({ colleague }: Office) {
  const desk = await openDeskPhone(await linkDesk(colleague));
  await desk.register();
  return desk;
}

/** As Apple or Google would hand them to the phone. */
export const wakeUpsSentTo = (token: string) =>
  pushes
    .read()
    .filter((relayed) => relayed.token === token && relayed.push.kind === 'wakeUp')
    .map(({ notification }) => notification.data as Record<string, string>);

/** Gives the ids, under the names that routes have for them. */
export async function addThingsToOpen({
  owner,
  colleague,
}: Office): Promise<Record<string, string>> {
  const team = await addTeam('Sales', [owner, colleague]);
  const [task, fax, voicemail, meeting] = await Promise.all([
    putTask(team, { title: 'Order the oak', authorId: owner.id }),
    addFax(owner),
    leaveMessage(boxOf(owner)),
    addMeeting(owner),
  ]);
  return {
    conversationId: team.id,
    extensionId: owner.extensionId,
    faxId: fax.id,
    id: colleague.id,
    meetingId: meeting.id,
    taskId: task.id,
    userId: colleague.id,
    voicemailId: voicemail.id,
  };
}

/** Gives the query of the link that opens it. */
export async function addVideo({ owner, colleague }: Office) {
  const { id, companyId } = await addTeam('Site', [owner, colleague]);
  const mime = 'video/mp4';
  const mediaKey = await uploadAs(
    owner,
    conversationScope(companyId, id),
    Buffer.from('video'),
    mime,
  );
  return new URLSearchParams({ mediaKey, mime, name: 'Tour.mp4' });
}

/** The host encrypts the meeting, and a guest on camera answers the phone's direct offer. */
export async function meetDirectly({ owner, colleague }: Office, meeting: Meeting) {
  const guest = 'Guest-0';
  const signals = signalsOf(placeOfMeeting(meeting));
  await performAs(colleague, 'setMeetingE2ee', { meetingId: meeting.id, on: true });
  await pretendSeats(meeting).fill(1, { cameraTurn: 1 });

  const offer = await eventually(() => findRow(signals, `${owner.id}_${guest}`));
  const { visitId } = (await attendees(meeting)).find(({ id }) => id === owner.id)!;
  const address = {
    id: `${guest}_${owner.id}`,
    fromId: guest,
    toId: owner.id,
    toVisitId: visitId!,
  };
  await refTo(signals, address.id).set({ ...offer, ...address });
  return guest;
}
