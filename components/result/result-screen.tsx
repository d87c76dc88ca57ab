import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { leaveRun, useRuns } from '~/stores/runs';
import { useExtraction } from '~/stores/use-extraction';
import { MissingResult } from './missing-result';
import { ResultView } from './result-view';
import { RunStatus } from './run-status';

export function ResultScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const run = useRuns((runs) => runs[id]);
  const stored = useExtraction(id);
  useEffect(() => () => leaveRun(id), [id]);

  if (stored.data) return <ResultView extraction={stored.data} stage={null} />;
  if (run?.extraction && (run.stage !== 'done' || stored.isFetching)) {
    return <ResultView extraction={run.extraction} stage={run.stage === 'done' ? 'parsing' : run.stage} />;
  }
  return run && run.stage !== 'done' ? <RunStatus id={id} run={run} /> : <MissingResult query={stored} />;
}
