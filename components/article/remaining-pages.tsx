import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { toast } from 'sonner-native';
import { missingPageOf } from '~/lib/article/append-pages';
import { formatCount } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { addRemainingPages, appendTask } from '~/stores/result-tasks';
import type { ExtractionSummary } from '~/types/extraction';
import { useTheme } from '../theme/use-theme';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';

async function addPages(id: string): Promise<void> {
  const added = await addRemainingPages(id);
  if (added) toast.success(`${formatCount(added, 'page')} added`);
  else toast.info('There was nothing more to add.');
}

/** The bar under an article that is split over pages. */
export function RemainingPages({ extraction }: { extraction: ExtractionSummary }): ReactElement | null {
  const { id } = extraction;
  const appending = appendTask.useProgress(id);
  const offline = useIsOffline();
  const { color } = useTheme();
  const missing = missingPageOf(extraction);
  if (!appending && !missing) return null;

  const progress = appending?.added ? `${formatCount(appending.added, 'page')} added. ` : '';
  const notice = `This article has ${missing?.side === 'previousPageUrl' ? 'earlier' : 'more'} pages.`;
  return (
    <View className="flex-row items-center gap-3 border-b border-border bg-muted/50 px-4 py-1.5">
      {appending ? <ActivityIndicator aria-hidden size="small" color={color('primary')} /> : null}
      <Text variant="detail" aria-live="polite" className="flex-1 text-foreground">
        {appending ? `${progress}Fetching the next page…` : notice}
      </Text>
      {appending ? (
        <Button label="Cancel" variant="outline" size="small" onPress={() => appendTask.cancel(id)} />
      ) : (
        <Button
          label="Add the rest"
          variant="outline"
          size="small"
          disabled={offline}
          onPress={() => addPages(id).catch(showFailure)}
        />
      )}
    </View>
  );
}
