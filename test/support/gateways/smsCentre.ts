// ─── Kannel for tests: a carrier at the far end of its “fake” link ───────────

import { once } from 'node:events';
import { connect } from 'node:net';
import { unescapeBuffer } from 'node:querystring';
import { createInterface } from 'node:readline';

import { LOOPBACK } from '#dev/addresses';
import type { SentText } from '#dev/servers/sms/sentText';
import { sizeOfText } from '#domain/texts/parts';

const FULL_UCS2_PART_BYTES = 134;

const escaped = (bytes: Buffer) => bytes.toString('hex').replace(/../g, '%$&');
const unescaped = (field: string): Buffer => unescapeBuffer(field, true);
const fromUcs2 = (bytes: Buffer) => new TextDecoder('utf-16be').decode(bytes);

/** The link carries one line for each part of a text: sender, receiver, type and content. */
export async function connectSmsCentre(port: number, onText: (text: SentText) => void) {
  const link = connect(port, LOOPBACK);
  await once(link, 'connect');
  const unfinished = new Map<string, Buffer[]>();
  let lastReference = 0;

  function joinPart(to: string, content: string) {
    const [header, , data] = content.split(' ');
    const [reference, count, place] = unescaped(header).subarray(3);
    const parts = unfinished.get(to + reference) ?? [];
    parts[place - 1] = unescaped(data);
    unfinished.set(to + reference, parts);
    if (parts.filter(Boolean).length < count) return undefined;

    // The link does not name a part's coding, but its size gives it away.
    const whole = Buffer.concat(parts);
    return parts[0].length === FULL_UCS2_PART_BYTES ? fromUcs2(whole) : whole.toString();
  }

  function read(to: string, type: string, content: string) {
    if (type === 'udh') return joinPart(to, content);
    return type === 'text' ? content : fromUcs2(unescaped(content));
  }

  createInterface({ input: link }).on('line', (line) => {
    const [from, to, type, ...content] = line.split(' ');
    const text = read(to, type, content.join(' '));
    if (text !== undefined) onText({ from, to, text });
  });

  function partsOf(text: string) {
    const { encoding, parts } = sizeOfText(text);
    if (encoding === 'ucs2') return [`ucs2 ${escaped(Buffer.from(text, 'utf16le').swap16())}`];
    if (parts === 1) return [`text ${text}`];

    lastReference += 1;
    return text.match(/.{1,153}/g)!.map((part, index) => {
      const header = Buffer.from([5, 0, 3, lastReference, parts, index + 1]);
      return `udh-text ${escaped(header)} ${part}`;
    });
  }

  return {
    /** As carriers do, it leaves out the plus and keeps the parts in no order. */
    deliver({ from, to, text }: SentText) {
      const ends = `${from} ${to}`.replaceAll('+', '');
      for (const part of partsOf(text).reverse()) link.write(`${ends} ${part}\n`);
    },
    close: () => link.destroy(),
  };
}
