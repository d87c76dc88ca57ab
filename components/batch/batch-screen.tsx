import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tallyBatch } from '~/lib/batch/describe';
import { listResultIds } from '~/lib/batch/queue';
import { device } from '~/platform/device';
import { useIsOffline } from '~/platform/network';
import { useBatchJobs } from '~/stores/use-batch-jobs';
import { EMPTY_BATCH, MAX_BATCH_JOBS } from '~/types/batch';
import { ExportDialog } from '../bulk-export/export-dialog';
import { OfflineBanner } from '../extract/offline-banner';
import { BulkProgress } from '../library/bulk-progress';
import { SettingSwitch } from '../settings/setting-switch';
import { WalledSitesCard } from '../sign-in/walled-sites-card';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { CardList } from '../ui/list';
import { TabScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { AddCard } from './add-card';
import { BacklogCard } from './backlog-card';
import { JobDialog } from './job-dialog';
import { JobRow } from './job-row';
import { QueueMenu } from './queue-menu';
import { RunBar } from './run-bar';
import { SiteCard } from './site-card';

function NoJobs({ isPending, error }: { isPending: boolean; error: Error | null }): ReactElement {
  if (isPending) return <Skeleton lines={3} />;
  if (error) return <EmptyState icon={TriangleAlert} title="The queue can’t be read" description={error.message} />;
  return (
    <EmptyState
      icon={ListChecks}
      title="The queue is empty"
      description="Paste addresses and tap Add, or share pages here from your browser. You can also add a whole site, or import bookmarks, a CSV file, a sitemap or a feed."
    />
  );
}

export function BatchScreen(): ReactElement {
  const { data = EMPTY_BATCH, isPending, error } = useBatchJobs();
  const { jobs, backlog, crawls } = data;
  const tally = tallyBatch(data);
  const mustSave = !backlog.queued && jobs.some(({ saving, state }) => saving !== 'as set' && state === 'queued');
  const offline = useIsOffline();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = jobs.find(({ id }) => id === chosenId);
  const [exportIds, setExportIds] = useState<string[] | null>(null);
  const startExport = (): void => void listResultIds(device).then(setExportIds, showFailure);

  const header = (
    <View className="gap-2">
      {offline ? <OfflineBanner /> : null}
      {crawls.map((crawl) => (
        <SiteCard key={crawl.root} crawl={crawl} />
      ))}
      <AddCard />
      <Card className={mustSave ? 'py-3' : 'py-1'}>
        <SettingSwitch
          name="batchAutoSave"
          label="Auto-save results to Library"
          description={mustSave ? 'Sites, imported pages and a run with a backlog are always saved.' : undefined}
        />
      </Card>
      <WalledSitesCard />
      <BacklogCard {...backlog} />
      {tally.total ? (
        <View className="flex-row items-center gap-3 pt-2">
          <Text role="heading" variant="label" className="flex-1 text-muted-foreground">
            Queue · {jobs.length} of {MAX_BATCH_JOBS}
          </Text>
          <QueueMenu {...data} />
        </View>
      ) : null}
    </View>
  );

  return (
    <TabScreen title="Batch">
      <CardList
        data={jobs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <JobRow job={item} onOptions={setChosenId} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoJobs isPending={isPending} error={error} />}
      />
      <BulkProgress place="batch">
        {tally.total ? <RunBar {...tally} offline={offline} onExport={startExport} /> : null}
      </BulkProgress>
      {exportIds ? <ExportDialog ids={exportIds} place="batch" onClose={() => setExportIds(null)} /> : null}
      {chosen ? <JobDialog job={chosen} onClose={() => setChosenId(null)} /> : null}
    </TabScreen>
  );
}
