import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tagLine } from '~/lib/library/suggest-tags';
import { describeCounts, describeDelay, describeLeftOut, describeLimit, siteName } from '~/lib/site/describe';
import type { SiteForm } from '~/lib/site/form';
import { formatCount } from '~/lib/text/format';
import { batch } from '~/stores/batch';
import { PAGE_LIMIT, type ListedCrawl } from '~/types/site';
import { Alert } from '../ui/alert';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { SiteDialog } from './site-dialog';

function formToGoOn({ start, tags, counts }: ListedCrawl): SiteForm {
  const maxPages = Math.min(PAGE_LIMIT.most, Math.max(PAGE_LIMIT.default, 2 * counts.maxPages));
  return { address: start, maxPages: String(maxPages), tags: tagLine(tags) };
}

/** How far the crawl of one site has come. */
export function SiteCard({ crawl }: { crawl: ListedCrawl }): ReactElement {
  const { id, root, counts, tags, delayMs, isStopped } = crawl;
  const [form, setForm] = useState<SiteForm | null>(null);
  const [isAsking, setIsAsking] = useState(false);
  const limit = !isStopped && describeLimit(counts);
  const left = counts.taken + (isStopped ? 0 : counts.waiting);
  const notes = [tags.length && `Tagged ${tags.join(', ')}.`, left && describeDelay(delayMs), describeLeftOut(counts)];
  const remove = (): Promise<void> => batch.removeSite(id).catch(showFailure);

  return (
    <Card className="gap-1 pb-3 pt-1.5">
      <View className="flex-row items-center gap-2">
        <Icon as={Globe} tone="muted-foreground" />
        <Text variant="label" className="flex-1" numberOfLines={2}>
          {siteName(root)}
        </Text>
        {isStopped ? <Badge label="Stopped" /> : null}
        {!isStopped && !left && counts.done ? <Badge label="Finished" tone="success" /> : null}
        <Button
          label={`Remove ${siteName(root)} from the batch`}
          icon={X}
          variant="ghost"
          size="icon"
          className="-mr-3"
          onPress={left ? () => setIsAsking(true) : remove}
        />
      </View>
      <Text className="text-sm">{describeCounts(counts)}</Text>
      {notes.some(Boolean) ? <Text variant="detail">{notes.filter(Boolean).join(' ')}</Text> : null}
      {limit ? (
        <Alert icon={TriangleAlert} tone="warning" title={limit} className="mt-2">
          <Button label="Raise the limit" variant="outline" size="small" onPress={() => setForm(formToGoOn(crawl))} />
        </Alert>
      ) : null}
      {form ? (
        <SiteDialog
          form={form}
          onChange={(change) => setForm((now) => now && { ...now, ...change })}
          onAdded={() => setForm(null)}
          onClose={() => setForm(null)}
        />
      ) : null}
      {isAsking ? (
        <Dialog
          title="Remove this site?"
          description={`${formatCount(left, 'page')} will not be extracted. Those that are saved stay in the Library.`}
          onClose={() => setIsAsking(false)}
        >
          <Button label="Remove site" variant="destructive" onPress={remove} />
        </Dialog>
      ) : null}
    </Card>
  );
}
