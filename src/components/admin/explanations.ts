// ─── Admin: what each kind of thing is, for someone who has none yet ─────────

import type { BlankProps } from '../ui/Blank';
import { SUBJECT_ICONS } from './subjectIcons';

export const EXPLANATIONS = {
  extension: {
    icon: SUBJECT_ICONS.extension,
    title: 'No extensions yet',
    hint: 'An extension is a short number, like 101, that rings one person. Everyone needs one to make and take calls.',
  },
  number: {
    icon: SUBJECT_ICONS.number,
    title: 'No phone numbers yet',
    hint: 'Choose a number for customers to call. It works straight away.',
  },
  receptionist: {
    icon: SUBJECT_ICONS.receptionist,
    title: 'No receptionist yet',
    hint: 'An automatic receptionist answers for you: “For Sales, press 1.” It also knows when you’re closed.',
  },
  queue: {
    icon: SUBJECT_ICONS.queue,
    title: 'No queues yet',
    hint: 'A queue rings a whole team, like Sales. Callers hear music until someone is free.',
  },
  rota: {
    icon: SUBJECT_ICONS.rota,
    title: 'No rotas yet',
    hint: 'A rota says who is on call each week. Send a menu key, closed hours or a queue’s overflow to it.',
  },
  voicemailBox: {
    icon: SUBJECT_ICONS.voicemailBox,
    title: 'No shared boxes yet',
    hint: 'Everyone already has their own voicemail. Add a shared box for messages that several people should hear.',
  },
  greeting: {
    icon: SUBJECT_ICONS.greeting,
    title: 'No greetings yet',
    hint: 'Callers hear a standard voice until you record your own welcome.',
  },
  music: {
    icon: SUBJECT_ICONS.music,
    title: 'Callers hear the standard music',
    hint: 'Add your own to play while they’re on hold or in a queue.',
  },
} satisfies Record<string, BlankProps>;
