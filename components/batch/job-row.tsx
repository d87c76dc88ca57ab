import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { STAGES } from '~/lib/extraction/extract-page';
import { isSuccess } from '~/lib/http/request';
import { useBatch } from '~/stores/batch';
import type { JobState, ListedJob } from '~/types/batch';
import { showResult } from '../result/navigation';
import { Badge } from '../ui/badge';
import { CardButton } from '../ui/card';
import { Icon } from '../ui/icon';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { TONES, type Tone } from '../ui/tones';

const LOOKS: Record<JobState, { label: string; icon: LucideIcon; tone: Tone }> = {
  queued: { label: 'Queued', icon: Clock, tone: 'neutral' },
  running: { label: 'Running', icon: ScanText, tone: 'primary' },
  done: { label: 'Done', icon: CircleCheck, tone: 'success' },
  failed: { label: 'Failed', icon: CircleAlert, tone: 'destructive' },
};

function resultLine({ title, statusCode, saved }: ListedJob): string {
  if (statusCode === null) return 'Its result was deleted.';
  return [!isSuccess(statusCode) && `Status ${statusCode}`, saved && 'Saved', title].filter(Boolean).join(' · ');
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
  return (
    <CardButton
      className="grow justify-center gap-1"
      accessibilityHint={job.extractionId ? 'Opens the result. Hold for options.' : 'Shows options'}
      onPress={() => (job.extractionId ? showResult(job.extractionId) : onOptions(job.id))}
      onLongPress={() => onOptions(job.id)}
    >
      <View className="flex-row items-center gap-2">
        <Icon as={icon} tone={TONES[tone].token} />
        {/* Two lines, since addresses from one site differ at their ends. */}
        <Text variant="label" className="flex-1" numberOfLines={2}>
          {readableAddress(job.url).replace(/^https:\/\//, '')}
        </Text>
        <Badge label={label} tone={tone} />
      </View>
      {job.state === 'running' ? <StageBar jobId={job.id} /> : null}
      {job.state === 'done' ? (
        <Text variant="detail" numberOfLines={1}>
          {resultLine(job)}
        </Text>
      ) : null}
      {job.error ? (
        <Text className="text-sm text-destructive" numberOfLines={3}>
          {job.error}
        </Text>
      ) : null}
    </CardButton>
  );
});
