import type { Extraction } from '~/types/extraction';
import { MAX_HTML_BYTES } from '~/types/limits';

/** The snapshot's markup, or the HTML if there is none. A few forged pieces could add up to gigabytes. */
export function markupOf({ html, snapshot }: Pick<Extraction, 'html' | 'snapshot'>): string {
  if (!snapshot) return html;
  const { added, pieces } = snapshot;
  const source = html + added;
  let markup = '';
  for (let index = 1; index < pieces.length; index += 2) {
    const start = pieces[index - 1]!;
    markup += source.slice(start, start + pieces[index]!);
    if (markup.length > MAX_HTML_BYTES) return html;
  }
  return markup;
}
