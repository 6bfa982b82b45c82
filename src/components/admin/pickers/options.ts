// ─── Admin: options, and searching them ──────────────────────────────────────

import type { Identified } from '#domain/collection';
import { foldedWords, matchesSearch } from '#domain/search';

export interface Option extends Identified {
  name: string;
  detail?: string;
  /** Other names by which a search finds it. */
  aliases?: string;
}

function textOf({ name, detail = '', aliases = '' }: Option): string {
  return `${name} ${detail} ${aliases}`;
}

/** Whole words come first, so that "UK" finds the United Kingdom before Ukraine. */
export function searchOptions(options: Option[], search: string): Option[] {
  const sought = foldedWords(search);
  const isExact = (option: Option): boolean =>
    sought.every((word) => foldedWords(textOf(option)).includes(word));
  const matches = options.filter((option) => matchesSearch(textOf(option), search));
  return [...new Set([...matches.filter(isExact), ...matches])];
}
