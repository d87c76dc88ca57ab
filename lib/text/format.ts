import { format } from 'date-fns/format';

const wholeNumber = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatNumber(value: number): string {
  return wholeNumber.format(value);
}

/** "1 link", "1,200 links". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatKilobytes(bytes: number): string {
  const kilobytes = bytes / 1024;
  return `${kilobytes < 100 ? Math.max(kilobytes, bytes ? 0.1 : 0).toFixed(1) : formatNumber(kilobytes)} KB`;
}

export function formatByteCount(bytes: number): string {
  const megabytes = bytes / 1024 ** 2;
  if (megabytes < 1) return formatKilobytes(bytes);
  return megabytes < 1024 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}

/** What stands in place of the size of a file that could not be measured. */
export function formatUnknownSize(errorStatus?: number | null): string {
  return errorStatus ? `Status ${errorStatus}` : 'Size unknown';
}

export function formatDate(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy');
}

export function formatDateTime(isoTime: string): string {
  return format(isoTime, 'd MMM yyyy, HH:mm');
}
