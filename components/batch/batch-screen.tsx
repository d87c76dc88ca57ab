import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BATCH_JOBS } from '~/lib/batch/queue';
import { useIsOffline } from '~/platform/network';
import { useBatchJobs } from '~/stores/use-batch-jobs';
import { ExportDialog } from '../bulk-export/export-dialog';
import { OfflineBanner } from '../extract/offline-banner';
import { BulkProgress } from '../library/bulk-progress';
import { SettingSwitch } from '../settings/setting-switch';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { CardList } from '../ui/list';
import { TabScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { AddCard } from './add-card';
import { JobDialog } from './job-dialog';
import { JobRow } from './job-row';
import { QueueMenu } from './queue-menu';
import { RunBar } from './run-bar';

function NoJobs({ isPending, error }: { isPending: boolean; error: Error | null }): ReactElement {
  if (isPending) return <Skeleton lines={3} />;
  if (error) return <EmptyState icon={TriangleAlert} title="The queue can’t be read" description={error.message} />;
  return (
    <EmptyState
      icon={ListChecks}
      title="The queue is empty"
      description={`Paste a list of up to ${MAX_BATCH_JOBS} addresses and tap Add, or share pages here from your browser.`}
    />
  );
}

export function BatchScreen(): ReactElement {
  const { data: jobs = [], isPending, error } = useBatchJobs();
  const offline = useIsOffline();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = jobs.find(({ id }) => id === chosenId);
  const [isExporting, setIsExporting] = useState(false);
  const resultIds = [...new Set(jobs.flatMap(({ result }) => result?.id ?? []))];

  const header = (
    <View className="gap-2">
      {offline ? <OfflineBanner /> : null}
      <AddCard />
      <Card className="py-1">
        <SettingSwitch name="batchAutoSave" label="Auto-save results to Library" />
      </Card>
      {jobs.length ? (
        <View className="flex-row items-center gap-3 pt-2">
          <Text role="heading" variant="label" className="flex-1 text-muted-foreground">
            Queue · {jobs.length} of {MAX_BATCH_JOBS}
          </Text>
          <QueueMenu jobs={jobs} />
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
        {jobs.length ? <RunBar jobs={jobs} offline={offline} onExport={() => setIsExporting(true)} /> : null}
      </BulkProgress>
      {isExporting ? <ExportDialog ids={resultIds} place="batch" onClose={() => setIsExporting(false)} /> : null}
      {chosen ? <JobDialog job={chosen} onClose={() => setChosenId(null)} /> : null}
    </TabScreen>
  );
}
