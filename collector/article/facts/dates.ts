/** How each month begins in the commoner languages written in Latin and Cyrillic letters. */
const MONTHS = [
  /^(jan|jän|ene|gen|sty|янв)/,
  /^(feb|fév|fev|lut|фев)/,
  /^(mar|mär|maa|mrt|мар)/,
  /^(apr|avr|abr|kwi|апр)/,
  /^(ma[yijg]|mei|ма[йя])/,
  /^(jun|juin|giu|cze|июн)/,
  /^(jul|juil|lug|lip|июл)/,
  /^(aug|aoû|ago|sie|авг)/,
  /^(sep|set|wrz|сен)/,
  /^(o[ck]t|ott|out|paź|окт)/,
  /^(nov|lis|ноя)/,
  /^(de[cz]|déc|dic|gru|дек)/,
];
const LISTED_LANGUAGE = /^(en|de|fr|es|it|pt|nl|pl|ru|$)/i;
const NAME = '([a-zà-\u1fff]{3,12})\\.?';
const ISO_WITH_TIME =
  /^(\d{4}-\d\d-\d\d)[T ](?!.* [ap]m)((?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?) ?(?:([+-]\d\d):?(\d\d)|(Z|UTC$|GMT$))?/i;
const YEAR_FIRST =
  /(?:^|\D)(\d{4})(?:[-/.]|\s?[年년])\s?(\d\d?)(?:[-/.]|\s?[月월])\s?(\d\d?)(?!\d)|^(\d{4})(\d\d)(\d\d)$/;
const DAY_FIRST = new RegExp(`(?:^|\\D)(\\d\\d?)(?:st|nd|rd|th|er|\\.)?[ -]?(?:de |of )?${NAME},?[ -](?:de )?(\\d{4})`);
const MONTH_FIRST = new RegExp(`${NAME} (\\d\\d?)(?:st|nd|rd|th)?,? (\\d{4})`);
const YEAR_THEN_NAME = new RegExp(`(\\d{4})\\. ${NAME} (\\d\\d?)\\.`);
const ALL_NUMBERS = /(?:^|[^\d.])(\d\d?)([./-]) ?(\d\d?)\2 ?(\d{4})(?!\d)/;

type Part = string | number | undefined;

function isoDay(year: Part, month: Part, day: Part): string | null {
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  const isReal = Number(year) > 1800 && Number(year) < 2200 && date.getUTCMonth() === Number(month) - 1;
  return isReal ? date.toISOString().slice(0, 10) : null;
}

/** The browser knows the months of other languages, but is slow to ask. */
function localMonths(language: string): string[] {
  try {
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', calendar: 'gregory' });
    const nameOf = (date: Date): string => format.formatToParts(date).find(({ type }) => type === 'month')?.value ?? '';
    return MONTHS.map((_, month) => nameOf(new Date(2000, month, 15)).toLowerCase());
  } catch {
    return [];
  }
}

function monthNumber(language: string, name = ''): number {
  const local = LISTED_LANGUAGE.test(language) ? [] : localMonths(language);
  return (
    local.findIndex((month) => month.startsWith(name) || name.endsWith(month)) + 1 ||
    MONTHS.findIndex((month) => month.test(name)) + 1
  );
}

function numericDay([, one, separator, other, year]: RegExpExecArray, language: string): string | null {
  const [dayFirst, monthFirst] = [isoDay(year, other, one), isoDay(year, one, other)];
  if (separator === '.' || !dayFirst || !monthFirst || dayFirst === monthFirst) return dayFirst ?? monthFirst;
  if (/^en-us/i.test(language)) return monthFirst;
  // Plain English doesn't say which comes first.
  return /^(en)?$/i.test(language) ? null : dayFirst;
}

/** The first date in a text, in ISO 8601, with its time if that was given in the same form. */
export function parseDate(text: string, language: string): string | null {
  const [, date, time, hours, minutes, utc] = ISO_WITH_TIME.exec(text.trim()) ?? [];
  // Arabic and Persian digits end in the same four bits as ours.
  const lower = text.toLowerCase().replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  if (!/\d{4}/.test(lower)) return null;
  const yearFirst = YEAR_FIRST.exec(lower)?.slice(1).filter(Boolean);
  const day = yearFirst && isoDay(yearFirst[0], yearFirst[1], yearFirst[2]);
  if (day) return date ? `${date}T${time}${utc ? 'Z' : hours ? `${hours}:${minutes}` : ''}` : day;
  const [dayFirst, monthFirst, numbers] = [DAY_FIRST.exec(lower), MONTH_FIRST.exec(lower), ALL_NUMBERS.exec(lower)];
  const named = YEAR_THEN_NAME.exec(lower);
  return (
    (named && isoDay(named[1], monthNumber(language, named[2]), named[3])) ??
    (dayFirst && isoDay(dayFirst[3], monthNumber(language, dayFirst[2]), dayFirst[1])) ??
    (monthFirst && isoDay(monthFirst[3], monthNumber(language, monthFirst[1]), monthFirst[2])) ??
    (numbers && numericDay(numbers, language))
  );
}
