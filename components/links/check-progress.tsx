import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, formatNumber } from '~/lib/text/format';
import { linkCheckTask } from '~/stores/result-tasks';
import { Button } from '../ui/button';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

/** Shown while the page's links are being checked. */
export function CheckProgress({ extractionId }: { extractionId: string }): ReactElement | null {
  const check = linkCheckTask.useProgress(extractionId);
  if (!check) return null;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1.5">
        <Text variant="detail">
          Checked {formatNumber(check.done)} of {formatCount(check.total, 'link')}
        </Text>
        <Progress label="Checking links" fraction={check.done / check.total} />
      </View>
      <Button label="Cancel" variant="outline" size="small" onPress={() => linkCheckTask.cancel(extractionId)} />
    </View>
  );
}
