export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
