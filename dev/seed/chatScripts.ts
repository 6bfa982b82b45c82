// ─── Seed: what the sample company has been saying ───────────────────────────

import type { ReactionEmoji } from '#domain/model/chat';
import type { CastName } from './cast';
import { loungePicture, oliveLounge, plumLounge, quoteDocument, type MadeFile } from './chatFiles';

export interface Extras {
  files?: (() => Promise<MadeFile>)[];
  /** A file in speech/. */
  voiceNote?: string;
  /** The place of the line that it replies to. */
  answers?: number;
  reactions?: [CastName, ReactionEmoji][];
}

export type Line = [minutesAgo: number, by: CastName, text: string, extras?: Extras];

export interface Chore {
  title: string;
  by: CastName;
  assignee?: CastName;
  dueInDays?: number;
  done?: boolean;
  file?: () => Promise<MadeFile>;
}

export interface Script {
  /** Left out for a direct chat. */
  team?: string;
  members: [CastName, CastName, ...CastName[]];
  lines: Line[];
  chores?: Chore[];
}

const DAY = 24 * 60;

export const SCRIPTS: Script[] = [
  {
    team: 'Sales',
    members: ['amara', 'tom', 'priya', 'callum'],
    lines: [
      [DAY + 95, 'tom', 'The Anchorage want to go ahead with the lounge 🎉'],
      [DAY + 93, 'amara', 'Brilliant. Well done, Tom! Did they keep the oak?'],
      [DAY + 90, 'tom', 'They did. Here’s what I sent them.', { files: [quoteDocument] }],
      [DAY + 40, 'callum', 'I’ll ask #fitting which week they can do.'],
      [
        48,
        'priya',
        'Zoë’s concept for the lounge. They love the teal.',
        {
          files: [loungePicture, plumLounge, oliveLounge],
          reactions: [
            ['tom', '❤️'],
            ['amara', '❤️'],
            ['callum', '👍'],
          ],
        },
      ],
      [40, 'tom', '', { voiceNote: 'colleague' }],
      [14, 'tom', '@Amara Whitlock can you sign off 5% for paying up front?'],
      [12, 'tom', 'Their buyer is on 020 7946 0900 until four.', { answers: 2 }],
    ],
    chores: [
      { title: 'Chase the Marlowe House deposit', by: 'amara', assignee: 'callum', dueInDays: -1 },
      { title: 'Send the Anchorage their quote', by: 'amara', assignee: 'tom', done: true },
      {
        title: 'Order teal wool swatches',
        by: 'priya',
        assignee: 'tom',
        dueInDays: 4,
        file: loungePicture,
      },
      {
        title: 'Approve the Anchorage discount',
        by: 'tom',
        assignee: 'amara',
        dueInDays: 0,
        file: quoteDocument,
      },
    ],
  },
  {
    team: 'Fitting',
    members: ['idris', 'callum', 'mei', 'amara'],
    lines: [
      [DAY + 20, 'callum', 'Which week can you take 86 square metres of oak?'],
      [DAY, 'idris', 'The week after next, if it’s delivered by the Friday before.'],
      [130, 'mei', 'The van is loaded for Marlowe House. Back about three.'],
    ],
    chores: [{ title: 'Book the floor sander', by: 'idris', assignee: 'mei', dueInDays: 7 }],
  },
  {
    team: 'Whole Studio',
    members: ['amara', 'tom', 'priya', 'zoe', 'callum', 'mei', 'idris', 'hannah'],
    lines: [
      [3 * DAY, 'amara', 'The spring price list is up: https://harbourlane.example/trade'],
      [2 * DAY, 'hannah', 'Expenses by Friday, please. Photos of receipts are fine.'],
      [200, 'zoe', 'There’s cardamom cake in the kitchen. Be quick, #sales have seen it.'],
    ],
  },
  {
    members: ['amara', 'tom'],
    lines: [
      [DAY + 200, 'amara', 'Are you in the showroom on Thursday?'],
      [DAY + 195, 'tom', 'Until two, then a site visit.'],
      [75, 'amara', 'Let’s go through the forecast at eleven, then.'],
      [72, 'tom', 'Perfect 👍'],
    ],
  },
  {
    members: ['amara', 'hannah'],
    lines: [
      [25, 'hannah', 'The accountant rang about the VAT return. Have you five minutes today?'],
    ],
  },
  {
    members: ['tom', 'zoe'],
    lines: [
      [180, 'tom', 'Could I have the lounge drawing for this afternoon?'],
      [20, 'zoe', '', { files: [loungePicture] }],
    ],
  },
];
