import { escapeMarkdown } from './markdown-escape';

/** Any text as literal Markdown that keeps its lines and paragraphs. `wrap` may add markup around each line. */
export function escapeParagraphs(text: string, wrap = (line: string): string => line): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs
    .map((lines) =>
      lines
        .split('\n')
        .map((line) => wrap(escapeMarkdown(line)))
        .join('  \n'),
    )
    .join('\n\n');
}
