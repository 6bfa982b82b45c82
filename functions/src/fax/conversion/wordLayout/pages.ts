// ─── Word layout: pages, each with its header and footer ─────────────────────

/** A page that cannot be broken may be this much too tall, and is shrunk. A taller one spills. */
const TOLERATED_STRETCH = 1.4;

function intendedHeight(section: HTMLElement): number {
  return parseFloat(getComputedStyle(section).minHeight);
}

/** Rows that no merged cell from above reaches into. */
function freeRows(table: HTMLTableElement): Element[] {
  let mergedUntil = 0;
  return [...table.rows].filter((row, index) => {
    const isFree = index > 0 && index >= mergedUntil;
    mergedUntil = Math.max(mergedUntil, ...[...row.cells].map((cell) => index + cell.rowSpan));
    return isFree;
  });
}

function placesToBreak(body: HTMLElement): Element[] {
  if (Number(body.style.columnCount) > 1) return [];
  return [...body.children].flatMap((block) =>
    block instanceof HTMLTableElement ? [block, ...freeRows(block)] : [block],
  );
}

/** The paragraph or row that opens each page after the first. */
function pageOpeners(section: HTMLElement, body: HTMLElement): Element[] {
  const { top, bottom, height } = body.getBoundingClientRect();
  const room = height - (section.offsetHeight - intendedHeight(section)) + 1;
  const places = placesToBreak(body).map((at) => ({ at, top: at.getBoundingClientRect().top }));

  const openers: Element[] = [];
  let pageTop = top;
  places.forEach((place, index) => {
    const reaches = places[index + 1]?.top ?? bottom;
    if (index === 0 || reaches - pageTop <= room) return;
    openers.push(place.at);
    pageTop = place.top;
  });
  return openers;
}

function copyOf(element: Element | null | undefined): Node[] {
  return element ? [element.cloneNode(true)] : [];
}

/** Moves everything from `opener` on to a new page that follows the section. */
function splitOff(section: HTMLElement, body: HTMLElement, opener: Element): HTMLElement {
  const columns = opener.closest('tr')?.closest('table')?.querySelector(':scope > colgroup');
  const rest = new Range();
  rest.setStartBefore(opener);
  rest.setEndAfter(body);

  const page = section.cloneNode() as HTMLElement;
  page.append(
    ...copyOf(section.querySelector(':scope > header')),
    rest.extractContents(),
    ...copyOf(section.querySelector(':scope > footer')),
  );
  opener.closest('table')?.prepend(...copyOf(columns));
  section.after(page);
  return page;
}

/** docx-preview breaks only where the author did, and lets other text run on. */
export function breakIntoPages(section: HTMLElement): HTMLElement[] {
  const body = section.querySelector('article');
  if (!body) return [section];

  const footnotes = [...section.querySelectorAll(':scope > ol')];
  footnotes.forEach((list) => list.remove());

  const later = pageOpeners(section, body)
    .reverse()
    .map((opener) => splitOff(section, body, opener))
    .reverse();
  (later.at(-1) ?? section).querySelector('article')?.after(...footnotes);
  return [section, ...later];
}

/** Gives the CSS that prints each page on a sheet of its own size. */
export function fixPrintedSizes(pages: HTMLElement[]): string {
  const rules = pages.map((page, index) => {
    const intended = intendedHeight(page);
    const spills = page.scrollHeight > intended * TOLERATED_STRETCH;
    const height = spills ? intended : page.scrollHeight;
    // Chromium never breaks a box whose size is contained.
    const flow = spills
      ? 'box-decoration-break: clone'
      : `height: ${page.offsetHeight}px; contain: size`;
    return `
      section:nth-of-type(${index + 1}) { page: sheet${index}; ${flow} }
      @page sheet${index} { size: ${page.scrollWidth + 1}px ${height + 2}px; margin: 0 }`;
  });
  return rules.join('');
}
