import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { redirectChain } from '~/lib/audit/rules/indexing';
import { formatCount } from '~/lib/text/format';
import type { Extraction } from '~/types/extraction';
import { Icon } from '../ui/icon';
import { AuditCard } from './audit-card';
import { EvidenceText } from './finding-summary';

export function RedirectsCard({ extraction }: { extraction: Extraction }): ReactElement {
  const { length } = extraction.redirects;
  return (
    <AuditCard title="Redirects" detail={formatCount(length, 'hop')}>
      {redirectChain(extraction).map((hop, index) => (
        <View key={index} className="flex-row gap-2">
          <Icon as={index < length ? ArrowDown : CircleDot} size={16} tone="muted-foreground" className="pt-0.5" />
          <EvidenceText {...hop} lines={3} />
        </View>
      ))}
    </AuditCard>
  );
}
