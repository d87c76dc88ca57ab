import FileOutput from 'lucide-react-native/icons/file-output';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BatchTally } from '~/lib/batch/describe';
import { formatNumber } from '~/lib/text/format';
import { batch, useBatch } from '~/stores/batch';
import { BottomBar } from '../ui/bottom-bar';
import { Button } from '../ui/button';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

export interface RunBarProps extends BatchTally {
  offline: boolean;
  onExport(): void;
}

/** The overall progress with Start, Cancel and Export. It stays in reach under a queue of any length. */
export function RunBar({ done, failed, total, offline, onExport }: RunBarProps): ReactElement {
  const isActive = useBatch(({ status }) => status !== 'idle');
  const failure = useBatch((progress) => progress.failure);
  const isPausedBySites = useBatch(({ waiting, stages }) => waiting.length > 0 && !Object.keys(stages).length);
  const waitingFor = isActive && (offline ? 'waiting for a connection' : isPausedBySites && 'waiting for a site');
  const finished = done + failed;
  const notes = [`${formatNumber(done)} of ${formatNumber(total)} done`, failed && `${formatNumber(failed)} failed`];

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
          <Progress label="Overall progress" fraction={finished / total} />
        </View>
        {!isActive && done ? (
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
            disabled={offline || finished === total}
            onPress={batch.start}
          />
        )}
      </View>
    </BottomBar>
  );
}
