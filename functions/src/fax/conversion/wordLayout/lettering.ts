// ─── Word layout: our fonts in place of the author's ─────────────────────────

import { fontsFor } from '../fonts';

/** Word draws bullets with private characters of the Symbol and Wingdings fonts. */
const SYMBOL_CHARACTERS = /[\uF020-\uF0FF]/g;

export async function setInOurFonts(styles: Element): Promise<void> {
  for (const style of styles.querySelectorAll('style')) {
    style.textContent = style.textContent.replace(SYMBOL_CHARACTERS, '•');
  }

  // All are read before any is changed, which spares a restyle for each.
  const lettered = [...document.body.querySelectorAll<HTMLElement>('p, span')].map((element) => ({
    element,
    fonts: fontsFor(getComputedStyle(element).fontFamily),
  }));
  for (const { element, fonts } of lettered) element.style.fontFamily = fonts;

  // Measuring starts the fonts loading.
  document.body.getBoundingClientRect();
  await document.fonts.ready;
}
