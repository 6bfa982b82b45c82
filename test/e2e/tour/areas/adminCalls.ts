// ─── Tour: the admin's menus, queues, boxes and sounds ───────────────────────

import { holdMusicByName } from '#domain/queries/admin';
import { pickIn } from '../../../support/adminApp';
import { button } from '../../../support/app';
import {
  addQueue,
  addReceptionist,
  addToneGreeting,
  addToneMusic,
} from '../../../support/callHandling';
import { OFFICE_HOURS } from '../../../support/callHandlingRows';
import { findRows } from '../../../support/server';
import { addSharedBox } from '../../../support/voicemail';
import type { Area } from '../guide';
import { NAMES } from '../wordyCompany';

const BOX = 'Out-of-hours trade enquiries';
const QUEUE = 'Hotel and restaurant refurbishments';
const MENU = 'Manchester showroom and workshop';
const HERTZ = 440;

type Item = 'box' | 'queue' | 'menu' | 'greeting' | 'track';

export const adminCalls: Area<Record<Item, string>> = {
  async seed({ company, staff: { amara, tom } }) {
    const greetingId = await addToneGreeting(company, 'receptionist', HERTZ);
    const box = await addSharedBox(BOX, [amara, tom]);
    const queue = await addQueue(company, {
      name: QUEUE,
      memberExtensionIds: box.memberExtensionIds,
      overflowBoxId: box.id,
    });
    const menu = await addReceptionist(company, {
      name: MENU,
      greetingId,
      menu: [
        { digit: '1', kind: 'queue', target: queue.id },
        { digit: '2', kind: 'extension', target: tom.extensionId },
      ],
      openingHours: [OFFICE_HOURS],
      holidays: ['2030-12-25'],
      whenClosed: { kind: 'voicemailBox', target: box.id },
    });
    await addToneMusic(company, HERTZ);
    const [track] = await findRows(holdMusicByName(company.id), 1);
    return { box: box.id, queue: queue.id, menu: menu.id, greeting: greetingId, track: track.id };
  },

  stops: {
    AdminReceptionists: ({ open }) => open(MENU),
    async AdminReceptionist({ page, open, press, sheet, segment, closeSheet, scrollTo }, { menu }) {
      await open(QUEUE, { id: menu });
      await press(/Pressing 1/, 'Change where it goes');
      await sheet('Move to another key', 'Move to');
      await press(/^If they press nothing/, button(page, /^Callum/));
      await segment('Team queue', 'Add a queue');
      await segment('Outside number', 'Use this number');
      await closeSheet();
      await scrollTo('Welcome greeting');
      await sheet(/^Welcome greeting/, 'Welcome greeting');
      await scrollTo('Open on');
      await sheet('Add a holiday', 'Add a holiday');
    },
    AdminQueues: ({ open }) => open('rung all at once'),
    async AdminQueue({ open, scrollTo }, { queue }) {
      await open(NAMES.tom, { id: queue });
      await scrollTo('Ring them');
      await scrollTo('Offer to ring callers back');
    },
    AdminBoxes: ({ open }) => open('Heard by'),
    AdminBox: ({ open }, { box }) => open(NAMES.tom, { id: box }),
    async AdminGreetings({ open, sheet }) {
      await open('For a receptionist');
      await sheet('Add a greeting', 'What is it for?');
    },
    AdminGreeting: ({ open }, { greeting }) => open('Delete greeting', { id: greeting }),
    AdminHoldMusic: ({ open }) => open('Callers hear this'),
    AdminTrack: ({ open }, { track }) => open('Delete music', { id: track }),
    async AdminTryCall({ page, open, press, segment }) {
      await open('pretend call');
      await press(/^Someone calls/, 'Manchester studio');
      await segment('Extensions', NAMES.amara);
      await pickIn(page, 'Someone calls', NAMES.amara);
      await press('Show where it goes', 'Try another');
    },
  },
};
