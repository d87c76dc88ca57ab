import { parseWebUrl } from '~/lib/address/parse-url';
import { formatKilobytes, formatUnknownSize } from '~/lib/text/format';
import type { SourceFile } from '~/types/details';

export function sourceName({ kind, url }: Pick<SourceFile, 'kind' | 'url'>): string {
  const address = url === null ? null : parseWebUrl(url);
  if (!address) return kind === 'css' ? 'Inline style' : 'Inline script';
  return address.pathname.split('/').filter(Boolean).pop() ?? address.hostname;
}

export function sourceSize({ sizeBytes, errorStatus }: SourceFile): string {
  return sizeBytes === null ? formatUnknownSize(errorStatus) : formatKilobytes(sizeBytes);
}
