import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isSuccess } from '~/lib/http/request';
import { formatDateTime } from '~/lib/text/format';
import { Favicon } from '../images/favicon';
import { OfflineFiles } from '../library/offline-files';
import { Badge } from '../ui/badge';
import { Text } from '../ui/text';
import type { SectionProps } from './section';

export interface ResultHeaderProps extends SectionProps {
  onOfflineFiles(): void;
}

export function ResultHeader({ extraction, provisional, onOfflineFiles }: ResultHeaderProps): ReactElement {
  const { title, finalUrl, fetchedAt, statusCode, partial } = extraction;
  return (
    <View className="flex-row gap-3 px-4 py-1">
      <Favicon page={extraction} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" className="leading-6" numberOfLines={2} selectable>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={1} selectable>
          {finalUrl}
        </Text>
        {/* As high as a badge, so that the article doesn't move when one comes or goes. */}
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption">Fetched {formatDateTime(fetchedAt)}</Text>
          {provisional ? <Badge label="Still loading" tone="primary" /> : null}
          {isSuccess(statusCode) ? null : <Badge label={`Status ${statusCode}`} tone="warning" icon={TriangleAlert} />}
          {partial ? <Badge label="Partly loaded" tone="warning" icon={TriangleAlert} /> : null}
          {provisional ? null : <OfflineFiles extraction={extraction} onPress={onOfflineFiles} />}
        </View>
      </View>
    </View>
  );
}
