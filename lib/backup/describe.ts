import { formatCount } from '~/lib/text/format';
import type { Restored } from './restore';

export function describeRestored({ added, updated, unchanged, unreadable }: Restored): {
  title: string;
  description: string;
} {
  const sentences = [
    added && `Added ${formatCount(added, 'item')}.`,
    updated && `Brought ${formatCount(updated, 'item')} up to date.`,
    unchanged && `${formatCount(unchanged, 'item was', 'items were')} here already.`,
    unreadable && `${formatCount(unreadable, 'item')} could not be read.`,
  ];
  return {
    title: added || updated || !unchanged ? 'Backup restored' : 'Nothing new in this backup',
    description: sentences.filter(Boolean).join(' ') || 'The backup holds only settings.',
  };
}
