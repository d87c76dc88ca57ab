import type { Header } from '~/types/details';

const MASK = '•••';

/** A header row. One that was cut off at a comma may be the rest of a cookie's value, and not a cookie of its own. */
type Row = Header & { mayBeValue?: true };

const isCookie = ({ name }: Header): boolean => /^set-cookie2?$/.test(name);

/** Among cookies that were split at commas, marks each whose comma may have been inside the value before it. */
export function markUncertainSplits(headers: Header[]): Row[] {
  return headers.map((header, index) => {
    const before = headers[index - 1];
    const isUncertain = isCookie(header) && before?.name === header.name && !before.value.includes(';');
    return isUncertain ? { ...header, mayBeValue: true } : header;
  });
}

/** The headers as they may be stored, exported or synced. */
export function maskCookies(headers: Row[]): Header[] {
  return headers.map((header) => {
    if (!isCookie(header)) return header;
    const { name, value, mayBeValue } = header;
    return { name, value: value.replace(/^([^=;]*=)?[^;]*/, mayBeValue ? MASK : `$1${MASK}`) };
  });
}

/** For headers stored by 1.0.0, which split cookies at commas and so kept parts of values as names. */
export function maskSplitCookies(headers: Header[]): Header[] {
  return maskCookies(markUncertainSplits(headers));
}
