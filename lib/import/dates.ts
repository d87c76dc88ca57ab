// Dates as exports write them. `Date.parse` gets only ISO 8601, since engines read the other forms differently.

export type DayOrder = 'day first' | 'month first' | 'unknown';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** Hours from UTC of RFC 822's zones, and of the others that feeds often name. */
const ZONES: Record<string, number> = {
  ...{ EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6, PST: -8, PDT: -7 },
  ...{ BST: 1, CET: 1, CEST: 2, EET: 2, EEST: 3, MSK: 3, JST: 9, KST: 9, AEST: 10, AEDT: 11 },
};
const TIME =
  /T?(\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*(?:([ap])\.?m\b\.?)?\s*([a-z]+)?\s*(?:([+-])(\d\d?):?(\d\d)?\b)?/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)\b|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\b/;
const DAY_THEN_NAME = /\b(\d\d?)(?:st|nd|rd|th|\.)?[ -]+([a-z]{3})[a-z.,]*[ -]+(\d{4}|\d\d)\b/i;
const NAME_THEN_DAY = /\b([a-z]{3})[a-z.]* +(\d\d?)(?:st|nd|rd|th)?,? +(\d{4})\b/i;
const MAX_DATE_LENGTH = 80;
/** Chrome counts microseconds from 1601, and spreadsheets count days from 1900. */
const CHROME_EPOCH_MS = Date.UTC(1601, 0, 1);
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

/** A number's unit is the one that gives a year in which there was a web. */
function timeOfNumber(count: number): number | undefined {
  const fromUnix = [count * 1000, count, count / 1000];
  const readings = [...fromUnix, CHROME_EPOCH_MS + count / 1000, SPREADSHEET_EPOCH_MS + count * DAY_MS];
  return readings.find((time) => time > Date.UTC(1990, 0) && time < Date.UTC(2100, 0));
}

/** The year, month and day. */
function dayOf(text: string, order: DayOrder): number[] | undefined {
  const monthOf = (name = ''): number => MONTHS.indexOf(name.toLowerCase()) + 1;
  let match = YEAR_FIRST.exec(text);
  if (match) return match.slice(1).filter(Boolean).map(Number);
  if ((match = DAY_THEN_NAME.exec(text))) return [match[3], monthOf(match[2]), match[1]].map(Number);
  if ((match = NAME_THEN_DAY.exec(text))) return [match[3], monthOf(match[1]), match[2]].map(Number);
  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year || (order === 'unknown' && Number(first) !== Number(second))) return undefined;
  return (order === 'day first' ? [year, second, first] : [year, first, second]).map(Number);
}

function timeOfText(text: string, order: DayOrder): number | undefined {
  const [year, month = 0, day = 0] = dayOf(text.replace(TIME, ' ').trim(), order) ?? [];
  if (year === undefined) return undefined;
  const midnight = new Date(Date.UTC(year < 70 ? 2000 + year : year, month - 1, day));
  if (midnight.getUTCMonth() !== month - 1 || midnight.getUTCFullYear() > 2999) return undefined;
  const [, hour = 0, minute = 0, second = 0, half, zone = '', sign, zoneHours = 0, zoneMinutes = 0] =
    TIME.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const offset = sign
    ? (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes))
    : (ZONES[zone.toUpperCase()] ?? 0) * 60;
  return midnight.getTime() + ((hours * 60 + Number(minute) - offset) * 60 + Number(second)) * 1000;
}

/** What one date shows of the order in its file's dates: 01/02/2024 shows nothing, and 13/02/2024 does. */
export function dayOrderOf(text: string): DayOrder {
  const [, first, separator, second] = YEAR_LAST.exec(text.trim()) ?? [];
  if (Number(second) > 12) return 'month first';
  return Number(first) > 12 || separator === '.' ? 'day first' : 'unknown';
}

/** The date in ISO 8601, or null if it can't be read for sure. One with no zone is taken as UTC. */
export function readDate(written: string, order: DayOrder): string | null {
  const text = written.trim().slice(0, MAX_DATE_LENGTH).replace(/\s/g, ' ');
  const time = timeOfNumber(Number(text)) ?? timeOfText(text, order);
  return time === undefined ? null : new Date(Math.round(time)).toISOString();
}
