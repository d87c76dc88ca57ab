import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { subjectsOf, unknownByReason, type Audit } from '~/lib/audit/audit';
import { formatCount } from '~/lib/text/format';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { AuditCard } from './audit-card';

export function UnknownCard({ unknown }: Pick<Audit, 'unknown'>): ReactElement {
  return (
    <AuditCard title="Not known" detail={formatCount(unknown.length, 'check')}>
      {unknownByReason(unknown).map(({ subjects, reason }) => (
        <View key={reason}>
          <Text variant="label">{subjects}</Text>
          <Text variant="detail">{reason}</Text>
        </View>
      ))}
    </AuditCard>
  );
}

export function PassedCard({ passed }: Pick<Audit, 'passed'>): ReactElement {
  return (
    <AuditCard title="Passed" detail={formatCount(passed.length, 'check')}>
      <View className="flex-row gap-2">
        <Icon as={Check} tone="success" />
        <Text variant="detail" className="flex-1">
          {subjectsOf(passed)}
        </Text>
      </View>
    </AuditCard>
  );
}
