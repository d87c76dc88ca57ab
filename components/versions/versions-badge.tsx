import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { formatCount, formatDate } from '~/lib/text/format';
import { useVersions } from '~/stores/use-versions';
import type { ExtractionSummary } from '~/types/extraction';
import { Badge } from '../ui/badge';
import { GuardedPressable } from '../ui/press-guard';

/** Says that the library has other saves of a result's page, among the badges of the Result's header. */
export function VersionsBadge({ page, onPress }: { page: ExtractionSummary; onPress(): void }): ReactNode {
  const versions = useVersions(page.finalUrl);
  const other = versions.find(({ id }) => id !== page.id);
  if (!other) return null;
  const count = other.fetchedAt > page.fetchedAt ? 'Earlier version' : formatCount(versions.length, 'version');
  return (
    <GuardedPressable
      role="button"
      accessibilityHint="Shows the versions"
      className="-my-2.5 min-h-11 shrink justify-center active:opacity-60"
      onPress={onPress}
    >
      <Badge label={page.saved ? count : `Already saved ${formatDate(other.fetchedAt)}`} icon={Layers} tone="primary" />
    </GuardedPressable>
  );
}
