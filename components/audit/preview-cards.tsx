import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readableAddress, readableDomain } from '~/lib/address/readable';
import { searchPreview, socialPreview } from '~/lib/audit/previews';
import type { Extraction } from '~/types/extraction';
import { Picture } from '../images/picture';
import { Text } from '../ui/text';
import { AuditCard } from './audit-card';

const SOCIAL_SHAPE = { aspectRatio: 1.91 };

export function SearchResultCard({ extraction }: { extraction: Extraction }): ReactElement {
  const { title, description } = searchPreview(extraction);
  return (
    <AuditCard title="As a search result">
      <View className="gap-0.5 rounded-lg border border-border p-3">
        <Text variant="caption" numberOfLines={1}>
          {readableAddress(extraction.finalUrl)}
        </Text>
        <Text numberOfLines={2} className="text-lg font-medium text-primary">
          {title || 'No title'}
        </Text>
        <Text variant="detail" numberOfLines={3}>
          {description || 'No description. A search engine will pick text from the page.'}
        </Text>
      </View>
    </AuditCard>
  );
}

export function SocialCard({ extraction }: { extraction: Extraction }): ReactElement {
  const { title, description, picture } = socialPreview(extraction);
  const [hasFailed, setHasFailed] = useState(false);
  const image = extraction.images.find((one) => [one, ...one.variants].some(({ src }) => src === picture));
  return (
    <AuditCard title="As a social card">
      <View className="overflow-hidden rounded-lg border border-border">
        {image && !hasFailed ? (
          <View className="bg-muted" style={SOCIAL_SHAPE}>
            <Picture
              page={extraction}
              image={image}
              contentFit="cover"
              style={StyleSheet.absoluteFill}
              onError={() => setHasFailed(true)}
            />
          </View>
        ) : (
          <Text variant="detail" className="bg-muted p-6 text-center">
            {picture ? 'The image could not be loaded' : 'No image'}
          </Text>
        )}
        <View className="gap-0.5 p-3">
          <Text variant="caption" numberOfLines={1}>
            {readableDomain(extraction.finalUrl)}
          </Text>
          <Text numberOfLines={2} className="font-semibold">
            {title || 'No title'}
          </Text>
          {description ? (
            <Text variant="detail" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
    </AuditCard>
  );
}
