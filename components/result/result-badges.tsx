import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { isSuccess } from '~/lib/http/request';
import { OfflineFiles } from '../library/offline-files';
import { Badge } from '../ui/badge';
import type { SectionProps } from './section';

export interface ResultBadgesProps extends SectionProps {
  onOfflineFiles(): void;
}

export function warningsOf({ statusCode, partial }: SectionProps['extraction']): string[] {
  return [...(isSuccess(statusCode) ? [] : [`Status ${statusCode}`]), ...(partial ? ['Partly loaded'] : [])];
}

export function ResultBadges({ extraction, provisional, onOfflineFiles }: ResultBadgesProps): ReactElement {
  return (
    <>
      {provisional ? <Badge label="Still loading" tone="primary" /> : null}
      {warningsOf(extraction).map((warning) => (
        <Badge key={warning} label={warning} tone="warning" icon={TriangleAlert} />
      ))}
      {provisional ? null : <OfflineFiles extraction={extraction} onPress={onOfflineFiles} />}
    </>
  );
}
