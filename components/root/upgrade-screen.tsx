import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { UpgradeProgress } from '~/lib/storage/migrations/007/upgrade';
import { formatCount, formatNumber } from '~/lib/text/format';
import { EmptyState } from '../ui/empty-state';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

export function UpgradeScreen({ done, total }: UpgradeProgress): ReactElement {
  return (
    <EmptyState
      icon={Library}
      title="Upgrading your library"
      description="This happens once, and makes it smaller. If you close the app, it goes on from here next time."
    >
      <View className="w-64 gap-2">
        <Progress label="Upgrade" fraction={done / total} />
        <Text variant="detail" className="text-center">
          {done < total ? `${formatNumber(done)} of ${formatCount(total, 'page')}` : 'Freeing space…'}
        </Text>
      </View>
    </EmptyState>
  );
}
