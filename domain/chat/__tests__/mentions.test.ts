// ─── Test: mentions, links and numbers in a message ──────────────────────────

import fc from 'fast-check';

import type { Conversation, Mention } from '../../model/chat';
import { firstWordOf, handleOf } from '../handles';
import { memberMentions, mentionedFirstWords, mentionsIn } from '../mentions';
import {
  completeMention,
  mentionBeingTyped,
  mentionOption,
  optionsFor,
  withExtension,
} from '../mentionTyping';
import { textParts } from '../textParts';

const team = (name: string): Mention => ({ type: 'team', id: name, handle: handleOf(name) });

const memberNames = {
  zoe: 'Zoë Lindqvist',
  tom: 'Tom O’Rourke',
  lee: 'Sam Lee',
  ray: 'Sam Ray',
  taro: '山田 太郎',
  ali: 'علی\u200Cرضا کریمی',
  jo1: 'Jo Bell',
  jo2: 'Jo Bell',
};
const members = memberMentions({
  memberIds: Object.keys(memberNames),
  memberNames,
} as Conversation);
const KNOWN = [
  ...members,
  ...['Sales', 'Sales North', 'Sales (UK)', 'R&D', 'C#', 'C++', 'Customer Care', '営業部'].map(
    team,
  ),
];

const tappable = (text: string) =>
  textParts(text, mentionsIn(text, KNOWN), 'GB').flatMap((part) =>
    part.target ? `${part.target.kind} ${part.text}` : [],
  );

test.each([
  ['#sales', ['Sales']],
  ['Over to you, #SALES!', ['Sales']],
  ['(#Sales), and "@sales".', ['Sales']],
  ['#sales’s numbers', ['Sales']],
  ['🎉#sales…', ['Sales']],
  ['#sales, north of here', ['Sales']],
  ['#sales-north and #Sales North', ['Sales North']],
  ['#sales UK numbers, and #Sales north of here', ['Sales']],
  ['#sales-uk numbers', ['Sales (UK)']],
  ['#customer care please', ['Customer Care']],
  ['#r&d', ['R&D']],
  ['#C#, please', ['C#']],
  ['#c++ and #sales+', ['Sales', 'C++']],
  ['#c', []],
  ['@Tom/@Zoë', ['zoe', 'tom']],
  ['@Tom&@Zoë #sales/#r&d', ['zoe', 'tom', 'Sales', 'R&D']],
  ['@Tomさん', ['tom']],
  ['確認お願いします＠Tom', ['tom']],
  ['＠Ｔｏｍ ＃zoe', ['tom']],
  ['@山田太郎さん、＃営業部の件です', ['taro', '営業部']],
  ['@山田\u3000太郎', ['taro']],
  ['@Sam\u00A0Ray', ['ray']],
  ['@\u2068Sam Ray\u2069 hello', ['ray']],
  ['@علی\u200Cرضا سلام', ['ali']],
  ['@Jo Bell', ['jo1', 'jo2']],
  ['@Tomorrow, see /docs/#sales or ./pkg/@tom', []],
  ["@zoe and @Tom O'Rourke", ['tom', 'zoe']],
  ['@Sam Ray', ['ray']],
  ['@Sam', []],
  ['#zoe', []],
  ['#salesforce #sales-east # sales', []],
  ['write to team@sales.example or tom@sales', []],
  ['https://wiki.example/page#sales and wiki.example.com/?tab=#sales', []],
  ['https://social.example/@sales https://wiki.example/a-#sales', []],
])('%s mentions %j', (text, ids) => {
  expect(mentionsIn(text, KNOWN).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['Ring 020 7946 0555, then #sales.', ['phone 020 7946 0555', 'mention #sales']],
  ['Mobile: 07700 900123 or +44 7700 900124', ['phone 07700 900123', 'phone +44 7700 900124']],
  ['020 7946 0123, 020 7946 0124', ['phone 020 7946 0123', 'phone 020 7946 0124']],
  ['020 7946 0123;02079460124', ['phone 020 7946 0123', 'phone 02079460124']],
  ['Tried 020 7946 0123, 3 times', ['phone 020 7946 0123']],
  ['020 7946 0123, ext. 12', ['phone 020 7946 0123, ext. 12']],
  ['020 7946 0123,204', ['phone 020 7946 0123,204']],
  ['+12025550142,,1234567#,,654321#.', ['phone +12025550142,,1234567#,,654321#']],
  ['+12025550142,,02079460123#,,,,*6543# US', ['phone +12025550142,,02079460123#,,,,*6543#']],
  ['on 01.02.2027 10:30, 01/02/2027 1030 or 01-02-27 09.30-10.15', []],
  ['at 10:30 020 7946 0123', ['phone 020 7946 0123']],
  ['+33 1.99.00.12.34', ['phone +33 1.99.00.12.34']],
  ['Niue: +683 4002', ['phone +683 4002']],
  ['“https://example.com/a”', ['link https://example.com/a']],
  ['‘example.com/a’ «example.com/b»', ['link example.com/a', 'link example.com/b']],
  ['「https://example.com/資料」を見て。', ['link https://example.com/資料']],
  ['See example.com/02079460555.', ['link example.com/02079460555']],
  ['Ask jo@example.com', ['link jo@example.com']],
  ['Order 4412345678 for £1,250.00 on 12/01/2027 at 10:30, or dial 999', []],
  ['javascript:alert(1) file:///etc/hosts', []],
])('%s can be tapped at %j', (text, parts) => expect(tappable(text)).toEqual(parts));

test('the parts always add up to the text', () => {
  const piece = fc.constantFrom('#sales', '@Tom', ' ', 'a.com/', '020 7946 0555', '😀', '\n', '#');
  fc.assert(
    fc.property(fc.array(fc.oneof(piece, fc.string())), (pieces) => {
      const text = pieces.join('');
      const parts = textParts(text, KNOWN, 'GB');
      expect(parts.map((part) => part.text).join('')).toBe(text);
    }),
  );
});

test('@ offers people and teams, and # only teams', () => {
  const options = [
    { name: 'Sam Lee', mention: members[2] },
    { name: 'Sales', mention: team('Sales') },
  ];
  const offered = (text: string) => {
    const typed = mentionBeingTyped(text, text.length);
    return typed ? optionsFor(typed, options).map(({ name }) => name) : [];
  };
  expect(offered('Hi @sa')).toEqual(['Sam Lee', 'Sales']);
  expect(offered('Hi #')).toEqual(['Sales']);
  expect(offered('Hi jo@sa')).toEqual([]);
  expect(offered('Hi #sales ')).toEqual([]);
});

test.each([
  'Dr. Ana-María O’Neil (Leeds)',
  'Sales & Marketing',
  '営業部',
  '2027 / Q1',
  'C++ Devs',
  'C#',
  'R+D',
  'علی\u200Cرضا',
  'बिक्री',
])('picking %s writes a mention that is found again', (name) => {
  for (const type of ['user', 'team'] as const) {
    const mention = { type, id: 'picked', handle: handleOf(name) };
    const text = completeMention('Hi @x there', mentionBeingTyped('Hi @x there', 5)!, {
      name,
      mention,
    });
    expect(mentionsIn(text, [mention])).toEqual([mention]);
    expect(mentionedFirstWords(text)).toContain(firstWordOf(mention.handle));
  }
});

test('a namesake who is picked is the only one mentioned', () => {
  const picked = withExtension(mentionOption('user', 'jo2', 'Jo Bell'), '108');
  const text = completeMention('@jo', mentionBeingTyped('@jo', 3)!, picked);
  expect(text).toBe('@Jo Bell ext 108 ');
  expect(mentionsIn(text, [picked.mention, ...KNOWN])).toEqual([picked.mention]);
});
