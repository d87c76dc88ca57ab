import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { auditCaveat, type Audit } from '~/lib/audit/audit';
import { groupBy } from '~/lib/group-by';
import { isCheckable } from '~/lib/links/check-page';
import { formatCount } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { useAreSizesComing } from '~/stores/downloads';
import { linkCheckTask } from '~/stores/result-tasks';
import type { Extraction } from '~/types/extraction';
import { CheckProgress } from '../links/check-progress';
import { check } from '../links/commands';
import { Alert } from '../ui/alert';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { SEVERITY_LOOKS } from './severity';

export function AuditSummary({ extraction, audit }: { extraction: Extraction; audit: Audit }): ReactElement {
  const { findings, unknown } = audit;
  const { id, links } = extraction;
  const isOffline = useIsOffline();
  const isMeasuring = useAreSizesComing(id);
  const isChecking = linkCheckTask.useIsRunning((subject) => subject === id);
  const caveat = auditCaveat(extraction);
  const isSound = !isMeasuring && findings.every(({ severity }) => severity === 'note');

  return (
    <View className="gap-2">
      {caveat ? (
        <Alert icon={TriangleAlert} tone="warning" title="This is not the whole page" description={caveat} />
      ) : null}
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow basis-40 flex-row flex-wrap gap-1.5">
          {isSound ? <Badge label="No errors or warnings" icon={CircleCheck} tone="success" /> : null}
          {Array.from(
            groupBy(findings, ({ severity }) => severity),
            ([severity, { length }]) => (
              <Badge key={severity} tone={SEVERITY_LOOKS[severity].tone} label={formatCount(length, severity)} />
            ),
          )}
          {isSound && unknown.length ? <Badge label={`${unknown.length} not known`} /> : null}
        </View>
        {links.some(isCheckable) ? (
          <Button
            label="Check links"
            icon={ListChecks}
            variant="outline"
            size="small"
            accessibilityHint="Contacts each linked site from this device, without your cookies"
            disabled={isOffline || isChecking}
            onPress={() => check(extraction, links.filter(isCheckable)).catch(showFailure)}
          />
        ) : null}
      </View>
      <CheckProgress extractionId={id} />
      {isOffline || isMeasuring ? (
        <Text variant="caption">
          {isOffline ? 'Offline: links and files can’t be checked now.' : 'Measuring files. More findings may follow.'}
        </Text>
      ) : null}
    </View>
  );
}
