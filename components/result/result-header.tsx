import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { warningsOf } from '~/lib/extraction/condition';
import { formatDateTime } from '~/lib/text/format';
import { Favicon } from '../images/favicon';
import { Icon } from '../ui/icon';
import { GuardedPressable } from '../ui/press-guard';
import { Text } from '../ui/text';
import { ResultBadges, type ResultBadgesProps } from './result-badges';

const DETAILS_HINT = 'Shows the whole title and address';

export interface ResultHeaderProps extends ResultBadgesProps {
  onDetails(): void;
}

export function ResultHeader({ onDetails, ...props }: ResultHeaderProps): ReactElement {
  const { title, finalUrl, fetchedAt, tags } = props.extraction;
  return (
    <View className="flex-row gap-3 px-4 py-1">
      <Favicon page={props.extraction} />
      <View className="flex-1 gap-0.5">
        <GuardedPressable
          role="button"
          aria-label={`Details of ${title}`}
          accessibilityHint={DETAILS_HINT}
          className="min-h-11 gap-0.5 active:opacity-60"
          onPress={onDetails}
        >
          <Text variant="heading" className="text-left text-xl font-bold leading-6 tracking-tight" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {readableAddress(finalUrl)}
          </Text>
        </GuardedPressable>
        {/* As high as a badge, so that the article doesn't move when one comes or goes. */}
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption">Fetched {formatDateTime(fetchedAt)}</Text>
          <ResultBadges {...props} />
          {tags.length ? (
            <Text variant="caption" numberOfLines={1} className="shrink font-medium text-primary">
              {tags.map((tag) => `#${tag}`).join('  ')}
            </Text>
          ) : null}
        </View>
      </View>
    </View>
  );
}

/** The header as one line of the top bar. The rest is in the details. */
export function ResultTitle({ extraction, onDetails }: ResultHeaderProps): ReactElement {
  const warnings = warningsOf(extraction);
  return (
    <GuardedPressable
      role="button"
      aria-label={[`Details of ${extraction.title}`, ...warnings].join('. ')}
      accessibilityHint={DETAILS_HINT}
      className="min-h-11 flex-row items-center gap-1.5 pr-2 active:opacity-60"
      onPress={onDetails}
    >
      {warnings.length ? <Icon as={TriangleAlert} tone="warning" /> : null}
      <Text variant="heading" className="shrink" numberOfLines={1}>
        {extraction.title}
      </Text>
      <Icon as={ChevronDown} size={16} tone="muted-foreground" />
    </GuardedPressable>
  );
}
