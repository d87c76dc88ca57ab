import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Alert } from '../ui/alert';

export function OfflineBanner(): ReactElement {
  return <Alert icon={WifiOff} tone="warning" title="Offline — library still available." />;
}
