/** Text as it may stand in an element or a quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export const VOID_ELEMENT =
  /^(area|base|basefont|bgsound|br|col|embed|frame|hr|img|input|keygen|link|meta|param|source|track|wbr)$/;

const REFERENCES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\xa0': '&nbsp;' };

/** An element's text, exactly as `outerHTML` writes it. */
export function escapeText(text: string): string {
  return text.replace(/[&<>\xa0]/g, (sign) => REFERENCES[sign]!);
}

/** A value between double quotes, exactly as `outerHTML` writes it. */
export function escapeAttribute(value: string): string {
  return value.replace(/[&<>"\xa0]/g, (sign) => REFERENCES[sign]!);
}

/** Undoes `escapeText`. */
export function unescapeText(text: string): string {
  return text.replace(/&\w+;/g, (name) => Object.keys(REFERENCES).find((sign) => REFERENCES[sign] === name) ?? name);
}
