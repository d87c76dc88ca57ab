export function collapseSpaces(text: string): string {
  return text.trim().replace(/\s{2,}|[^\S ]/g, ' ');
}
