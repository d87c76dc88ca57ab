import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { warningsOf } from '~/lib/extraction/condition';
import { useIsOffline } from '~/platform/network';
import { OfflineFiles } from '../library/offline-files';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { VersionsBadge } from '../versions/versions-badge';
import { DesktopBadge } from './desktop-badge';
import { extractAgain } from './navigation';
import type { SectionProps } from './section';

export interface ResultBadgesProps extends SectionProps {
  onOfflineFiles(): void;
  onVersions(): void;
}

export function ResultBadges({ extraction, provisional, onOfflineFiles, onVersions }: ResultBadgesProps): ReactElement {
  const warnings = warningsOf(extraction);
  const offline = useIsOffline();
  return (
    <>
      {extraction.desktop ? <DesktopBadge /> : null}
      {provisional ? <Badge label="Still loading" tone="primary" /> : null}
      {warnings.map((warning) => (
        <Badge key={warning} label={warning} tone="warning" icon={TriangleAlert} />
      ))}
      {warnings.length && !provisional ? (
        <Button
          label="Retry"
          icon={RotateCw}
          variant="ghost"
          size="small"
          className="-my-2.5 gap-1 px-1"
          disabled={offline}
          onPress={() => extractAgain(extraction)}
        />
      ) : null}
      <VersionsBadge page={extraction} onPress={onVersions} />
      {provisional ? null : <OfflineFiles extraction={extraction} onPress={onOfflineFiles} />}
    </>
  );
}
