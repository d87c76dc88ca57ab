import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addressParts, readableHost } from '~/lib/links/address';
import { redirectOf } from '~/lib/links/tags';
import { formatDateTime } from '~/lib/text/format';
import type { LinkItem } from '~/types/link';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';

const SHOWN_LETTERS = 1000;

function factsOf(link: LinkItem): Record<string, string | null | undefined> {
  const { href, rel, checkResult } = link;
  const host = addressParts(link)?.host;
  const shownHost = host && readableHost(host);
  return {
    Host: shownHost,
    Punycode: shownHost === host ? null : host,
    Address: href,
    Rel: rel,
    'Ends at': redirectOf(link),
    Checked: checkResult && [formatDateTime(checkResult.checkedAt), checkResult.reason].filter(Boolean).join('. '),
  };
}

/** Where a link really leads. The host is never cut short, since its end is what tells whose it is. */
export function LinkFacts({ link }: { link: LinkItem }): ReactElement {
  return (
    <View className="gap-2 rounded-lg bg-muted p-3">
      {Object.entries(factsOf(link)).map(([name, value]) =>
        value ? (
          <View key={name} className="flex-row gap-3">
            <Text variant="detail" className="min-w-[72px]">
              {name}
            </Text>
            <Text
              selectable
              numberOfLines={name === 'Host' || name === 'Punycode' ? undefined : 5}
              className={classes('min-w-0 flex-1 text-sm', name === 'Host' && 'font-semibold')}
            >
              {value.slice(0, SHOWN_LETTERS)}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}
