// A next page has this page's address with a higher page number. A next post has another address, or another id.
import { collapseSpaces } from '~/lib/text/spaces';
import { mayBeLaterPage, stepBetween } from './page-numbers';

const NEXT =
  /next|continue|weiter|nächste|suivant|siguiente|próxim|successiv|volgende|następn|nästa|næste|neste|další|sonraki|selanjutnya|далее|следующ|наступн|הבא|次|下一|다음|التالي|^[›»>→]+$/i;
const PREVIOUS =
  /prev|zurück|vorherige|précédent|anterior|precedent|vorige|poprzedni|föregående|forrige|předchozí|önceki|sebelumnya|назад|предыдущ|попередн|הקודם|前|上一|이전|السابق|^[‹«<←]+$/i;
const PAGE = /\bpage\b|seite|página|pagina|strona|sida|sayfa|halaman|الصفحة|страниц|ページ|页|頁|페이지/i;
const OTHER_WORK = /post|article|story|chapter|episode|lesson|beitrag|artikel|記事/i;
const OTHER_PAGER =
  'aside, #comments, .comments, .comments-area, [class*="comment" i][class*="nav" i], [class*="comment" i][class*="pag" i]';
const LONGEST_LABEL = 300;
const LARGEST_PAGER = 40;
/** Reading a pager takes time, and a page may be nothing but numbered links. */
const MOST_PAGERS = 30;

/** Forwards or back. */
type Direction = 1 | -1;

/** Whether the link's pager shows `number` as the page that is open: marked so, or as no link. */
function isOpenInPager(link: Element, number: number): boolean {
  let pager = link.parentElement;
  for (let level = 0; pager && level < 3 && pager.childElementCount < LARGEST_PAGER; level++) {
    const shows = (selector: string): boolean =>
      Array.from(pager?.querySelectorAll(selector) ?? []).some((one) => one.textContent?.trim() === String(number));
    if (shows('[aria-current], .current, .active, .selected') || (shows('span, li, b, strong') && !shows('a[href]')))
      return true;
    pager = pager.parentElement;
  }
  return false;
}

function turnsPage(link: HTMLAnchorElement, direction: Direction, isOpen: typeof isOpenInPager): boolean {
  const written = link.getAttribute('href') ?? '';
  if ((direction > 0 && !/\d/.test(written)) || written.startsWith('#')) return false;
  const text = link.textContent ?? '';
  if (text.length > LONGEST_LABEL) return false;
  const label = collapseSpaces(text);
  const number = Number(/^(?:\D{1,7} )?(\d{1,3})\b/.exec(label)?.[1]);
  const names = `${link.getAttribute('rel')} ${link.getAttribute('class')} ${link.getAttribute('aria-label')}`;
  const words = direction > 0 ? NEXT : PREVIOUS;
  const saysSo = words.test(label) || words.test(names);
  if (!number && !saysSo) return false;
  const [earlier, later] = direction > 0 ? [location, link] : [link, location];
  const step = /^https?:/.test(link.href) && stepBetween(new URL(earlier.href), new URL(later.href));
  if (!step || /[ck]omm?ent/i.test(written.replace(location.pathname, '')) || link.closest(OTHER_PAGER)) return false;
  if (step === 'page' || (saysSo && PAGE.test(label))) return true;
  if (step === 'added') return number === (direction > 0 ? 2 : 1) || (saysSo && !OTHER_WORK.test(label));
  return number ? isOpen(link, number - direction) : step === 'offset';
}

/** The next or previous page of an article that is split over pages. */
export function findAdjacentPage(direction: Direction): string | null {
  if (direction < 0 && !mayBeLaterPage(new URL(location.href))) return null;
  const links = document.querySelectorAll<HTMLAnchorElement>('a[href], link[rel~="next" i][href]');
  let pagersRead = 0;
  const isOpen = (link: Element, number: number): boolean => pagersRead++ < MOST_PAGERS && isOpenInPager(link, number);
  return Array.from(links).find((link) => turnsPage(link, direction, isOpen))?.href ?? null;
}
