import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { enqueue } from '~/lib/batch/queue';
import { warningsOf } from '~/lib/extraction/condition';
import { STAGES } from '~/lib/extraction/extract-page';
import { isAboutList } from '~/lib/extraction/refusals';
import { device } from '~/platform/device';
import { batch, useBatch } from '~/stores/batch';
import type { JobState, ListedJob } from '~/types/batch';
import { showResult } from '../result/navigation';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { CardButton } from '../ui/card';
import { classes } from '../ui/classes';
import { Icon } from '../ui/icon';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { TONES, type Tone } from '../ui/tones';
import { useIsCramped } from '../ui/use-text-room';
import { ListOffer } from './list-offer';

const LOOKS: Record<JobState, { label: string; icon: LucideIcon; tone: Tone }> = {
  queued: { label: 'Queued', icon: Clock, tone: 'neutral' },
  running: { label: 'Running', icon: ScanText, tone: 'primary' },
  done: { label: 'Done', icon: CircleCheck, tone: 'success' },
  failed: { label: 'Failed', icon: CircleAlert, tone: 'destructive' },
};

function resultLine({ result }: ListedJob): string {
  if (!result) return 'Its result was deleted.';
  return [...warningsOf(result), result.saved && 'Saved', result.title].filter(Boolean).join(' · ');
}

function StageBar({ jobId }: { jobId: string }): ReactElement {
  const stage = useBatch(({ stages }) => stages[jobId]) ?? STAGES[0];
  return <Progress label={stage} fraction={(STAGES.indexOf(stage) + 1) / (STAGES.length + 1)} className="mt-1" />;
}

export interface JobRowProps {
  job: ListedJob;
  onOptions(jobId: string): void;
}

export const JobRow = memo(function JobRow({ job, onOptions }: JobRowProps): ReactElement {
  const { label, icon, tone } = LOOKS[job.state];
  // A `Crawl-delay` would put the note on every row of its site.
  const isWaiting = useBatch(({ waiting }) => job.state === 'queued' && !job.crawlId && waiting.includes(job.id));
  const result = job.state === 'done' ? job.result : null;
  const fellShort = !!result && warningsOf(result).length > 0;
  const isList = job.state === 'failed' && isAboutList(job.error ?? '');
  const isCramped = useIsCramped();
  // Several lines, since addresses from one site differ at their ends.
  const address = (
    <Text variant="label" className={isCramped ? undefined : 'flex-1'} numberOfLines={isCramped ? 3 : 2}>
      {readableAddress(job.url).replace(/^https:\/\//, '')}
    </Text>
  );
  return (
    <View className="grow">
      <CardButton
        className={classes('grow justify-center gap-1', (fellShort || isList) && 'rounded-b-none border-b-0')}
        accessibilityHint={result ? 'Opens the result. Hold for options.' : 'Shows options'}
        onPress={() => (result ? showResult(result.id) : onOptions(job.id))}
        onLongPress={() => onOptions(job.id)}
      >
        <View className="flex-row items-center gap-2">
          <Icon as={icon} tone={TONES[tone].token} />
          {isCramped ? null : address}
          <Badge label={label} tone={tone} />
        </View>
        {isCramped ? address : null}
        {job.state === 'done' || job.title ? (
          <Text variant="detail" numberOfLines={1}>
            {job.state === 'done' ? resultLine(job) : job.title}
          </Text>
        ) : null}
        {job.state === 'running' ? <StageBar jobId={job.id} /> : null}
        {isWaiting ? <Text variant="detail">The site asked for a pause.</Text> : null}
        {job.error ? (
          <Text className="text-sm text-destructive" numberOfLines={3}>
            {job.error}
          </Text>
        ) : null}
      </CardButton>
      {/* Under the row and not in it, since a screen reader can't reach a button inside a button. */}
      {fellShort ? (
        <Button
          label="Extract again"
          icon={RotateCw}
          variant="outline"
          size="small"
          className="rounded-none rounded-b-xl"
          onPress={() => enqueue(device, [job.url]).catch(showFailure)}
        />
      ) : null}
      {isList ? (
        <ListOffer
          key={job.id}
          url={job.url}
          variant="outline"
          size="small"
          className="rounded-none rounded-b-xl"
          onAdded={() => batch.remove([job.id]).catch(showFailure)}
        />
      ) : null}
    </View>
  );
});
