// ─── Fax conversion: the fonts that we bring, as a server has few ────────────

/** Free fonts with the same letter widths as Word's usual ones, so that lines break alike. */
export const OFFICE_FONTS = [
  { npm: '@fontsource/carlito', family: 'Carlito', replaces: /calibri|aptos|candara/i },
  { npm: '@fontsource/cousine', family: 'Cousine', replaces: /courier|consolas|mono/i },
  {
    npm: '@fontsource/tinos',
    family: 'Tinos',
    replaces: /times|cambria|georgia|garamond|palatino|antiqua/i,
  },
  { npm: '@fontsource/arimo', family: 'Arimo', replaces: /./ },
] as const;

/** Tried in turn for letters that the chosen font lacks. */
export const SCRIPT_FONTS = [
  { npm: '@fontsource-variable/noto-sans', family: 'Noto Sans Variable' },
  { npm: '@fontsource/arimo', family: 'Arimo' },
  { npm: '@fontsource-variable/noto-sans-arabic', family: 'Noto Sans Arabic Variable' },
  { npm: '@fontsource-variable/noto-sans-thai', family: 'Noto Sans Thai Variable' },
  { npm: '@fontsource-variable/noto-sans-sc', family: 'Noto Sans SC Variable' },
  { npm: '@fontsource-variable/noto-sans-kr', family: 'Noto Sans KR Variable' },
] as const;

export const FONT_STYLESHEETS: string[] = [
  ...SCRIPT_FONTS.map(({ npm }) => `${npm}/index.css`),
  ...OFFICE_FONTS.flatMap(({ npm }) =>
    ['400', '700', '400-italic', '700-italic'].map((style) => `${npm}/${style}.css`),
  ),
];

/** The CSS font list that stands for whichever font a document asks for. */
export function fontsFor(asked: string): string {
  const standIn = OFFICE_FONTS.filter(({ replaces }) => replaces.test(asked)).slice(0, 1);
  return [...standIn, ...SCRIPT_FONTS].map(({ family }) => `'${family}'`).join(', ');
}
