/** Whether a link in an article may be followed. Any other is shown as plain text. */
export function isOpenable(href: string): boolean {
  return /^(https?|mailto|tel):/i.test(href);
}
