import { router } from 'expo-router';
import Braces from 'lucide-react-native/icons/braces';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { sourceName, sourceSize } from '~/lib/sources/source-name';
import type { SourceFile } from '~/types/details';
import { Badge } from '../ui/badge';
import { CardButton } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { CardList } from '../ui/list';
import { Text } from '../ui/text';
import type { SectionProps } from './section';

const PREVIEW_LETTERS = 200;

function renderSource({ item: source }: { item: SourceFile }): ReactElement {
  const { id, extractionId, kind, url, content, errorStatus, localPath, downloadError } = source;
  return (
    <CardButton
      accessibilityHint="Opens the file"
      className="gap-1"
      onPress={() => router.push({ pathname: '/source', params: { id: extractionId, source: id } })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Badge label={kind.toUpperCase()} tone={kind === 'css' ? 'primary' : 'neutral'} />
        <Text className="shrink grow basis-32 font-medium" numberOfLines={1}>
          {sourceName(source)}
        </Text>
        <Text variant="detail" className={errorStatus ? 'font-medium text-destructive' : undefined}>
          {sourceSize(source)}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={2}>
        {(url ? readableAddress(url) : (content ?? '')).slice(0, PREVIEW_LETTERS).replace(/\s+/g, ' ').trim()}
      </Text>
      {localPath ? <Badge label="Downloaded" tone="success" className="self-start" /> : null}
      {downloadError ? <Badge label="not downloaded" tone="warning" className="self-start" /> : null}
    </CardButton>
  );
}

export function SourcesSection({ extraction }: SectionProps): ReactElement {
  return (
    <CardList
      data={extraction.sources}
      renderItem={renderSource}
      ListEmptyComponent={
        <EmptyState icon={Braces} title="No stylesheets or scripts" description="This page is plain HTML." />
      }
    />
  );
}
