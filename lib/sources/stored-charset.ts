// A downloaded source keeps its bytes, so the charset that its server named is kept in its file name.
import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import type { SourceFile } from '~/types/details';

/** "css", or "charset=shift_jis.css" for a legacy encoding. */
export function sourceExtension(kind: SourceFile['kind'], charset = 'utf-8'): string {
  const encoding = normalizeEncoding(charset) ?? 'utf-8';
  return encoding === 'utf-8' ? kind : `charset=${encoding}.${kind}`;
}

export function storedCharset(localPath: string): string | undefined {
  return /\.charset=([\w-]+)\.\w+$/.exec(localPath)?.[1];
}
