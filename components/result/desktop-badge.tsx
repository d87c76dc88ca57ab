import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { Badge } from '../ui/badge';

export function DesktopBadge({ className }: { className?: string }): ReactElement {
  return <Badge label="Desktop version" icon={Monitor} className={className} />;
}
