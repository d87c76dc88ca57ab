/** Text as it may stand in an element or a quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** The `data:` address of each picture that could be had, by its own address. It is base64, so needs no escaping. */
export type InlinedPictures = ReadonlyMap<string, string>;
