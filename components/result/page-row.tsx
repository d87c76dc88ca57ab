import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { readableDomain } from '~/lib/address/readable';
import { formatDate } from '~/lib/text/format';
import type { ListedPage } from '~/types/extraction';
import { Favicon } from '../images/favicon';
import { CardButton } from '../ui/card';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';
import { useIsCramped } from '../ui/use-text-room';
import { showResult } from './navigation';

export interface PageRowProps extends Omit<PressableProps, 'children'> {
  page: ListedPage;
  /** In place of the plain title. */
  title?: ReactElement;
  /** A few words after the date. */
  note?: string;
  trailing?: ReactNode;
  /** Further lines, under the domain and date. */
  children?: ReactNode;
}

/** A stored extraction in a list. Pressing it opens its Result. */
export function PageRow({ page, title, note, trailing, children, className, ...props }: PageRowProps): ReactElement {
  const isCramped = useIsCramped();
  const variant = note ? 'caption' : 'detail';
  return (
    <CardButton
      accessibilityHint="Opens the result"
      className={classes('flex-row items-center gap-3', className)}
      onPress={() => showResult(page.id)}
      {...props}
    >
      <Favicon page={page} />
      <View className="flex-1 gap-0.5">
        {title ?? (
          <Text className="text-left font-medium" numberOfLines={isCramped ? 2 : 1}>
            {page.title}
          </Text>
        )}
        <View className={isCramped ? undefined : 'flex-row'}>
          <Text variant={variant} numberOfLines={1} className="shrink">
            {readableDomain(page.finalUrl)}
          </Text>
          <Text
            variant={variant}
            className="shrink-0"
          >{`${isCramped ? '' : '\u00a0· '}${formatDate(page.addedAt ?? page.fetchedAt)}${note ? ` · ${note}` : ''}`}</Text>
        </View>
        {children}
      </View>
      {trailing}
    </CardButton>
  );
}
