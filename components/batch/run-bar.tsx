import FileOutput from 'lucide-react-native/icons/file-output';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { idsByState } from '~/lib/batch/describe';
import { batch, useBatch } from '~/stores/batch';
import type { BatchJob } from '~/types/batch';
import { BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

export interface RunBarProps {
  jobs: BatchJob[];
  offline: boolean;
  onExport(): void;
}

/** The overall progress with Start, Cancel and Export. It stays in reach under a queue of any length. */
export function RunBar({ jobs, offline, onExport }: RunBarProps): ReactElement {
  const isActive = useBatch(({ status }) => status !== 'idle');
  const failure = useBatch((progress) => progress.failure);
  const isPausedBySites = useBatch(({ waiting, stages }) => waiting.length > 0 && !Object.keys(stages).length);
  const waitingFor = isActive && (offline ? 'waiting for a connection' : isPausedBySites && 'waiting for a site');
  const { done, failed } = idsByState(jobs);
  const finished = done.length + failed.length;
  const notes = [`${done.length} of ${jobs.length} done`, failed.length && `${failed.length} failed`];

  return (
    <BottomBar className="gap-2 py-3">
      {failure ? (
        <Text role="alert" className="text-sm text-destructive">
          The run stopped. {failure}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View className="grow basis-24 gap-2">
          <Text variant="label" aria-live="polite">
            {[...notes, waitingFor].filter(Boolean).join(' · ')}
          </Text>
          <Progress label="Overall progress" fraction={finished / jobs.length} />
        </View>
        {!isActive && done.length ? (
          <Button
            label="Export"
            icon={FileOutput}
            variant="outline"
            size="icon"
            className="-mr-2 h-12 w-12"
            onPress={onExport}
          />
        ) : null}
        {isActive ? (
          <Button label="Cancel" icon={Square} variant="outline" className="min-w-32" onPress={batch.cancel} />
        ) : (
          <Button
            label="Start"
            icon={Play}
            className="min-w-32"
            disabled={offline || finished === jobs.length}
            onPress={batch.start}
          />
        )}
      </View>
    </BottomBar>
  );
}
