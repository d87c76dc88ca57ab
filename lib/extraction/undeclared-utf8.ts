// iOS reads a page that declares no encoding in the old one of the device's language, even if its bytes are UTF-8.
import { utf8toString } from '@exodus/bytes/utf8.js';
import { charsetOf } from '~/lib/sources/source-text';
import type { DirectRequests } from './direct-request';
import type { RenderedPage } from './render';

const CHARSET_TAG = /<meta\s[^<>]*charset\s*=/i;
const NON_ASCII = /[^\0-\x7f]/;

/** Whether the engine chose an old encoding that nothing declares, for a page on which that shows. */
export function hasGuessedEncoding({ page, document }: RenderedPage, direct: DirectRequests): boolean {
  const charset = page.meta.find(({ group, key }) => group === 'property' && key === 'charset')?.value;
  if (!charset || /^utf/i.test(charset) || charsetOf(direct.headOf(document).headers)) return false;
  return !CHARSET_TAG.test(page.html) && NON_ASCII.test(page.html);
}

/** The page's HTML if it is UTF-8 that the engine took for something else, otherwise null. */
export async function undeclaredUtf8(
  rendered: RenderedPage,
  direct: DirectRequests,
  signal: AbortSignal,
): Promise<string | null> {
  const source = hasGuessedEncoding(rendered, direct) && (await direct.readSource(rendered.document, signal));
  if (!source) return null;
  try {
    const html = utf8toString(source as Uint8Array<ArrayBuffer>);
    return html.length < source.length ? html : null;
  } catch {
    return null;
  }
}
