import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { WalledSite } from '~/lib/sign-in/walls';
import { formatCount } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { retryWalledSite, useVisits, useWalledSites } from '~/stores/sign-ins';
import { SettingRow } from '../settings/setting-row';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { showLivePage } from './navigation';
import { OBSTACLES } from './wall-notice';

/** How many sites show at first, and how many each tap adds. Imported bookmarks can have hundreds. */
const SITES_SHOWN = { first: 3, more: 20 };

function WalledSiteRow({ site, obstacle, urls }: WalledSite): ReactElement {
  const wasOpened = useVisits().sites.includes(site);
  const offline = useIsOffline();
  const buttons = (
    <View className="flex-row gap-2">
      {wasOpened ? (
        <Button
          label={`Extract again from ${site}`}
          icon={RotateCw}
          variant="outline"
          size="icon"
          disabled={offline}
          onPress={() => retryWalledSite(site).catch(showFailure)}
        />
      ) : null}
      <Button
        label="Open page"
        aria-label={`Open page of ${site}`}
        variant="outline"
        size="small"
        disabled={offline}
        onPress={() => showLivePage(urls[0]!, { batchSite: site })}
      />
    </View>
  );
  return (
    <View className="border-t border-border pt-3">
      <SettingRow
        label={site}
        description={`${formatCount(urls.length, 'page')} · ${OBSTACLES[obstacle].demand}`}
        control={buttons}
      />
    </View>
  );
}

/** The batch's rows that met a wall, by site. */
export function WalledSitesCard(): ReactNode {
  const { data: sites = [] } = useWalledSites();
  const [limit, setLimit] = useState(SITES_SHOWN.first);
  if (!sites.length) return null;
  return (
    <Card className="gap-3 py-3">
      <Text role="heading" variant="label" className="text-warning">
        Behind a wall
      </Text>
      {sites.slice(0, limit).map((walled) => (
        <WalledSiteRow key={walled.site} {...walled} />
      ))}
      {sites.length > limit ? (
        <Button
          label={formatCount(sites.length - limit, 'more site')}
          variant="ghost"
          size="small"
          onPress={() => setLimit(limit + SITES_SHOWN.more)}
        />
      ) : null}
    </Card>
  );
}
