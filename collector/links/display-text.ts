// Chooses the most telling of a link's names: a card's headline, and not its thumbnail, its date or "Read more".

export interface LinkName {
  text: string;
  element: Element;
}

const HEADING = 'h1, h2, h3, h4, h5, h6, [role="heading"]';
const TITLE_CLASS = /title|headline|titel|titre|titul|titol/i;
const GENERIC_NAME =
  /^(thumb(nail)?|image|photo|picture|logo|(perma)?link|(click )?here|(read |learn |see |view )?more|details)\W*$|^(read more|continue reading|permalink to|weiterlesen|lire la suite|leer más|leggi tutto|читать далее|続きを読む|阅读全文)|^(https?:\/\/|www\.)\S+$|\.(jpe?g|png|gif|webp)$/i;
const WIDE_LETTER = /[\u3040-\u9fff\uac00-\ud7af]/g;
/** A date, a price or a count has a number and at most this many letters: "12 September", "3 comments". */
const MOST_LETTERS_IN_FIGURE = 12;
const FULL_DATE = /^\D{0,24}\d\d?\D{1,20}(19|20)\d\d\b.{0,14}$/;
/** A longer name is an excerpt. */
const LONGEST_HEADLINE = 110;
/** Alt text and labels count for less than visible text, however long they are. */
const MOST_LABEL_SCORE = 12;

function isHeadline(element: Element): boolean {
  const classes = `${element.getAttribute('class')} ${element.parentElement?.getAttribute('class')}`;
  return !!(element.closest(HEADING) ?? element.querySelector(HEADING)) || TITLE_CLASS.test(classes);
}

function isDate(element: Element, text: string): boolean {
  if (FULL_DATE.test(text)) return true;
  return !!(element.closest('time') ?? element.querySelector('time'))?.textContent?.includes(text);
}

function scoreOf({ text, element }: LinkName, isShared: boolean): number {
  if (GENERIC_NAME.test(text)) return 0;
  // A Chinese, Japanese or Korean character says as much as two letters.
  const letters = text.replace(/[\0-@[-`{-\xbf\u2000-\u2bff]/g, '').replace(WIDE_LETTER, '..').length;
  const isVisible = element.textContent?.includes(text.split(' ', 1)[0] ?? '');
  const isFigure = /\d/.test(text) && (letters <= MOST_LETTERS_IN_FIGURE || isDate(element, text));
  const isExcerpt = text.length > LONGEST_HEADLINE || /[.…。]\]?$/.test(text);
  const length = isVisible ? Math.min(letters, LONGEST_HEADLINE) : Math.min(letters / 3, MOST_LABEL_SCORE);
  const penalty = isFigure || isShared || (isVisible && isExcerpt) ? 0.1 : 1;
  return length * penalty * (isVisible && isHeadline(element) ? 100 : 1);
}

/** `shared` holds the names that the page gives to links to several pages, which tell none of them apart. */
export function mostTelling(names: LinkName[], shared: Set<string>): string {
  let best = { text: '', score: -1 };
  for (const name of names) {
    const score = scoreOf(name, shared.has(name.text));
    if (score > best.score) best = { text: name.text, score };
  }
  return best.text;
}
