import { cutRows } from './cut-rows';
import { withoutHeadline } from './facts';
import { markdownRows, plainRows, sourceRows, type Row } from './rows';

const ROWS_OF = { plain: plainRows, formatted: markdownRows, source: sourceRows };
/** The Result shows two lines of the title right above the reader, which on a small phone hold this much. */
const TITLE_IN_VIEW = 56;

/** How the reader shows an article: its plain text, its Markdown formatted, or its Markdown as written. */
export type Form = keyof typeof ROWS_OF;

export function rowsToRead(form: Form, text: string, title: string): Row[] {
  const repeatsTitle = form !== 'source' && title.length <= TITLE_IN_VIEW;
  const hasHeadline = text.startsWith(form === 'plain' ? title : '# ');
  return cutRows(ROWS_OF[form](repeatsTitle && hasHeadline ? withoutHeadline(text) : text));
}
