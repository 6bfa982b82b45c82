// ─── Domain: where a mention can start and end ───────────────────────────────

/** Scripts in which no space need stand between a name and the words around it. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー]`;
/** With accents, and the invisible joiners and direction marks that names hold or are pasted with. */
const LETTER = String.raw`[\p{L}\p{N}\p{M}\p{Cf}]`;

/**
 * A sign inside a word or a path, as in "tom@work" or "/docs/#sales", starts nothing. Japanese and
 * Chinese keyboards type the full-width signs.
 */
export const SIGN = new RegExp(
  String.raw`(?:(?<![\p{L}\p{N}_=@#])|(?<=${UNSPACED}))[@#＠＃](?<!&#|(?:^|\s)[.~]*/\S*)`,
  'gu',
);

export function isTeamSign(sign: string | undefined): boolean {
  return sign?.normalize('NFKC') === '#';
}

/** As much of what follows a sign as could be one name. */
export const NAME_LIKE = new RegExp(
  String.raw`^${LETTER}+(?:(?:\p{Zs}[&+]\p{Zs}|[+#]*[\p{Zs}_-]|['’&.+\u2010\u2011])${LETTER}+)*[+#]*`,
  'u',
);

/** Matches the last character of a name. A hyphen joins, so "#sales-north" is never "#sales". */
export const NAME_END = new RegExp(
  String.raw`[\p{L}\p{N}\p{M}+#](?:(?!\p{Cf}*[\p{L}\p{N}\p{M}_\u2010\u2011-])|(?=${UNSPACED}))|${UNSPACED}`,
  'gu',
);

/** Nothing yet, or up to two words: a space after the last word closes the list. */
export const UNFINISHED_NAME = new RegExp(
  String.raw`^(?:(?:${LETTER}|['’_+#-])+(?:\p{Zs}(?:${LETTER}|['’_+#-])+)?)?$`,
  'u',
);

/** One word of a name, as completing a mention writes it. */
export const SPELLED_WORD = new RegExp(
  String.raw`${LETTER}+(?:['’-]${LETTER}+)*(?:[+#]+(?!${LETTER}|[+#]))?`,
  'gu',
);
