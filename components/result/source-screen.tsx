import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { readableAddress } from '~/lib/address/readable';
import { sourceName } from '~/lib/sources/source-name';
import { formatKilobytes } from '~/lib/text/format';
import { useExtraction } from '~/stores/use-extraction';
import { useSourceText } from '~/stores/use-source-text';
import type { SourceFile } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import { SourceDownload } from '../library/source-download';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ScreenScroll, StackScreen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { MissingResult } from './missing-result';
import { SourcePanel } from './source-panel';

function SourceView({ extraction, source }: { extraction: Extraction; source: SourceFile }): ReactElement {
  const { data, error, refetch } = useSourceText(extraction, source);
  const [find, setFind] = useState<string | null>(null);
  return (
    <StackScreen title={sourceName(source)}>
      {source.url?.startsWith('http') ? (
        <Text variant="caption" className="px-4" numberOfLines={2} selectable>
          {readableAddress(source.url)}
        </Text>
      ) : null}
      {data ? (
        <SourcePanel
          language={source.kind}
          code={data.text}
          detail={`${formatKilobytes(data.sizeBytes)}${source.localPath ? ' · Downloaded' : ''}`}
          find={find}
          onFind={setFind}
          actions={<SourceDownload page={extraction} source={source} />}
        />
      ) : (
        <ScreenScroll>
          {source.downloadError ? (
            <EmptyState icon={CloudOff} title="This file is not on the device" description={source.downloadError}>
              <SourceDownload page={extraction} source={source} />
            </EmptyState>
          ) : error ? (
            <EmptyState icon={TriangleAlert} title="This file could not be loaded" description={error.message}>
              <Button label="Retry" icon={RotateCw} onPress={() => refetch()} />
            </EmptyState>
          ) : (
            <Skeleton />
          )}
        </ScreenScroll>
      )}
    </StackScreen>
  );
}

export function SourceScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; source: string }>();
  const stored = useExtraction(params.id);
  const source = stored.data?.sources.find(({ id }) => id === params.source);
  return stored.data && source ? (
    <SourceView extraction={stored.data} source={source} />
  ) : (
    <MissingResult query={stored} />
  );
}
