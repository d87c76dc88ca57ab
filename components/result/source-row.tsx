import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { domainOf } from '~/lib/address/parse-url';
import { readableAddress } from '~/lib/address/readable';
import { ownerOf } from '~/lib/audit/third-parties';
import type { ListedSource } from '~/lib/sources/select';
import { sourceName, sourceSize } from '~/lib/sources/source-name';
import { Badge } from '../ui/badge';
import { CardButton } from '../ui/card';
import { Text } from '../ui/text';

const PREVIEW_LETTERS = 200;

export function SourceRow({ source }: { source: ListedSource }): ReactElement {
  const { id, extractionId, kind, url, content, status, broken, thirdParty, localPath, downloadError } = source;
  // A file that has a size was answered with success, even where the engine hides the number.
  const facts = [
    url?.startsWith('http') && source.sizeBytes !== null && `Status ${status ?? 'OK'}`,
    thirdParty && url && ownerOf(domainOf(url)),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <CardButton
      accessibilityHint="Opens the file"
      className="grow gap-1"
      onPress={() => router.push({ pathname: '/source', params: { id: extractionId, source: id } })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Badge label={kind.toUpperCase()} tone={kind === 'css' ? 'primary' : 'neutral'} />
        <Text className="shrink grow basis-32 font-medium" numberOfLines={1}>
          {sourceName(source)}
        </Text>
        <Text variant="detail" className={broken ? 'font-medium text-destructive' : undefined}>
          {sourceSize({ ...source, errorStatus: status })}
        </Text>
      </View>
      <Text variant="caption" numberOfLines={2}>
        {(url ? readableAddress(url) : (content ?? '')).slice(0, PREVIEW_LETTERS).replace(/\s+/g, ' ').trim()}
      </Text>
      {facts || thirdParty || localPath || downloadError ? (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {facts ? (
            <Text variant="caption" className="shrink">
              {facts}
            </Text>
          ) : null}
          {thirdParty ? <Badge label="Third party" /> : null}
          {localPath ? <Badge label="Downloaded" tone="success" /> : null}
          {downloadError ? <Badge label="not downloaded" tone="warning" /> : null}
        </View>
      ) : null}
    </CardButton>
  );
}
