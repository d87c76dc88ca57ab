const PAGE_WORD = '(?:pages?|paged|pagina|page_?n(?:o|r|um|umber)|pagen_\\d|page_?index|pg|seite|strona|sayfa)';
const PAGE_KEY = new RegExp(`^${PAGE_WORD}$`, 'i');
/** Forums count posts instead of pages. */
const OFFSET_KEY = /^(start|offset|st)$/i;
const TRACKING_KEY = /^(utm_|fbclid|gclid|sid$|ref$)/;
const NAMED_NUMBER = new RegExp(`[/_,.-]${PAGE_WORD}[/_-]?(\\d{1,4})$`, 'i');
const BARE_NUMBER = /(?:\/index[_-]?|[/_,-]p?|(?<=[a-z]))(\d{1,2})$/;
const BARE_KEY = /^(p|pn|cp|pag)$/;

interface Numbered {
  /** The address without the number. */
  work: string;
  number: number;
  /** A bare number may just as well be the id of a post. */
  kind: 'none' | 'page' | 'offset' | 'bare';
}

/** How an address follows on from another: by naming the next page, by a later offset, or by a number one higher. */
export type Step = 'page' | 'offset' | 'added' | 'bare';

/** Every way to read an address as one page of a work, starting with "the first". */
function interpretations({ host, pathname, search }: URL): Numbered[] {
  const path = pathname.replace(/(\/index)?\.\w{3,5}$|\/$/, '');
  // Where a page shadows `URL`, ours comes from a removed frame, whose `searchParams` can't be iterated.
  const query = Array.from(
    search.matchAll(/([^?&=]+)=?([^&]*)/g),
    ([, key = '', value = '']) => [key, value] as const,
  ).filter(([key]) => !TRACKING_KEY.test(key));
  const work = (stem: string, without?: string): string =>
    `${host}${stem}?${query.filter(([key]) => key !== without).sort()}`;
  const found: Numbered[] = [{ work: work(path), number: 1, kind: 'none' }];
  const named = NAMED_NUMBER.exec(path);
  const match = named ?? BARE_NUMBER.exec(path);
  if (match)
    found.push({ work: work(path.slice(0, match.index)), number: Number(match[1]), kind: named ? 'page' : 'bare' });
  for (const [key, value] of query) {
    const kind = PAGE_KEY.test(key) ? 'page' : OFFSET_KEY.test(key) ? 'offset' : 'bare';
    if (kind !== 'bare' || BARE_KEY.test(key)) found.push({ work: work(path, key), number: Number(value), kind });
  }
  return found;
}

export function mayBeLaterPage(address: URL): boolean {
  return interpretations(address).length > 1;
}

/** Null if `there` can't be the page after `here`. */
export function stepBetween(here: URL, there: URL): Step | null {
  const current = interpretations(here);
  for (const { work, number, kind } of interpretations(there)) {
    const from = current.findLast((one) => one.work === work);
    if (!from || kind === 'none') continue;
    // Some sites count pages from zero, which only their pager can tell.
    if (kind === 'page' && from.kind === 'none' && number === 1) return 'bare';
    if (kind === 'offset' ? number <= from.number : number !== from.number + 1) continue;
    return kind === 'bare' && from.kind === 'none' ? 'added' : kind;
  }
  return null;
}
