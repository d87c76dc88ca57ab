import { collapseSpaces } from './spaces';
import { utf8Length } from './utf8';

/** File systems allow 255 bytes. This leaves room for a number and an extension. */
const MAX_STEM_BYTES = 120;
/** Also direction overrides, with which a name could fake its extension, and lone surrogates. */
const UNSAFE = /[<>:"/\\|?*#%\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(\.|$))/i;

/** A name without extension that is legal on every system and keeps the script of `text`. */
export function fileStem(text: string, fallback: string): string {
  const cleaned = collapseSpaces(text.normalize('NFC').replace(UNSAFE, ' ')).replace(/^[. ]+/, '');
  let stem = '';
  for (const letter of cleaned) {
    if (utf8Length(stem + letter) > MAX_STEM_BYTES) break;
    stem += letter;
  }
  return stem.replace(/[. ]+$/, '').replace(RESERVED_ON_WINDOWS, '$1_') || fallback;
}
