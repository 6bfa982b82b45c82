// ─── Domain: finds @ and # mentions in a text ────────────────────────────────

import { MAX_MENTIONS, type Conversation, type Mention } from '../model/chat';
import { MAX_NAME_LENGTH } from '../model/user';
import { firstNameOf, memberName } from './conversations';
import { firstWordOf, handleOf } from './handles';
import { linksIn, overlapsAny, type Span } from './links';
import { isTeamSign, NAME_END, NAME_LIKE, SIGN } from './mentionSyntax';

/** One way to read what follows a sign: "@Tom Ferreira said" may name "tom" or "tom-ferreira". */
interface Reading extends Span {
  teamsOnly: boolean;
  handle: string;
  /** Several words, not all capitalised, as when a tag runs on into a sentence. */
  runsOn: boolean;
}

function runsOn(spelling: string): boolean {
  const words = spelling.split(/\s/);
  return words.length > 1 && words.some((word) => /^\p{Ll}/u.test(word));
}

/** Longest first. */
function readingsAt(text: string, start: number): Reading[] {
  const following = text.slice(start + 1, start + 2 * MAX_NAME_LENGTH);
  const [words = ''] = NAME_LIKE.exec(following) ?? [];
  return [...words.matchAll(NAME_END)].reverse().map((last) => {
    const spelling = words.slice(0, last.index + last[0].length);
    return {
      start,
      end: start + 1 + spelling.length,
      teamsOnly: isTeamSign(text[start]),
      handle: handleOf(spelling),
      runsOn: runsOn(spelling),
    };
  });
}

function readingsIn(text: string): Reading[][] {
  const signs = [...text.matchAll(SIGN)].map(({ index }) => index);
  const links = signs.length > 0 ? linksIn(text) : [];
  return signs
    .filter((start) => !overlapsAny({ start, end: start + 1 }, links))
    .map((start) => readingsAt(text, start));
}

/** A person's name may be written without its spaces, as Japanese and Chinese names are. */
function names(reading: Reading, { type, handle }: Mention): boolean {
  if (type === 'team') return handle === reading.handle;
  return !reading.teamsOnly && [handle, handle.replaceAll('-', '')].includes(reading.handle);
}

/**
 * The longest name wins, except that "#sales UK numbers" means Sales where there is such a team,
 * and not Sales UK. Where two of `known` are spelled alike, the earlier one is meant.
 */
export function mentionSpans(text: string, known: Mention[]): (Span & { mention: Mention })[] {
  if (known.length === 0) return [];
  return readingsIn(text).flatMap((readings) => {
    const matches = readings.flatMap((reading) => {
      const mention = known.find((candidate) => names(reading, candidate));
      return mention ? { ...reading, mention } : [];
    });
    const best =
      matches.find((match) => match.mention.type === 'user' || !match.runsOn) ?? matches[0];
    return best ? { start: best.start, end: best.end, mention: best.mention } : [];
  });
}

/** A name that several people share, typed without picking one of them, mentions them all. */
export function mentionsIn(text: string, known: Mention[]): Mention[] {
  const meant = mentionSpans(text, known).map(({ mention }) => mention);
  const isNamesake = ({ type, handle }: Mention): boolean =>
    type === 'user' && meant.some((other) => other.type === type && other.handle === handle);
  const mentioned = known.filter((mention) => meant.includes(mention) || isNamesake(mention));
  const distinct = new Map(
    mentioned.map((mention) => [`${mention.id} ${mention.handle}`, mention]),
  );
  return [...distinct.values()].slice(0, MAX_MENTIONS);
}

/** What the name of any team that the text mentions must start with, shortest first. */
export function mentionedFirstWords(text: string): string[] {
  const readings = readingsIn(text).flat();
  const words = new Set(readings.map(({ handle }) => firstWordOf(handle)));
  return [...words].sort((a, b) => a.length - b.length);
}

/** Each member by full name, and by first name where no other member shares it. */
export function memberMentions(conversation: Conversation): Mention[] {
  const spelled = (spell: (name: string) => string): Mention[] =>
    conversation.memberIds.map((id) => ({
      type: 'user',
      id,
      handle: handleOf(spell(memberName(conversation, id))),
    }));

  const byFirstName = spelled(firstNameOf);
  const isUnique = ({ handle }: Mention): boolean =>
    byFirstName.filter((other) => other.handle === handle).length === 1;
  return [...spelled((name) => name), ...byFirstName.filter(isUnique)];
}

/** Those picked from the list that the text still holds, and the members that it names. */
export function mentionsTyped(
  text: string,
  picked: Mention[],
  conversation: Conversation,
): Mention[] {
  // Spelling out a large team's names takes longer than sending does.
  if (mentionedFirstWords(text).length === 0) return [];
  return mentionsIn(text, [...picked, ...memberMentions(conversation)]);
}
