import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecent } from '~/stores/use-recent';
import { PageRow } from '../result/page-row';
import { Badge } from '../ui/badge';
import { EmptyState } from '../ui/empty-state';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';

export function RecentExtractions(): ReactElement {
  const { data: pages } = useRecent();
  if (!pages) return <Skeleton lines={3} />;
  if (!pages.length) {
    return (
      <EmptyState
        icon={Layers}
        title="Take a page apart"
        description="Enter an address to get its article, images, links, fonts, sources, metadata, headers and HTML, with an audit. It all happens on this device."
      />
    );
  }
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" className="pt-2 text-muted-foreground">
        Recent
      </Text>
      {pages.map((page) => (
        <PageRow key={page.id} page={page} trailing={page.saved ? <Badge label="Saved" tone="success" /> : null} />
      ))}
    </View>
  );
}
