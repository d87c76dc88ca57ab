import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import type { Finding } from '~/lib/audit/audit';
import { SEVERITY_NAMES, type Evidence } from '~/lib/audit/rule';
import { formatNumber } from '~/lib/text/format';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import { SEVERITY_LOOKS } from './severity';

export const PREVIEWED_EVIDENCE = 2;
const SHOWN_LETTERS = 400;

export function EvidenceText({ value, detail, lines }: Evidence & { lines: number }): ReactElement {
  return (
    <View className="shrink grow">
      <Text variant="code" numberOfLines={lines}>
        {readableAddress(value.slice(0, SHOWN_LETTERS))}
      </Text>
      {detail ? (
        <Text variant="caption" numberOfLines={lines}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/** A finding with the first of its evidence, for inside a card. */
export function FindingSummary({ finding, trailing }: { finding: Finding; trailing: ReactNode }): ReactElement {
  const { severity, title, message, evidence } = finding;
  const { icon, tone } = SEVERITY_LOOKS[severity];
  const more = evidence.length - PREVIEWED_EVIDENCE;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <View role="img" aria-label={SEVERITY_NAMES[severity]}>
          <Icon as={icon} tone={TONES[tone].token} />
        </View>
        <Text className="flex-1 text-left font-medium">{title}</Text>
        {trailing}
      </View>
      <Text variant="detail">{message}</Text>
      {evidence.length ? (
        <View className="mt-0.5 gap-2 rounded-md bg-muted px-2.5 py-2">
          {evidence.slice(0, PREVIEWED_EVIDENCE).map((one, index) => (
            <EvidenceText key={index} {...one} lines={2} />
          ))}
          {more > 0 ? <Text className="text-xs font-medium">and {formatNumber(more)} more</Text> : null}
        </View>
      ) : null}
    </View>
  );
}
